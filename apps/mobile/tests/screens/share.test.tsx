import { act, screen, userEvent } from '@testing-library/react-native';

import type { User } from '@/api/types';
import { usePendingInviteStore } from '@/stores/pendingInviteStore';
import {
    addPendingPosts,
    usePendingPostsStore,
} from '@/stores/pendingPostsStore';
import { resetAccountStores } from '@/stores/registry';
import { setUser, useTokenStore } from '@/stores/sessionStore';
import { addSharedScores } from '@/stores/sharedScoresStore';
import {
    type Answers,
    createRefusal,
    type FakeServer,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createUser,
} from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import {
    CONNECTIONS_TEXT,
    createHeldAnswer,
    createScoreAnswer,
    INVITE_TEXT,
    OTHER_MODE_TEXT,
    setForeground,
    WORDLE_TEXT,
} from '@/tests/support/scores';

const POSTED_TOAST = 'Wordle 3/6 posted';

async function shareText(text: string, answers?: Answers, user?: User | null) {
    const app = await renderApp({
        user,
        answers: {
            postScore: createScoreAnswer(),
            getInvite: NO_ANSWER,
            ...answers,
        },
    });
    await app.phone.shareText(text);
    await advanceTime(0);
    return app;
}

async function expectText(text: string | RegExp) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
}

function getSentIds(server: FakeServer) {
    return server.getRequests('postScore').map(({ body }) => body.id);
}

function signIn(server: FakeServer, user: User) {
    server.answers.getMe = user;
    return act(async () => {
        setUser(user);
        useTokenStore.setState({ token: `token-${user.id}` });
    });
}

