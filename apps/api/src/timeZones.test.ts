import { GAME_IDS } from '@daymedal/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import type * as TimeZones from '@/timeZones';

const ROLLOVERS = [
    ['wordle', 'Pacific/Kiritimati', '2027-01-09T10:00:00Z', 2031],
    ['wordle', 'Pacific/Pago_Pago', '2027-01-10T11:00:00Z', 2031],
    ['wordle', 'Asia/Kathmandu', '2027-01-09T18:15:00Z', 2031],
    ['connections', 'Pacific/Auckland', '2027-01-09T11:00:00Z', 1309],
    ['maptap', 'America/Los_Angeles', '2027-01-10T08:00:00Z', 933],
    ['strands', 'Europe/London', '2027-01-10T00:00:00Z', 1043],
    ['worldle', 'Asia/Tokyo', '2027-01-09T15:00:00Z', 1815],
    ['quordle', 'Europe/Berlin', '2027-01-09T23:00:00Z', 1812],
    ['krillion', 'Asia/Tokyo', '2027-01-10T05:00:00Z', 179],
    ['timeguessr', 'Asia/Tokyo', '2027-01-10T07:00:00Z', 1320],
    ['queens', 'Asia/Tokyo', '2027-01-10T08:00:00Z', 985],
    ['tango', 'Asia/Tokyo', '2027-01-10T08:00:00Z', 825],
    ['zip', 'Asia/Tokyo', '2027-01-10T08:00:00Z', 664],
    // Sunday's and Monday's at 18:00 in New York, Tuesday's at 22:00.
    ['crossword', 'Asia/Tokyo', '2027-01-09T23:00:00Z', 4526],
    ['crossword', 'Asia/Tokyo', '2027-01-10T23:00:00Z', 4527],
    ['crossword', 'Asia/Tokyo', '2027-01-12T03:00:00Z', 4528],
    // New Year.
    ['wordle', 'Pacific/Auckland', '2026-12-31T11:00:00Z', 2022],
    // The end of a 23-hour day and of a 25-hour day.
    ['wordle', 'Europe/London', '2027-03-28T23:00:00Z', 2109],
    ['wordle', 'Europe/London', '2026-10-26T00:00:00Z', 1955],
    ['crossword', 'UTC', '2027-03-14T22:00:00Z', 4590],
    // Midnight is skipped: the day begins at 01:00.
    ['wordle', 'America/Havana', '2026-03-08T05:00:00Z', 1723],
    ['wordle', 'Asia/Beirut', '2026-03-28T22:00:00Z', 1744],
    // Midnight occurs twice: the day begins at the first.
    ['wordle', 'America/Havana', '2025-11-02T04:00:00Z', 1597],
    // Midnight turns back to 23:00: the day begins an hour later.
    ['wordle', 'America/Santiago', '2025-04-06T04:00:00Z', 1387],
] as const;

const ZONES = Intl.supportedValuesOf('timeZone');

const timeArbitrary = fc.date({
    min: new Date('2026-08-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
});

describe.each(['UTC', 'America/Havana', 'Pacific/Auckland'])(
    'getCurrentPuzzle in a process with TZ=%s',
    (processZone) => {
        let getCurrentPuzzle: typeof TimeZones.getCurrentPuzzle;

        beforeAll(async () => {
            vi.stubEnv('TZ', processZone);
            // A new module instance has no results from the previous zone.
            vi.resetModules();
            ({ getCurrentPuzzle } = await import('@/timeZones'));
        });

        afterAll(() => {
            vi.unstubAllEnvs();
        });

        it.each(ROLLOVERS)(
            '%s for a user in %s rolls over at %s to day %i',
            (gameId, timeZone, rolloverTime, puzzleDay) => {
                const rolloverAt = new Date(rolloverTime);
                const justBefore = new Date(rolloverAt.getTime() - 1);

                expect([
                    getCurrentPuzzle(gameId, timeZone, justBefore),
                    getCurrentPuzzle(gameId, timeZone, rolloverAt),
                ]).toMatchObject([
                    { puzzleDay: puzzleDay - 1, nextRolloverAt: rolloverAt },
                    { puzzleDay, releasedAt: rolloverAt },
                ]);
            }
        );

        it('gives Wordle the day of the local date in every zone', () => {
            fc.assert(
                fc.property(
                    fc.constantFrom(...ZONES),
                    timeArbitrary,
                    (timeZone, time) => {
                        const localDate = time.toLocaleDateString('sv', {
                            timeZone,
                        });

                        expect(
                            getCurrentPuzzle('wordle', timeZone, time).puzzleDay
                        ).toBe(
                            (Date.parse(localDate) - Date.parse('2021-06-19')) /
                                86_400_000
                        );
                    }
                ),
                { seed: 1, numRuns: 200 }
            );
        });

        it('returns the puzzle whose release and rollover enclose the time', () => {
            fc.assert(
                fc.property(
                    fc.constantFrom(...GAME_IDS),
                    fc.constantFrom(...ZONES),
                    timeArbitrary,
                    (gameId, timeZone, time) => {
                        const puzzle = getCurrentPuzzle(gameId, timeZone, time);

                        return (
                            puzzle.releasedAt <= time &&
                            time < puzzle.nextRolloverAt
                        );
                    }
                ),
                { seed: 1, numRuns: 200 }
            );
        });
    }
);
