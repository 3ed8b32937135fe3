import { waitFor } from '@testing-library/react-native';

import type { Board, InvitePreview } from '@/api/types';
import { createRefusal } from '@/tests/support/fakeServer';
import { BOARD_ID } from '@/tests/support/fixtures';
import { getCurrentRoute } from '@/tests/support/renderApp';

export const INVITE_URL = 'https://daymedal.example/join/KQTM-4827';

export const PREVIEW: InvitePreview = {
    name: 'Family',
    gameId: 'wordle',
    memberCount: 5,
};

export const BOARD: Board = {
    ...PREVIEW,
    id: BOARD_ID,
    creatorId: 'alex',
    code: 'KQTM-4827',
    inviteUrl: INVITE_URL,
};

export const NOT_FOUND = createRefusal(404, 'inviteNotFound', 'Code not found');

export function expectLeaderboardOpen() {
    return waitFor(() =>
        expect(getCurrentRoute()).toMatchObject({
            name: 'Leaderboard',
            params: { boardId: BOARD_ID },
        })
    );
}
