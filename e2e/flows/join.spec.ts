import jsQR from 'jsqr';
import sharp from 'sharp';

import type { Account } from '../support/account';
import type { Phone } from '../support/phone';
import { signUpThroughUi } from '../support/signUp';
import { expect, test } from '../support/test';

/** Reads the QR code from a picture of the whole screen, as a camera would. */
async function scanScreen(phone: Phone) {
    const { data, info } = await sharp(await phone.page.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return jsQR(new Uint8ClampedArray(data), info.width, info.height, {
        inversionAttempts: 'dontInvert',
    })?.data;
}

async function getMemberNames(account: Account, boardId: string) {
    const { members } = (await account.api.get(`/boards/${boardId}`)).data;
    return members.map(({ name }: { name: string }) => name).sort();
}

function expectLeaderboardOpen(phone: Phone, boardId: string) {
    return expect
        .poll(() => phone.page.evaluate('navigationRef.getCurrentRoute()'))
        .toMatchObject({ name: 'Leaderboard', params: { boardId } });
}

test('acceptance check 2: A creates a board, and B joins by typing its code without the dash', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await maya.postWordle(3);
    const alexPhone = await openPhone({ account: alex });
    await alexPhone.pressButton('New leaderboard');
    await alexPhone.page.getByLabel('Leaderboard name').fill('Family');
    await alexPhone.pressButton('Create Wordle leaderboard');
    const code = await alexPhone.getText(/^[A-Z]{4}-\d{4}$/).innerText();
    await expect.poll(() => scanScreen(alexPhone)).toContain(`/join/${code}`);
    await alexPhone.pressButton('Done');
    const boardId = (await alex.api.get('/boards')).data.boards[0].id;
    await expectLeaderboardOpen(alexPhone, boardId);

    const mayaPhone = await openPhone({ account: maya });
    await mayaPhone.pressButton('Join with a code');
    const field = mayaPhone.page.getByLabel('Invite code');
    await field.pressSequentially(code.replace('-', '').toLowerCase());
    await expect(field).toHaveValue(code);
    await mayaPhone.pressButton('Join Family');

    await expectLeaderboardOpen(mayaPhone, boardId);
    await mayaPhone.expectText('3/6');
    await alexPhone.expectText('Maya');
    expect(await getMemberNames(alex, boardId)).toEqual(['Alex', 'Maya']);
});

test('acceptance check 11: an invite tapped before installing is joined after sign-up', async ({
    baseURL,
    createAccount,
    openPhone,
    serverUrl,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone();
    // Opening the app above counted as its first launch.
    await phone.page.evaluate(() => localStorage.removeItem('pendingInvite'));
    await phone.page.goto(`${serverUrl}/join/${board.code}`);
    await phone.expectText('Open in Daymedal');

    const referrer = encodeURIComponent(`invite=${board.code}`);
    await phone.page.goto(`${baseURL}/?referrer=${referrer}`);
    await phone.expectText('You’re invited to Family');
    await signUpThroughUi(phone, 'Maya');

    await expectLeaderboardOpen(phone, board.id);
    expect(await getMemberNames(alex, board.id)).toEqual(['Alex', 'Maya']);
});

test('a link opened while signed out survives a restart and sign-up', async ({
    createAccount,
    openPhone,
}) => {
    const board = await (await createAccount('Alex')).createBoard();
    const phone = await openPhone({ link: board.inviteUrl });
    await phone.expectText('You’re invited to Family');

    await phone.launch();
    await phone.expectText('You’re invited to Family');
    await signUpThroughUi(phone, 'Maya');

    await expectLeaderboardOpen(phone, board.id);
});

test('a link to one’s own board opens it at cold start', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();

    const phone = await openPhone({ account: alex, link: board.inviteUrl });

    await expectLeaderboardOpen(phone, board.id);
});

test('a wrong character is corrected without retyping the rest', async ({
    createAccount,
    openPhone,
}) => {
    const { code } = await (await createAccount('Alex')).createBoard();
    const phone = await openPhone({ account: await createAccount('Maya') });
    await phone.navigate('Join');
    await phone.page
        .getByLabel('Invite code')
        .pressSequentially(`${code[0]}I${code.slice(2)}`);
    await phone.expectText('Code not found');

    await phone.page.getByTestId('code-cell-1').click();
    await phone.page.keyboard.press('Backspace');
    await phone.page.keyboard.type(code[1]);

    await phone.expectText('Join Family');
});

test('the code field follows typed keys, selections and pastes', async ({
    createAccount,
    openPhone,
}) => {
    const board = await (await createAccount('Alex')).createBoard();
    const phone = await openPhone({ account: await createAccount('Maya') });
    const { keyboard } = phone.page;
    await phone.pressButton('Join with a code');
    const field = phone.page.getByLabel('Invite code');
    await expect(field).toBeFocused();

    await keyboard.type(' kq tm');
    await expect(field).toHaveValue('KQTM-');
    await keyboard.press('Backspace');
    await expect(field).toHaveValue('KQT');
    await keyboard.type('m-o');
    await keyboard.insertText('８');
    await keyboard.type('l79');
    await expect(field).toHaveValue('KQTM-0817');

    await phone.page.getByTestId('code-cell-3').click();
    await keyboard.type('x-4');
    await expect(field).toHaveValue('KQTX-4817');

    await keyboard.press('ControlOrMeta+A');
    await keyboard.type('ab');
    await expect(field).toHaveValue('AB');

    await phone.setClipboard('see you at lunch');
    await keyboard.press('ControlOrMeta+V');
    await phone.expectText('No code to paste');
    await expect(field).toHaveValue('AB');

    await phone.setClipboard(`Join us!\n${board.inviteUrl}\nSee you there`);
    await keyboard.press('ControlOrMeta+V');
    await expect(field).toHaveValue(board.code);
    await phone.expectText('Join Family');
});

test('the QR code scans in both themes', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.navigate('Invite', { boardId: board.id });

    for (const [colorScheme, textColor] of [
        ['dark', 'rgb(246, 246, 246)'],
        ['light', 'rgb(23, 23, 26)'],
    ] as const) {
        await phone.page.emulateMedia({ colorScheme });
        await expect(phone.getText(board.code)).toHaveCSS('color', textColor);
        expect(await scanScreen(phone)).toBe(board.inviteUrl);
    }
});

test('replacing the code changes the QR code and ends the old link', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.navigate('Invite', { boardId: board.id });

    await phone.pressButton('Replace code');
    await phone.pressButton('Replace');

    await phone.expectText('Code replaced');
    const { inviteUrl } = (await alex.api.get(`/boards/${board.id}`)).data;
    await expect.poll(() => scanScreen(phone)).toBe(inviteUrl);
    await phone.openLink(board.inviteUrl);
    await phone.expectText('Code not found');
});

test('Invite opens offline after a restart', async ({
    createAccount,
    openPhone,
    serverUrl,
}) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.navigate('Leaderboard', { boardId: board.id });
    await phone.page.waitForFunction(
        (code) => localStorage.getItem('queryCache')?.includes(code),
        board.code
    );
    await phone.page.route(`${serverUrl}/**`, (route) => route.abort());
    await phone.launch();
    await phone.setOffline(true);

    await phone.navigate('Invite', { boardId: board.id });

    await phone.expectText('Offline – showing saved data.');
    await expect.poll(() => scanScreen(phone)).toBe(board.inviteUrl);
});
