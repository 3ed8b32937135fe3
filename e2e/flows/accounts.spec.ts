import sharp from 'sharp';

import { createEmail, createWordleText } from '../support/account';
import { createPhotoFile, pickPhotoThroughUi } from '../support/photo';
import { openSettings, signOutThroughUi } from '../support/settings';
import {
    enterNameThroughUi,
    signInThroughUi,
    signUpThroughUi,
} from '../support/signUp';
import { expect, test } from '../support/test';

const EMPTY_HOME_PROMPT = 'Create or join a leaderboard.';

test('acceptance check 1: a fresh install signs in, enters a name, picks an icon and sees the empty prompt', async ({
    openPhone,
}) => {
    const phone = await openPhone();

    await signInThroughUi(phone, createEmail());
    await enterNameThroughUi(phone, 'Alex');
    await expect(phone.page.getByRole('radio')).toHaveCount(102);
    await phone.page.getByRole('radio', { name: 'Otter' }).click();
    await phone.pressButton('Done');

    await phone.expectText(EMPTY_HOME_PROMPT);
});

test('acceptance check 12: a deleted account’s scores disappear from all boards, and sign-in starts fresh', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const family = await alex.createBoard('Family', 'wordle', [maya]);
    const office = await maya.createBoard('Office', 'wordle', [alex]);
    await alex.postWordle(2);
    await maya.postWordle(4);
    const mayaPhone = await openPhone({ account: maya });
    await mayaPhone.navigate('Leaderboard', { boardId: family.id });
    await mayaPhone.expectText('2/6');
    const alexPhone = await openPhone({ account: alex });

    await openSettings(alexPhone);
    await alexPhone.pressButton('Delete account');
    await alexPhone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await alexPhone.pressButton('Delete my account');

    await alexPhone.expectText('Your account has been deleted.');
    await expect(mayaPhone.getText('2/6')).toHaveCount(0);
    for (const board of [family, office]) {
        expect(
            (await maya.api.get(`/boards/${board.id}`)).data.ranking
        ).toMatchObject([{ userId: maya.id }]);
    }
    expect(
        await alexPhone.page.evaluate(() => JSON.stringify(localStorage))
    ).not.toMatch(/alex|maya|family/i);
    await signUpThroughUi(alexPhone, 'Lex', alex.email);
    await alexPhone.expectText(EMPTY_HOME_PROMPT);
});

test('an invite and a shared score leave the Sign-in form in view on a small phone', async ({
    createAccount,
    openPhone,
}) => {
    const maya = await createAccount('Maya');
    const board = await maya.createBoard();
    const phone = await openPhone({ link: board.inviteUrl });
    await phone.page.setViewportSize({ width: 320, height: 640 });

    await phone.dispatchDevEvent(
        'dev:share',
        createWordleText(await maya.getToday(), 3)
    );
    await phone.expectText('You’re invited to Family');
    await phone.expectText('Posts once you’re signed in');

    await expect(phone.getButton('Use a passkey')).toBeInViewport({ ratio: 1 });
});

test('an interrupted Setup resumes at the icon picker', async ({
    openPhone,
}) => {
    const phone = await openPhone();
    await signInThroughUi(phone, createEmail());
    await enterNameThroughUi(phone, 'Alex');

    await phone.launch();

    await phone.expectText('Pick your icon');
});

test('a co-member sees an uploaded photo, cropped square', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    await alex.postWordle(3);
    const alexPhone = await openPhone({ account: alex });
    await openSettings(alexPhone);
    await alexPhone.pressButton('Icon');

    await pickPhotoThroughUi(alexPhone, await createPhotoFile());
    await alexPhone.expectText('Change photo');
    await alexPhone.pressButton('Done');
    await expect(alexPhone.getButton('Name')).toBeVisible();

    const mayaPhone = await openPhone({ account: maya });
    const photoResponse = mayaPhone.page.waitForResponse(
        (response) =>
            response.url().includes(`/users/${alex.id}/photo`) &&
            response.request().method() === 'GET'
    );
    await mayaPhone.navigate('Leaderboard', { boardId: board.id });
    expect((await photoResponse).status()).toBe(200);
    await expect(
        mayaPhone.page.locator('img[src^="blob:"]').first()
    ).toBeVisible();
    const { data } = await maya.api.get(`/users/${alex.id}/photo`, {
        responseType: 'arraybuffer',
    });
    const { width, height } = await sharp(data).metadata();
    expect(width / height).toBe(1);
});

test('signing out offline ends the server’s session on the next connection', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const getStatus = async () =>
        (await alex.api.get('/me', { validateStatus: null })).status;
    const phone = await openPhone({ account: alex });
    await phone.expectText(EMPTY_HOME_PROMPT);
    await phone.setOffline(true);

    await signOutThroughUi(phone);
    expect(await getStatus()).toBe(200);
    await phone.setOffline(false);

    await expect.poll(getStatus).toBe(401);
});

test('a session revoked on the server returns to Sign-in', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const phone = await openPhone({ account: alex });
    await phone.expectText(EMPTY_HOME_PROMPT);

    await alex.api.delete('/auth/session');

    await expect(phone.page.getByLabel('Email address')).toHaveValue(
        alex.email
    );
});
