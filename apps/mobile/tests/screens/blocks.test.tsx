import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import { renderChat } from '@/tests/support/chat';
import {
    type Answers,
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createBoardSummary,
    createHome,
    createMember,
} from '@/tests/support/fixtures';
import {
    createPlayedLeaderboard,
    createScoreReaction,
    openLeaderboard,
    queryButton,
} from '@/tests/support/leaderboard';
import { createMessage } from '@/tests/support/messages';
import {
    advanceTime,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';
import { createMemberStats } from '@/tests/support/stats';

function createBlockAnswers(...blockedNames: string[]): Answers {
    const members = ['Maya', 'Sam'].map((name) => createMember(name));
    const blockedIds = new Set<unknown>(
        blockedNames.map((name) => name.toLowerCase())
    );
    return {
        getMemberStats: createMemberStats(),
        listBlockedUsers: () => ({
            users: members.filter(({ userId }) => blockedIds.has(userId)),
        }),
        blockUser: ({ params }: FakeRequest) =>
            void blockedIds.add(params.userId),
        unblockUser: ({ params }: FakeRequest) =>
            void blockedIds.delete(params.userId),
    };
}

async function openCard(userId: string) {
    await act(async () =>
        navigationRef.navigate('MemberStats', { boardId: BOARD_ID, userId })
    );
    await advanceTime(100);
}

async function renderCard(answers: Answers) {
    const app = await renderApp({ answers });
    await openCard('maya');
    return app;
}

async function blockMember(name: string) {
    await pressButton(`Block ${name}`);
    await pressSheetButton('Block');
    await advanceTime(100);
}

async function goBack() {
    await act(async () => navigationRef.goBack());
    await advanceTime(100);
}

describe('blocking from a member’s card', () => {
    it('says what blocking does before it sends anything', async () => {
        const { server } = await renderCard(createBlockAnswers());

        await pressButton('Block Maya');

        expect(
            screen.getByText(/messages, reactions or notifications/)
        ).toBeOnTheScreen();
        expect(server.getRequests('blockUser')).toEqual([]);
    });

    it('marks the card and offers Unblock', async () => {
        await renderCard(createBlockAnswers());

        await blockMember('Maya');

        expect(screen.getByText('Blocked')).toBeVisible();
        expect(queryButton('Unblock Maya')).toBeVisible();
    });

    it('shows a failure and leaves the member unblocked', async () => {
        await renderCard({ ...createBlockAnswers(), blockUser: NETWORK_ERROR });

        await blockMember('Maya');

        expect(screen.getByText('Couldn’t block Maya.')).toBeOnTheScreen();
        expect(queryButton('Block Maya')).toBeVisible();
    });

    it('unblocks with one tap', async () => {
        await renderCard(createBlockAnswers('Maya'));

        await pressButton('Unblock Maya');
        await advanceTime(100);

        expect(queryButton('Block Maya')).toBeVisible();
    });

    it('removes their cached messages and reactions before any refetch', async () => {
        const reaction = {
            ...createScoreReaction('maya', '🔥'),
            targetType: 'message' as const,
            targetId: 'message-2',
        };
        const { server } = await renderChat(
            [
                createMessage(1),
                createMessage(2, { userId: 'sam', reactions: [reaction] }),
            ],
            createBlockAnswers()
        );
        expect(screen.getByText('🔥 1')).toBeOnTheScreen();
        server.answers.listMessages = NO_ANSWER;

        await openCard('maya');
        await blockMember('Maya');
        await goBack();

        expect(screen.getByText('Message 2')).toBeOnTheScreen();
        expect(screen.queryByText('Message 1')).toBeNull();
        expect(screen.queryByText('🔥 1')).toBeNull();
    });

    it('removes their cached reactions to scores before any refetch', async () => {
        const { server } = await openLeaderboard(
            createPlayedLeaderboard({
                reactions: [createScoreReaction('sam', '🔥')],
            }),
            createBlockAnswers()
        );
        expect(screen.getByText('🔥 1')).toBeOnTheScreen();
        server.answers.getLeaderboard = NO_ANSWER;

        await openCard('sam');
        await blockMember('Sam');
        await goBack();

        expect(screen.queryByText('🔥 1')).toBeNull();
    });

    it('refreshes Home’s latest line', async () => {
        const { server } = await renderCard(createBlockAnswers());
        server.answers.getHome = createHome([
            createBoardSummary({ lastActivityPreview: 'Sam: Good morning' }),
        ]);

        await blockMember('Maya');
        await goBack();

        expect(screen.getByText('Sam: Good morning')).toBeOnTheScreen();
    });
});

describe('Blocked members', () => {
    async function renderList(answers: Answers) {
        const app = await renderApp({ route: ['BlockedMembers'], answers });
        await advanceTime(100);
        return app;
    }

    it('says how to block when the list is empty', async () => {
        await renderList(createBlockAnswers());

        expect(screen.getByText('Nobody is blocked')).toBeVisible();
    });

    it('draws a silhouette for a user whose profile is withheld', async () => {
        await renderList({
            listBlockedUsers: {
                users: [{ ...createMember('Maya'), iconId: null }],
            },
        });

        expect(
            screen.UNSAFE_queryAllByProps({ name: 'account', color: 'onMedal' })
        ).toHaveLength(1);
    });

    it('removes only the unblocked member', async () => {
        await renderList(createBlockAnswers('Maya', 'Sam'));

        await pressButton('Unblock Maya');
        await advanceTime(100);

        expect(queryButton('Unblock Maya')).toBeNull();
        expect(queryButton('Unblock Sam')).toBeVisible();
    });

    it('follows a block made on the user’s other phone', async () => {
        const { server } = await renderList(createBlockAnswers());
        Object.assign(server.answers, createBlockAnswers('Sam'));

        await server.emit('board:changed', {
            boardId: BOARD_ID,
            change: 'visibility',
        });
        await advanceTime(100);

        expect(queryButton('Unblock Sam')).toBeVisible();
    });

    it('keeps the member and says why when unblocking fails offline', async () => {
        const { phone } = await renderList(createBlockAnswers('Maya'));
        await phone.setOnline(false);

        await pressButton('Unblock Maya');
        await advanceTime(100);

        expect(screen.getByText('Couldn’t unblock Maya.')).toBeOnTheScreen();
        expect(queryButton('Unblock Maya')).toBeEnabled();
    });

    it('shows a skeleton while loading', async () => {
        await renderList({ listBlockedUsers: NO_ANSWER });

        expect(screen.getByLabelText('Loading')).toBeVisible();
    });

    it('loads on Retry after a failure', async () => {
        const { server } = await renderList({
            listBlockedUsers: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        Object.assign(server.answers, createBlockAnswers('Sam'));

        await pressButton('Retry');

        expect(await screen.findByText('Sam')).toBeVisible();
    });
});
