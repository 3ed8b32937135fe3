import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/routes';
import { setUser, useTokenStore } from '@/stores/sessionStore';
import type { FakePhone } from '@/tests/support/fakePhone';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
} from '@/tests/support/fakeServer';
import { BOARD_ID, createUser } from '@/tests/support/fixtures';
import {
    BOARD,
    expectLeaderboardOpen,
    INVITE_URL,
    NOT_FOUND,
    PREVIEW,
} from '@/tests/support/invites';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';

const ANSWERS = { getInvite: PREVIEW, joinBoard: BOARD, getMe: createUser() };
const INVITED_TITLE = 'You’re invited to Family';

function launchWithLink(phone: FakePhone) {
    phone.state.initialUrl = INVITE_URL;
}

async function renderInvitedSignIn(answers: Answers = {}) {
    const app = await renderApp({
        user: null,
        answers: { ...ANSWERS, ...answers },
    });
    await app.phone.openLink(INVITE_URL);
    await advanceTime(0);
    return app;
}

async function finishSignIn(phone: FakePhone) {
    await act(async () => {
        phone.state.token = 'test-token';
        setUser(createUser());
        useTokenStore.setState({ token: 'test-token' });
    });
    await advanceTime(0);
}

describe('a link while signed in', () => {
    it('previews the board at cold start, without joining', async () => {
        const { server } = await renderApp({
            answers: ANSWERS,
            beforeLaunch: launchWithLink,
        });

        expect(
            await screen.findByRole('button', { name: 'Join Family' })
        ).toBeVisible();
        expect(server.getRequests('joinBoard')).toEqual([]);
    });

    it('replaces the code of an earlier link while running', async () => {
        const { phone } = await renderApp({ answers: ANSWERS });
        await phone.openLink('daymedal://join/ABCD-1234');

        await phone.openLink('daymedal://join/KQTM-4827');

        await screen.findByText('Wordle · 5 members');
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(
            'KQTM-4827'
        );
    });

    it('opens a board that the user is on', async () => {
        const { phone } = await renderApp({
            answers: { getInvite: { ...PREVIEW, joinedBoardId: BOARD_ID } },
        });

        await phone.openLink(INVITE_URL);

        await expectLeaderboardOpen();
    });

    it('closes an open sheet before it opens Join', async () => {
        const { phone } = await renderApp({ answers: ANSWERS });
        await userEvent.longPress(
            await screen.findByRole('button', { name: /^Family/ })
        );
        await screen.findByText('Mark unread');

        await phone.openLink(INVITE_URL);
        await advanceTime(500);
        await advanceTime(500);

        expect(getCurrentRoute().name).toBe('Join');
        expect(
            screen.queryByText('Mark unread', { includeHiddenElements: true })
        ).toBeNull();
    });

    it('ignores the URL of the share extension', async () => {
        const { phone } = await renderApp();

        await phone.openLink('daymedal://dataUrl=daymedalShareKey#text');

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('says that a link was cut short', async () => {
        const { phone } = await renderApp();

        await phone.openLink('https://daymedal.example/join/KQTM-4');

        expect(
            await screen.findByText('That invite link is incomplete')
        ).toBeOnTheScreen();
    });
});

describe('the remembered invite', () => {
    it('shows on Sign-in after a cold start', async () => {
        await renderApp({
            user: null,
            answers: ANSWERS,
            beforeLaunch: launchWithLink,
        });

        expect(await screen.findByText(INVITED_TITLE)).toBeVisible();
    });

    it('survives a restart', async () => {
        const { restartApp } = await renderInvitedSignIn();

        await restartApp();

        expect(await screen.findByText(INVITED_TITLE)).toBeVisible();
    });

    it.each([
        ['Invite KQTM-4827 is saved', NETWORK_ERROR],
        ['Code not found', NOT_FOUND],
        [/^Board full \(50\)/, { ...PREVIEW, memberCount: 50 }],
    ])('shows %s on Sign-in', async (text, getInvite) => {
        await renderInvitedSignIn({ getInvite });

        expect(await screen.findByText(text)).toBeVisible();
    });

    it('is applied once, with no tap', async () => {
        const { phone, server, restartApp } = await renderInvitedSignIn();

        await finishSignIn(phone);
        await expectLeaderboardOpen();
        await restartApp();
        await advanceTime(60_000);

        expect(server.getRequests('joinBoard')).toHaveLength(1);
    });

    it('is not applied after it was dismissed', async () => {
        const { phone, server } = await renderInvitedSignIn();
        await pressButton('Dismiss invite');

        await finishSignIn(phone);

        expect(server.getRequests('joinBoard')).toEqual([]);
    });

    it('waits for the end of Setup', async () => {
        const newUser = createUser({ name: '', iconId: null });
        const { phone, server } = await renderApp({
            user: newUser,
            answers: { ...ANSWERS, getMe: newUser },
        });
        await phone.openLink(INVITE_URL);
        expect(await screen.findByText('Invite saved')).toBeOnTheScreen();
        expect(server.getRequests('joinBoard')).toEqual([]);
        server.answers.getMe = createUser();

        await finishSignIn(phone);

        await expectLeaderboardOpen();
    });

    it('is kept through a network failure and a restart', async () => {
        const { phone, server, restartApp } = await renderInvitedSignIn({
            joinBoard: NETWORK_ERROR,
        });
        await finishSignIn(phone);
        await screen.findByText('Your invite is saved');
        await restartApp();

        server.answers.joinBoard = BOARD;

        await expectLeaderboardOpen();
    });

    it('is applied when the phone is back online', async () => {
        const { phone } = await renderInvitedSignIn();
        await phone.setOnline(false);
        await finishSignIn(phone);

        await phone.setOnline(true);

        await expectLeaderboardOpen();
    });

    it('leaves an open screen alone when it succeeds late', async () => {
        const { phone } = await renderInvitedSignIn();
        await phone.setOnline(false);
        await finishSignIn(phone);
        await act(async () => navigationRef.navigate('NewBoard'));

        await phone.setOnline(true);

        expect(await screen.findByText('You joined Family')).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('NewBoard');
    });

    it('says why it was refused, and is not tried again', async () => {
        const { phone, server } = await renderInvitedSignIn({
            getInvite: { ...PREVIEW, memberCount: 50 },
            joinBoard: createRefusal(422, 'boardFull', 'Board full (50)'),
        });

        await finishSignIn(phone);

        expect(await screen.findByText('Board full (50)')).toBeVisible();
        await advanceTime(60_000);
        expect(server.getRequests('joinBoard')).toHaveLength(1);
    });

    it('opens the board of a returning member', async () => {
        const { phone, server } = await renderInvitedSignIn({
            joinBoard: createRefusal(409, 'alreadyMember', 'Already a member'),
        });
        server.answers.getInvite = { ...PREVIEW, joinedBoardId: BOARD_ID };

        await finishSignIn(phone);

        await expectLeaderboardOpen();
    });
});

describe('the first launch', () => {
    function renderInstalled(referrer: string | null, clipboardText = '') {
        return renderApp({
            user: null,
            answers: ANSWERS,
            beforeLaunch({ adapters, state }) {
                adapters.getInstallReferrer.mockResolvedValue(referrer);
                state.clipboardText = clipboardText;
            },
        });
    }

    it('takes the invite from the install referrer, once', async () => {
        const { restartApp } = await renderInstalled('invite=KQTM-4827');
        await screen.findByText(INVITED_TITLE);
        await pressButton('Dismiss invite');

        await restartApp();

        expect(screen.queryByText(/invite/i)).toBeNull();
    });

    it('offers to paste the copied link, without reading the clipboard unasked', async () => {
        const { phone } = await renderInstalled(null, INVITE_URL);
        await screen.findByText('Were you invited?');
        expect(phone.adapters.clipboard.readText).not.toHaveBeenCalled();

        await pressButton('Paste invite');

        expect(await screen.findByText(INVITED_TITLE)).toBeVisible();
    });

    it('says that the pasted text holds no invite', async () => {
        await renderInstalled(null, 'see you at lunch');

        await pressButton('Paste invite');

        expect(await screen.findByText('No code to paste')).toBeOnTheScreen();
    });

    it('offers no paste with an empty clipboard', async () => {
        await renderInstalled(null);

        expect(screen.queryByText('Were you invited?')).toBeNull();
    });
});
