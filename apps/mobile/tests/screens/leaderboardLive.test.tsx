import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import {
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createHome,
    createRankingEntry,
} from '@/tests/support/fixtures';
import {
    createDeferredAnswer,
    createPlayedLeaderboard,
    createScoreReaction,
    getButton,
    openLeaderboard,
    publishLeaderboard,
} from '@/tests/support/leaderboard';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
} from '@/tests/support/renderApp';

const MAYA_ROW = /^1st, Maya/;
const BOARD_NOT_FOUND = createRefusal(404, 'boardNotFound', 'Not found.');
const WITH_NEW_SCORE = createPlayedLeaderboard({
    activitySequence: 11,
    ranking: [
        ...createPlayedLeaderboard().ranking,
        createRankingEntry('sam', 3, 4),
    ],
});
const WITH_OWN_REACTION = createPlayedLeaderboard({
    reactions: [createScoreReaction('alex', '🔥')],
});

function getBodies(requests: { body: unknown }[]) {
    return requests.map((request) => request.body);
}

async function openSettings() {
    await act(async () =>
        navigationRef.navigate('BoardSettings', { boardId: BOARD_ID })
    );
    await advanceTime(100);
}

describe('score sheet', () => {
    it('shows the raw text and who reacted', async () => {
        await openLeaderboard(
            createPlayedLeaderboard({
                reactions: [
                    createScoreReaction('sam', '🔥'),
                    createScoreReaction('alex', '🔥'),
                ],
            })
        );

        await pressButton(MAYA_ROW);

        expect(screen.getByText('Wordle 2,031 2/6')).toBeOnTheScreen();
        expect(screen.getByText('🔥 You and Sam')).toBeOnTheScreen();
    });

    it('writes a read mark for the opened score', async () => {
        const { server } = await openLeaderboard();

        await pressButton(MAYA_ROW);

        expect(getBodies(server.getRequests('createReadMarks'))).toEqual([
            { scoreIds: ['score-maya'] },
            { scoreIds: ['score-maya'] },
        ]);
    });

    it('opens the author’s stats from its header', async () => {
        await openLeaderboard();
        await pressButton(MAYA_ROW);

        await pressSheetButton(/Posted/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'MemberStats',
            params: { userId: 'maya' },
        });
    });
});

describe('reactions', () => {
    it('shows a long-press reaction before the server answers', async () => {
        const { server } = await openLeaderboard(undefined, {
            setReaction: NO_ANSWER,
        });

        await userEvent.longPress(getButton(MAYA_ROW));
        await pressSheetButton('React with 👏');

        expect(getButton(MAYA_ROW)).toHaveTextContent(/👏 1/);
        expect(getBodies(server.getRequests('setReaction'))).toEqual([
            {
                boardId: BOARD_ID,
                targetType: 'score',
                targetId: 'score-maya',
                emoji: '👏',
            },
        ]);
    });

    it('keeps an unsaved reaction through a refetch', async () => {
        const { server } = await openLeaderboard(undefined, {
            setReaction: NO_ANSWER,
        });
        await userEvent.longPress(getButton(MAYA_ROW));
        await pressSheetButton('React with 👏');

        await publishLeaderboard(server, WITH_NEW_SCORE);

        expect(getButton(/^3rd, Sam/)).toBeOnTheScreen();
        expect(getButton(MAYA_ROW)).toHaveTextContent(/👏 1/);
    });

    it('keeps a saved reaction over a response that predates it', async () => {
        const { server } = await openLeaderboard(undefined, {
            setReaction: createScoreReaction('alex', '👏'),
        });
        const answer = createDeferredAnswer();
        await publishLeaderboard(server, answer.promise);
        await userEvent.longPress(getButton(MAYA_ROW));
        await pressSheetButton('React with 👏');

        await answer.resolve(WITH_NEW_SCORE);

        expect(getButton(/^3rd, Sam/)).toBeOnTheScreen();
        expect(getButton(MAYA_ROW)).toHaveTextContent(/👏 1/);
    });

    it('restores the saved reaction when two replacements fail', async () => {
        const answer = createDeferredAnswer();
        await openLeaderboard(WITH_OWN_REACTION, {
            setReaction: answer.promise,
        });
        await pressButton(MAYA_ROW);
        await pressButton('React with 👏');
        await pressButton('React with 😭');
        await screen.findByText('😭 You');

        await answer.resolve(NETWORK_ERROR);

        expect(screen.getByText('🔥 You')).toBeOnTheScreen();
        expect(
            screen.getAllByText('Couldn’t save your reaction.')[0]
        ).toBeOnTheScreen();
    });

    it('removes a reaction that is tapped again before it was saved', async () => {
        const answer = createDeferredAnswer();
        const { server } = await openLeaderboard(undefined, {
            setReaction: answer.promise,
        });
        await pressButton(MAYA_ROW);
        await pressButton('React with 🔥');
        await pressButton('Remove 🔥');

        await answer.resolve(createScoreReaction('alex', '🔥'));

        expect(server.getRequests('deleteReaction')).toMatchObject([
            { params: { id: 'reaction-alex' } },
        ]);
        expect(screen.getByText('No reactions yet')).toBeOnTheScreen();
    });

    it('removes an unsaved reaction after the leaderboard is reopened', async () => {
        const answer = createDeferredAnswer();
        const { server } = await openLeaderboard(undefined, {
            setReaction: answer.promise,
        });
        await userEvent.longPress(getButton(MAYA_ROW));
        await pressSheetButton('React with 🔥');
        await act(async () => navigationRef.goBack());
        await pressButton(/^Family/);
        await pressButton(MAYA_ROW);
        await pressButton('Remove 🔥');

        await answer.resolve(createScoreReaction('alex', '🔥'));

        expect(server.getRequests('deleteReaction')).toMatchObject([
            { params: { id: 'reaction-alex' } },
        ]);
    });

    it('adds and removes another member’s reaction from socket events', async () => {
        const { server } = await openLeaderboard();
        const reaction = createScoreReaction('sam', '😮');

        await server.emit('reaction:new', reaction);
        await screen.findByText('😮 1');
        await server.emit('reaction:removed', reaction);
        await advanceTime(100);

        expect(screen.queryByText('😮 1')).toBeNull();
    });
});

