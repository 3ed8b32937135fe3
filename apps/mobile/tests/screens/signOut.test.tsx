import AsyncStorage from '@react-native-async-storage/async-storage';
import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import { addPendingPosts } from '@/stores/pendingPostsStore';
import {
    fillField,
    openSettings,
    signInWithCode,
    UNREACHABLE_MESSAGE,
} from '@/tests/support/accounts';
import type { FakePhone } from '@/tests/support/fakePhone';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID, createHome, createUser } from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';
import { setForeground, WORDLE_TEXT } from '@/tests/support/scores';
import { presentInfoToast } from '@/toast';

const SESSION_REQUIRED = createRefusal(401, 'sessionRequired', 'Sign in.');
const ACCOUNT_DATA = /alex|maya|family|wordle 2,031|test-token/gi;
const SAM_SESSION = {
    token: 'sam-token',
    user: createUser({ id: 'sam', name: 'Sam', email: 'sam@example.com' }),
};

/** Waits out the cache's throttled write, then scans every key and value. */
async function findStoredAccountData() {
    await advanceTime(2000);
    const entries = await AsyncStorage.multiGet(
        await AsyncStorage.getAllKeys()
    );
    return JSON.stringify(entries).match(ACCOUNT_DATA) ?? [];
}

function queueScore() {
    return addPendingPosts([
        {
            kind: 'score',
            id: 'score-1',
            createdAt: '2027-01-10T11:00:00Z',
            state: 'queued',
            gameId: 'wordle',
            rawText: WORDLE_TEXT,
        },
    ]);
}

async function signOut(confirmLabel = 'Yes, sign out') {
    await openSettings();
    await pressButton('Sign out');
    await pressSheetButton(confirmLabel);
}

function recordSignOutTokens({ adapters }: FakePhone, tokens: unknown[]) {
    const { sendHttpRequest } = adapters;
    adapters.sendHttpRequest = async (config) => {
        const response = await sendHttpRequest(config);
        if (config.url === '/auth/session') {
            tokens.push(config.headers.Authorization);
        }
        return response;
    };
}

describe('signing out', () => {
    it('leaves nothing of the account on the phone', async () => {
        const { phone } = await renderApp({
            route: ['Leaderboard', { boardId: BOARD_ID }],
            answers: { postScore: NETWORK_ERROR },
            beforeLaunch: queueScore,
        });
        await act(async () => navigationRef.goBack());
        expect(await findStoredAccountData()).toEqual(
            expect.arrayContaining(['Alex', 'Maya', 'Family', 'Wordle 2,031'])
        );

        await signOut('Discard and sign out');

        expect(getCurrentRoute().name).toBe('SignIn');
        expect(await findStoredAccountData()).toEqual([]);
        expect(phone.state).toMatchObject({
            token: null,
            signedOutTokens: null,
        });
        expect(phone.adapters.photos.clearCaches).toHaveBeenCalled();
    });

    it('warns of unsent posts, and can be cancelled', async () => {
        const { phone } = await renderApp({
            answers: { postScore: NETWORK_ERROR },
            beforeLaunch: queueScore,
        });
        await openSettings();

        await pressButton('Sign out');
        expect(
            await screen.findByText(/You have 1 unsent post\./)
        ).toBeOnTheScreen();
        await pressSheetButton('Cancel');

        expect(phone.state.token).toBe('test-token');
    });

    it('ignores answers that arrive after another account signed in', async () => {
        const answerLate = (result: object) => () =>
            new Promise((resolve) => setTimeout(resolve, 14_000, result));
        const { server } = await renderApp({
            route: ['EditName'],
            answers: {
                updateMe: answerLate(createUser({ name: 'Alexandra' })),
                getMe: answerLate(createUser()),
                verifySignInCode: SAM_SESSION,
            },
        });
        await fillField('Your name', 'Alexandra');
        await pressButton('Save');
        await advanceTime(0);
        await act(async () => navigationRef.goBack());
        await pressSheetButton('Discard');
        server.answers.getHome = answerLate(createHome());
        await setForeground(false);
        await setForeground(true);
        await signOut();
        server.answers.getHome = createHome([]);

        await signInWithCode('sam@example.com');
        await advanceTime(14_000);

        expect(getCurrentRoute().name).toBe('Home');
        expect(await findStoredAccountData()).toEqual([]);
    });

    it('works offline, and revokes the session on the next connection', async () => {
        const revokedTokens: unknown[] = [];
        const { phone, restartApp } = await renderApp({
            beforeLaunch: (fakePhone) =>
                recordSignOutTokens(fakePhone, revokedTokens),
        });
        await phone.setOnline(false);
        await signOut();
        await restartApp();
        expect(getCurrentRoute().name).toBe('SignIn');

        await phone.setOnline(true);
        await advanceTime(0);

        expect(revokedTokens).toEqual(['Bearer test-token']);
        expect(phone.state.signedOutTokens).toBeNull();
    });

    it('stops pushes on the phone when the server cannot be told', async () => {
        const { phone } = await renderApp();
        await phone.setOnline(false);

        await signOut();

        expect(phone.notifications.adapter.unregister).toHaveBeenCalledTimes(1);
    });

    it('revokes an earlier session without ending the current one', async () => {
        const revokedTokens: unknown[] = [];
        await renderApp({
            beforeLaunch(phone) {
                phone.state.signedOutTokens = 'first second';
                recordSignOutTokens(phone, revokedTokens);
            },
        });

        expect(revokedTokens).toEqual(['Bearer first', 'Bearer second']);
        expect(getCurrentRoute().name).toBe('Home');
    });

    it('revokes the token that an earlier installation left in the keychain', async () => {
        const revokedTokens: unknown[] = [];
        const { phone } = await renderApp({
            user: null,
            beforeLaunch(fakePhone) {
                fakePhone.state.token = 'earlier';
                recordSignOutTokens(fakePhone, revokedTokens);
            },
        });

        expect(revokedTokens).toContain('Bearer earlier');
        expect(phone.state).toMatchObject({
            token: null,
            signedOutTokens: null,
        });
    });

    it('dismisses the account’s toasts', async () => {
        await renderApp();
        await act(async () =>
            presentInfoToast('Posted to Family', {
                action: { label: 'View', onClick() {} },
            })
        );

        await signOut();

        expect(screen.queryByText('Posted to Family')).toBeNull();
    });

    it('forgets a token that the server has already revoked', async () => {
        const { phone } = await renderApp({
            answers: { signOut: SESSION_REQUIRED },
            beforeLaunch: ({ state }) => (state.signedOutTokens = 'earlier'),
        });

        expect(phone.state).toMatchObject({
            token: 'test-token',
            signedOutTokens: null,
        });
    });
});

