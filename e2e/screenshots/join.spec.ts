import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

const LONGEST_NAME = 'The Wednesday Morning Watercooler Mavens';
const PREVIEW = { name: 'Family', gameId: 'wordle', memberCount: 5 };

/** Answers the matching API calls; without `json`, leaves them unanswered. */
async function stubApi(
    phone: Phone,
    path: RegExp,
    json?: object,
    status = 200
) {
    await phone.page.unroute(path);
    await phone.page.route(
        path,
        (route) =>
            json &&
            route.fulfill({
                json,
                status,
                headers: { 'Access-Control-Allow-Origin': '*' },
            })
    );
}

async function enterCode(phone: Phone, code: string) {
    await phone.page.getByLabel('Invite code').fill('');
    await phone.page.keyboard.type(code);
}

test('New leaderboard', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });
    await phone.navigate('NewBoard');
    await phone.expectText('Pick a game');
    await phone.capture('new-board');

    await phone.pressButton('Create Wordle leaderboard');
    await phone.expectText('Enter a name.');
    await phone.capture('new-board-name-error');

    await phone.page.getByLabel('Leaderboard name').fill('Book club');
    await phone.page.getByRole('radio', { name: 'Connections' }).click();
    await phone.setOffline(true);
    await phone.pressButton('Create Connections leaderboard');
    await phone.expectText(/^Can’t reach Daymedal/);
    await phone.capture('new-board-offline');

    await phone.pressButton('Close');
    await phone.expectText('Discard this leaderboard?');
    await phone.capture('new-board-discard');
});

test('Invite', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.navigate('Invite', { boardId: board.id });
    await phone.expectText(board.code);
    await phone.capture('invite');

    await phone.pressButton('Replace code');
    await phone.expectText('Replace this code?');
    await phone.capture('invite-replace');
    await phone.pressButton('Cancel');

    await phone.setOffline(true);
    await phone.expectText('Offline – showing saved data.');
    await phone.capture('invite-offline');
});

test('Invite while loading, failed and full', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard(LONGEST_NAME, 'connections');
    const leaderboard = (await alex.api.get(`/boards/${board.id}`)).data;
    const phone = await openPhone({ account: alex });
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    const boardPath = new RegExp(`/boards/${board.id}`);
    await phone.page.route(boardPath, (route) =>
        released.then(() => route.abort())
    );
    await phone.navigate('Invite', { boardId: board.id });
    await expect(phone.page.getByLabel('Loading').last()).toBeVisible();
    await phone.capture('invite-loading');

    release();
    await phone.expectText('That didn’t load');
    await phone.capture('invite-error');

    await stubApi(phone, boardPath, { ...leaderboard, memberCount: 50 });
    await phone.pressButton('Retry');
    await phone.expectText('Leaderboard full');
    await phone.capture('invite-full');
});

test('Join with a real code', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await maya.createBoard('Family', 'wordle', [
        await createAccount('Sam'),
    ]);
    const ownBoard = await alex.createBoard('Book club', 'connections');
    const phone = await openPhone({ account: alex });
    await phone.navigate('Join');
    await phone.expectText('Enter your code');
    await phone.capture('join-empty');

    await phone.setClipboard('see you at lunch');
    await enterCode(phone, 'kqtm4');
    await phone.pressButton('Paste');
    await phone.expectText('No code to paste');
    await phone.capture('join-no-code-pasted');

    await enterCode(phone, 'kqtm4872');
    await phone.expectText('Code not found');
    await phone.capture('join-not-found');

    await phone.page.getByTestId('code-cell-6').click();
    await phone.capture('join-correcting');

    await enterCode(phone, board.code);
    await phone.expectText('Join Family');
    await phone.capture('join-found');

    await enterCode(phone, ownBoard.code);
    await phone.expectText('Already a member');
    await phone.capture('join-already-member');

    await phone.setOffline(true);
    await enterCode(phone, 'kqtm4827');
    await phone.expectText('You’re offline');
    await phone.capture('join-offline');
});

test('Join at its limits', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });
    const invitePath = /\/invites\/[A-Z]{4}-\d{4}$/;
    await stubApi(phone, invitePath, { ...PREVIEW, name: LONGEST_NAME });
    await phone.openLink('daymedal://join/KQTM-4827');
    await phone.expectText(LONGEST_NAME);
    await phone.capture('join-link');

    await stubApi(phone, /\/boards\/join$/, { code: 'boardLimitReached' }, 422);
    await phone.pressButton(`Join ${LONGEST_NAME}`);
    await phone.expectText('You’re on 100 leaderboards');
    await phone.capture('join-board-limit');

    await stubApi(phone, invitePath, { ...PREVIEW, memberCount: 50 });
    await enterCode(phone, 'kqtm4801');
    await phone.expectText('Board full (50)');
    await phone.capture('join-full');

    await stubApi(phone, invitePath, { code: 'tooManyInviteLookups' }, 429);
    await enterCode(phone, 'kqtm4802');
    await phone.expectText('Too many tries');
    await phone.capture('join-too-many-tries');

    await stubApi(phone, invitePath, {}, 502);
    await enterCode(phone, 'kqtm4804');
    await phone.expectText('Can’t reach Daymedal');
    await phone.capture('join-unreachable');

    await enterCode(phone, '4827kqtm');
    await phone.expectText('A code is four letters, then four digits.');
    await phone.capture('join-malformed');

    await stubApi(phone, invitePath);
    await enterCode(phone, 'kqtm4803');
    await expect(phone.page.getByLabel('Loading').last()).toBeVisible();
    await phone.capture('join-loading');
});

test('Join from Sign-in', async ({ createAccount, openPhone }) => {
    const board = await (await createAccount('Maya')).createBoard();
    const phone = await openPhone();
    // The state that the first launch on iOS leaves when a link was copied.
    await phone.page.addInitScript(() =>
        localStorage.setItem(
            'pendingInvite',
            JSON.stringify({
                state: { isInstallChecked: true, isPasteOffered: true },
                version: 1,
            })
        )
    );
    await phone.launch();
    await phone.expectText('Were you invited?');
    await phone.capture('sign-in-paste-invite');

    await phone.setClipboard(board.inviteUrl);
    await phone.pressButton('Paste invite');
    await phone.expectText('You’re invited to Family');
    await phone.capture('sign-in-invited');

    await phone.openLink('daymedal://join/KQTM-4872');
    await phone.expectText('Code not found');
    await phone.capture('sign-in-invite-not-found');

    await phone.setOffline(true);
    await phone.openLink('daymedal://join/KQTM-4827');
    await phone.expectText('Invite KQTM-4827 is saved');
    await phone.capture('sign-in-invite-offline');
});