describe('read state', () => {
    it('is written once, however often the same board is refetched', async () => {
        const { server } = await openLeaderboard();

        await publishLeaderboard(server, createPlayedLeaderboard());
        await publishLeaderboard(
            server,
            createPlayedLeaderboard({ unreadMessageCount: 1 })
        );

        expect(getBodies(server.getRequests('updateReadPosition'))).toEqual([
            { channel: 'scores', sequence: 10 },
        ]);
        expect(getBodies(server.getRequests('createReadMarks'))).toEqual([
            { scoreIds: ['score-maya'] },
        ]);
    });

    it('causes one refetch, however many boards it changes', async () => {
        const { server } = await openLeaderboard();
        const homeRequestCount = server.getRequests('getHome').length;

        for (const boardId of [BOARD_ID, BOARD_ID, 'board-2', 'board-3']) {
            await server.emit('board:changed', { boardId, change: 'activity' });
        }
        await advanceTime(100);

        expect(server.getRequests('getHome').length - homeRequestCount).toBe(1);
        expect(server.getRequests('getLeaderboard')).toHaveLength(2);
    });

    it('covers a score that arrives on screen', async () => {
        const { server } = await openLeaderboard();

        await publishLeaderboard(server, WITH_NEW_SCORE);

        expect(server.getRequests('updateReadPosition')[1].body.sequence).toBe(
            11
        );
        expect(server.getRequests('createReadMarks')[1].body).toEqual({
            scoreIds: ['score-sam'],
        });
    });

    it.each([
        [
            'another screen covers it',
            openSettings,
            () => navigationRef.goBack(),
        ],
        [
            'the app is in the background',
            () => act(async () => focusManager.setFocused(false)),
            () => focusManager.setFocused(true),
        ],
    ])('waits while %s', async (_title, hideScreen, showScreen) => {
        const { server } = await openLeaderboard();
        await hideScreen();

        await publishLeaderboard(server, WITH_NEW_SCORE);
        expect(server.getRequests('updateReadPosition')).toHaveLength(1);
        expect(server.getRequests('createReadMarks')).toHaveLength(1);
        await act(async () => showScreen());
        await advanceTime(100);

        expect(server.getRequests('updateReadPosition')).toHaveLength(2);
        expect(server.getRequests('createReadMarks')).toHaveLength(2);
    });
});

describe('board room', () => {
    it('is joined again after a reconnect', async () => {
        const { server, phone } = await openLeaderboard();

        await phone.setOnline(false);
        await phone.setOnline(true);
        await advanceTime(100);

        expect(server.getRequests('board:join')).toHaveLength(2);
    });

    it('is left only when the last screen of the board closes', async () => {
        const { server } = await openLeaderboard(undefined, {
            listMessages: NO_ANSWER,
        });
        await pressButton('Chat');

        await act(async () => navigationRef.goBack());
        expect(server.getRequests('board:leave')).toHaveLength(0);
        await act(async () => navigationRef.goBack());

        expect(server.getRequests('board:leave')).toHaveLength(1);
    });
});

describe('removal', () => {
    it('closes every screen of the board with an explanation and drops its cache', async () => {
        const { server } = await openLeaderboard();
        await openSettings();
        await userEvent.type(screen.getByLabelText('Leaderboard name'), ' 2', {
            skipBlur: true,
        });

        await server.emit('board:removed', {
            boardId: BOARD_ID,
            reason: 'removed',
        });
        await advanceTime(2000);

        expect(getCurrentRoute().name).toBe('Home');
        expect(
            screen.getByText('You were removed from “Family”.')
        ).toBeOnTheScreen();
        expect(await AsyncStorage.getItem('queryCache')).not.toContain(
            BOARD_ID
        );
    });

    it('is noticed from a 404 after being offline', async () => {
        const { server, phone } = await openLeaderboard();
        await phone.setOnline(false);
        server.answers.getLeaderboard = BOARD_NOT_FOUND;
        server.answers.getHome = createHome([]);

        await phone.setOnline(true);

        expect(
            await screen.findByText('You’re no longer a member of “Family”.')
        ).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('Home');
    });

    it('drops the cache of a closed board that is gone from Home', async () => {
        const { server, restartApp } = await openLeaderboard();
        server.answers.getHome = createHome([]);

        await restartApp();
        await advanceTime(2000);

        expect(await AsyncStorage.getItem('queryCache')).not.toContain(
            BOARD_ID
        );
    });

    it('keeps an open board that only an outdated Home lacks', async () => {
        const { server } = await openLeaderboard();
        server.answers.getHome = createHome([]);

        await publishLeaderboard(server, WITH_NEW_SCORE);

        expect(screen.getByText('3 of 3 played')).toBeOnTheScreen();
    });
});