describe('a revoked session', () => {
    async function revokeWithUnsentScore(nextSession: object) {
        const { server } = await renderApp({
            answers: {
                postScore: SESSION_REQUIRED,
                verifySignInCode: nextSession,
            },
            beforeLaunch: queueScore,
        });
        await screen.findByLabelText('Email address');
        const postScore = jest.fn(() => NO_ANSWER);
        Object.assign(server.answers, { postScore, getHome: createHome([]) });
        return postScore;
    }

    it('sends the unsent posts when the same user signs in', async () => {
        const postScore = await revokeWithUnsentScore({
            token: 'new',
            user: createUser(),
        });

        await signInWithCode();
        await screen.findByText('Leaderboards');

        expect(postScore).toHaveBeenCalledTimes(1);
    });

    it('discards the unsent posts when another user signs in', async () => {
        const postScore = await revokeWithUnsentScore(SAM_SESSION);

        await signInWithCode('sam@example.com');

        expect(await findStoredAccountData()).toEqual([]);
        expect(getCurrentRoute().name).toBe('Home');
        expect(postScore).not.toHaveBeenCalled();
    });
});

describe('Delete account', () => {
    async function deleteAccount(answers?: Answers) {
        const app = await renderApp({ route: ['DeleteAccount'], answers });
        await fillField('Type DELETE to confirm', 'delete ');
        await pressButton('Delete my account');
        await advanceTime(0);
        return app;
    }

    it('stays disabled until the word is typed', async () => {
        await renderApp({ route: ['DeleteAccount'] });

        await fillField('Type DELETE to confirm', 'DELET');

        expect(
            screen.getByRole('button', { name: 'Delete my account' })
        ).toBeDisabled();
    });

    it('leaves nothing of the account on the phone', async () => {
        const { phone } = await deleteAccount();

        expect(
            await screen.findByText('Your account has been deleted.')
        ).toBeOnTheScreen();
        expect(await findStoredAccountData()).toEqual([]);
        expect(phone.state.token).toBeNull();
    });

    it('does not announce an expiry that the deletion itself causes', async () => {
        const { server } = await deleteAccount({
            deleteMe: () => new Promise((resolve) => setTimeout(resolve, 1000)),
        });

        await server.emit(
            'connect_error' as never,
            new Error('sessionRequired') as never
        );
        await advanceTime(1000);

        expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
        expect(screen.queryByText(/You’ve been signed out/)).toBeNull();
    });

    it('keeps the account when the server is unreachable', async () => {
        const { phone } = await deleteAccount({ deleteMe: NETWORK_ERROR });

        expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
        expect(phone.state.token).toBe('test-token');
    });

    it('returns to Sign-in when the session had been revoked', async () => {
        await deleteAccount({ deleteMe: SESSION_REQUIRED });

        expect(
            await screen.findByText(/You’ve been signed out/)
        ).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('SignIn');
    });

    it.each([
        ['Leaderboard', { boardId: BOARD_ID }],
        ['BoardSettings', { boardId: BOARD_ID }],
        ['EditName', undefined],
        ['EditIcon', undefined],
    ])(
        'unmounts %s without an error as the user becomes null',
        async (name, params) => {
            await deleteAccount({
                deleteMe: () =>
                    new Promise((resolve) => setTimeout(resolve, 1000)),
            });
            await act(async () =>
                navigationRef.dispatch(StackActions.push(name, params))
            );

            await advanceTime(1000);

            expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
        }
    );
});