describe('a share', () => {
    it('posts with no tap, and its toast opens the board', async () => {
        await shareText('Wordle 2,030 3/6');
        await expectText(POSTED_TOAST);

        await userEvent.press(screen.getByText('View'));

        expect(getCurrentRoute()).toMatchObject({
            name: 'Leaderboard',
            params: { boardId: BOARD_ID, puzzleDay: 2030 },
        });
    });

    it('posts when it launches the app', async () => {
        await renderApp({
            answers: { postScore: createScoreAnswer() },
            beforeLaunch: (phone) => phone.setLaunchShare(WORDLE_TEXT),
        });

        await expectText(POSTED_TOAST);
    });

    it.each([
        ['an earlier day', 'Wordle 2,030 3/6', 'Yesterday · 2nd in Family'],
        [
            'a game without a board',
            CONNECTIONS_TEXT,
            'You have no Connections leaderboard yet.',
        ],
        [
            'a refusal beside a result',
            `${WORDLE_TEXT}\n${OTHER_MODE_TEXT}`,
            /This is the Wordle in 1 bonus/,
        ],
    ])('names %s in its toast', async (_name, text, expectedText) => {
        await shareText(text);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('says "Already posted today." and leaves nothing pending', async () => {
        await shareText(WORDLE_TEXT, {
            postScore: createRefusal(409, 'scoreAlreadyPosted', ''),
        });

        await expectText('Already posted today.');
        expect(screen.queryByText('Wordle 3/6')).toBeNull();
    });

    it('leads to Paste when it is unreadable', async () => {
        await shareText('https://example.com/game');

        await expectText('Couldn’t read a score from that share.');
        expect(getCurrentRoute().name).toBe('Paste');
    });

    it('leads to Paste when it launches the app and is unreadable', async () => {
        await renderApp({ beforeLaunch: (phone) => phone.setLaunchShare('') });

        await expectText('Couldn’t read a score from that share.');
    });

    it('leads to Join when it is an invite', async () => {
        await shareText(INVITE_TEXT);

        expect(getCurrentRoute()).toMatchObject({
            name: 'Join',
            params: { code: 'KQTM-4827' },
        });
    });
});

describe('a share before sign-in', () => {
    it('is shown on Sign-in, also after a restart', async () => {
        const { restartApp } = await shareText(WORDLE_TEXT, {}, null);

        await restartApp();

        await expectText('Wordle 3/6');
        await expectText('Posts once you’re signed in');
    });

    it('posts after sign-in with the time of sharing', async () => {
        const { server } = await shareText(WORDLE_TEXT, {}, null);
        jest.setSystemTime(new Date('2027-01-11T08:00:00Z'));

        await signIn(server, createUser());

        await expectText(POSTED_TOAST);
        expect(server.getRequests('postScore')[0]!.body.sharedAt).toMatch(
            /^2027-01-10T12:00/
        );
    });

    it('waits during Setup', async () => {
        const user = createUser({ name: '', iconId: null });
        const { server } = await shareText(WORDLE_TEXT, {}, user);
        await expectText('It posts as soon as you’re set up.');
        expect(getSentIds(server)).toEqual([]);

        await signIn(server, createUser());

        await expectText(POSTED_TOAST);
    });

    it('posts after the remembered invite is applied', async () => {
        const join = createHeldAnswer(() => createLeaderboard());
        const { server, phone } = await shareText(
            WORDLE_TEXT,
            { joinBoard: join.answer },
            null
        );
        await phone.shareText(INVITE_TEXT);
        await signIn(server, createUser());
        await advanceTime(1000);
        expect(getSentIds(server)).toEqual([]);

        await join.release();

        await expectText(POSTED_TOAST);
    });

    it('posts although the remembered invite keeps failing', async () => {
        const { server, phone } = await shareText(
            WORDLE_TEXT,
            { joinBoard: createRefusal(500, 'internalError', '') },
            null
        );
        await phone.shareText(INVITE_TEXT);
        await signIn(server, createUser());

        await advanceTime(15_000);

        await expectText(POSTED_TOAST);
    });

    it('remembers an invite', async () => {
        await shareText(INVITE_TEXT, {}, null);

        expect(usePendingInviteStore.getState().code).toBe('KQTM-4827');
    });

    it('says that it is unreadable', async () => {
        await shareText('milk, eggs', {}, null);

        await expectText('Couldn’t read a score from that share.');
    });
});

describe('a pending score', () => {
    it('shows once on Home, however often it is shared offline', async () => {
        const { phone } = await renderApp();
        await phone.setOnline(false);

        await phone.shareText(WORDLE_TEXT);
        await expectText('Wordle 3/6 saved');
        await phone.shareText(WORDLE_TEXT);

        expect(screen.getAllByText('Wordle 3/6')).toHaveLength(1);
        await expectText('Posts when you’re back online');
    });

    it('is sent again with the same id after a kill in mid-request', async () => {
        const { server, restartApp } = await shareText(WORDLE_TEXT, {
            postScore: NO_ANSWER,
        });
        const [id] = getSentIds(server);
        server.answers.postScore = createScoreAnswer();

        await restartApp();

        await expectText(POSTED_TOAST);
        expect(getSentIds(server)).toEqual([id, id]);
    });

    it('is sent once after a kill on its way into the queue', async () => {
        const score = {
            kind: 'score',
            id: 'score-1',
            state: 'queued',
            createdAt: '2027-01-10T11:00:00Z',
            gameId: 'wordle',
            rawText: WORDLE_TEXT,
        } as const;
        const { server } = await renderApp({
            answers: { postScore: createScoreAnswer() },
            beforeLaunch: () =>
                Promise.all([
                    addSharedScores([score]),
                    addPendingPosts([score]),
                ]),
        });

        await expectText(POSTED_TOAST);
        expect(getSentIds(server)).toEqual(['score-1']);
    });

    it.each([
        [
            'foreground',
            async () => {
                await setForeground(false);
                await setForeground(true);
            },
        ],
        [
            'a socket connection',
            (server: FakeServer) => act(async () => server.socket.connect()),
        ],
    ])('is retried at once on %s', async (_name, triggerRetry) => {
        const { server } = await shareText(WORDLE_TEXT, {
            postScore: NETWORK_ERROR,
        });

        await triggerRetry(server);

        expect(getSentIds(server)).toHaveLength(2);
    });

    it('offers Retry on Home after a refusal', async () => {
        const { server } = await shareText(WORDLE_TEXT, {
            postScore: createRefusal(422, 'scoreIdInUse', 'Refused.'),
        });
        await expectText('Not posted. Refused.');
        server.answers.postScore = createScoreAnswer();

        await pressButton('Retry Wordle 3/6');

        await expectText(POSTED_TOAST);
    });

    it('can be discarded on Home while the server keeps failing on it', async () => {
        const { server } = await shareText(WORDLE_TEXT, {
            postScore: createRefusal(500, 'internalError', 'Try again.'),
        });
        await expectText(
            'Daymedal couldn’t take it yet. Trying again shortly.'
        );

        await pressButton('Discard Wordle 3/6');
        const attemptCount = getSentIds(server).length;
        await advanceTime(60_000);

        expect(getSentIds(server)).toHaveLength(attemptCount);
    });

    it('survives an expired session for the same user', async () => {
        const { server } = await shareText(WORDLE_TEXT, {
            postScore: createRefusal(401, 'sessionRequired', 'Sign in.'),
        });
        await expectText(/Who won/);
        server.answers.postScore = createScoreAnswer();

        await signIn(server, createUser());

        await expectText(POSTED_TOAST);
    });

    it('leaves the next account untouched by a late response', async () => {
        const { answer, release } = createHeldAnswer(createScoreAnswer());
        const { server } = await shareText(WORDLE_TEXT, { postScore: answer });
        await act(async () => {
            resetAccountStores();
            useTokenStore.setState({ token: null });
        });
        await signIn(server, createUser({ id: 'maya' }));

        await release();
        await advanceTime(1000);

        expect(screen.queryByText(POSTED_TOAST)).toBeNull();
        expect(
            screen.getByRole('button', { name: /Play Wordle/ })
        ).toBeVisible();
        expect(usePendingPostsStore.getState().posts).toEqual([]);
    });
});
