import { parseShareText } from '@daymedal/domain';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { Placement } from '@/api/types';
import type { FakeRequest } from '@/tests/support/fakeServer';
import { BOARD_ID } from '@/tests/support/fixtures';

export const WORDLE_TEXT =
    'Wordle 2,031 3/6\n\n⬛🟨⬛⬛🟨\n🟨⬛⬛🟩⬛\n🟩🟩🟩🟩🟩';
export const CONNECTIONS_TEXT =
    'Connections\nPuzzle #1309\n🟩🟩🟩🟩\n🟨🟦🟨🟨\n🟨🟨🟨🟨\n🟦🟦🟦🟦\n🟪🟪🟪🟪';
export const OTHER_MODE_TEXT =
    'Wordle in 1\nBonus January 6, 2027\n\n🟩🟩🟩🟩🟩 0:41';
export const INVITE_TEXT =
    'Join Family on Daymedal and play Wordle with us: https://daymedal.example/join/KQTM-4827 (code KQTM-4827)';

export const FAMILY_PLACEMENT: Placement = {
    boardId: BOARD_ID,
    boardName: 'Family',
    rank: 2,
    medal: 'silver',
    playerCount: 4,
};

/** Answers `postScore`, placing Wordle scores on `placements`. */
export function createScoreAnswer(placements = [FAMILY_PLACEMENT]) {
    return ({ body }: FakeRequest) => {
        const score = parseShareText(body.rawText, new Date()).scores[0]!;
        return {
            ...score,
            id: body.id,
            userId: 'alex',
            postedAt: body.sharedAt,
            isLate: false,
            placements: score.gameId === 'wordle' ? placements : [],
        };
    };
}

/** An answer that the server holds back until `release` is called. */
export function createHeldAnswer(answer: (request: FakeRequest) => unknown) {
    let resolveRelease = () => {};
    const released = new Promise<void>((resolve) => (resolveRelease = resolve));
    return {
        answer: (request: FakeRequest) => released.then(() => answer(request)),
        release: () => act(async () => resolveRelease()),
    };
}

export function setForeground(isForeground: boolean) {
    return act(async () => focusManager.setFocused(isForeground));
}
