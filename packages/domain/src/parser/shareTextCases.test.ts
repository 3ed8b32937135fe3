import { expect, it } from 'vitest';

import { SHARE_TEXT_CASES } from '../../tests/shareTextCases';
import { parseShareText } from './parseShareText';

it.each(SHARE_TEXT_CASES)(
    'gives the model-labelled scores for $id',
    ({ text, sharedAt, expected }) => {
        const { scores } = parseShareText(text, new Date(sharedAt));

        expect(scores).toMatchObject(expected);
    }
);
