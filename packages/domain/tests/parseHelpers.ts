import { expect } from 'vitest';

import { parseShareText } from '../src';

/** The date is January 10 in UTC and January 11 at UTC+14. */
export const SHARED_AT = new Date('2027-01-10T15:00:00Z');

/** Returns the only score in `text`, and fails the test on anything else. */
export function parseScore(text: string, sharedAt = SHARED_AT) {
    const { scores, refusals } = parseShareText(text, sharedAt);
    expect(refusals).toEqual([]);
    expect(scores).toHaveLength(1);
    return scores[0];
}

/** Returns the only refusal of `text`, and fails the test on anything else. */
export function parseRefusal(text: string, sharedAt = SHARED_AT) {
    const { scores, refusals } = parseShareText(text, sharedAt);
    expect(scores).toEqual([]);
    expect(refusals).toHaveLength(1);
    return refusals[0];
}
