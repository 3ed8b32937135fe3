import type { Route } from '@playwright/test';

import { createEmail, createWordleText } from '../support/account';
import { createPhotoFile, pickPhotoThroughUi } from '../support/photo';
import { openSettings } from '../support/settings';
import {
    enterNameThroughUi,
    getSignInCode,
    requestCodeThroughUi,
    signInThroughUi,
} from '../support/signUp';
import { test } from '../support/test';

const UNREACHABLE_MESSAGE = /^Can’t reach Daymedal/;

test('Sign-in and the code screen', async ({ openPhone }) => {
    const phone = await openPhone();
    const email = createEmail('Alex');
    await phone.capture('sign-in');

    await phone.page.route('**/auth/**', (route) => route.abort());
    await phone.page.getByLabel('Email address').fill(email);
    await phone.pressButton('Email me a code');
    await phone.expectText(UNREACHABLE_MESSAGE);
    await phone.capture('sign-in-unreachable');

    await phone.page.unrouteAll();
    await phone.launch();
    await phone.page.evaluate(() => {
        navigator.credentials.get = () =>
            Promise.reject(new Error('NoCredentials'));
    });
    await phone.pressButton('Use a passkey');
    await phone.expectText(/^There’s no Daymedal passkey/);
    await phone.capture('sign-in-no-passkey');

    await requestCodeThroughUi(phone, email);
    const codeField = phone.page.getByLabel('Sign-in code');
    await codeField.fill('481');
    await phone.capture('sign-in-code');

    const code = await getSignInCode(phone, email);
    await codeField.fill(code === '481516' ? '481517' : '481516');
    await phone.expectText('Code not found or expired');
    await phone.capture('sign-in-code-refused');
});

test('Sign-in with an invite and a shared score', async ({
    createAccount,
    openPhone,
}) => {
    const maya = await createAccount('Maya');
    const board = await maya.createBoard();
    const phone = await openPhone({ link: board.inviteUrl });
    await phone.expectText('You’re invited to Family');
    await phone.dispatchDevEvent(
        'dev:share',
        createWordleText(await maya.getToday(), 3)
    );
    await phone.expectText('Posts once you’re signed in');
    await phone.capture('sign-in-invited-with-score');

    await phone.page.route('**/auth/code', (route) =>
        route.fulfill({
            status: 429,
            json: {
                code: 'tooManySignInCodes',
                message: 'Too many codes requested. Try again in an hour.',
            },
        })
    );
    await phone.page.getByLabel('Email address').fill(createEmail('Alex'));
    await phone.pressButton('Email me a code');
    await phone.expectText('I already have a code');
    await phone.capture('sign-in-rate-limited');
});

test('Setup', async ({ openPhone }) => {
    const phone = await openPhone();
    await signInThroughUi(phone, createEmail('Alex'));
    await phone.page.getByLabel('Your name').fill('Alex');
    await phone.capture('setup-name');

    await enterNameThroughUi(phone, 'Alex');
    await phone.page.getByRole('radio', { name: 'Owl', exact: true }).click();
    await phone.page.getByRole('radio', { name: 'Lavender' }).click();
    await phone.capture('setup-icon');

    await phone.page.evaluate(() =>
        localStorage.setItem('dev.denyPhotos', 'true')
    );
    await phone.pressButton('Use photo');
    await phone.expectText('No access to your photos');
    await phone.capture('setup-photo-denied');

    await phone.page.evaluate(() => localStorage.removeItem('dev.denyPhotos'));
    await pickPhotoThroughUi(phone, Buffer.from('Not an image'));
    await phone.expectText('Couldn’t read that photo. Pick another.');
    await phone.capture('setup-photo-unreadable');

    await pickPhotoThroughUi(phone, await createPhotoFile());
    await phone.expectText('Change photo');
    const heldUpload = new Promise<Route>(
        (resolve) => void phone.page.route('**/me/photo', resolve)
    );
    await phone.pressButton('Done');
    await phone.capture('setup-photo-uploading');

    await (await heldUpload).continue();
    await phone.expectText('Skip the code next time');
    await phone.capture('home-passkey-offer');
});

test('Settings', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    const board = await alex.createBoard('Third floor', 'maptap');
    await alex.api.patch(`/boards/${board.id}/membership`, { muted: true });
    const phone = await openPhone({ account: alex });
    await openSettings(phone);
    await phone.capture('settings');

    await phone.pressButton('Sign out');
    await phone.expectText('Sign out?');
    await phone.capture('settings-sign-out');
    await phone.pressButton('Cancel');

    await phone.pressButton('Name');
    await phone.page
        .getByLabel('Your name')
        .fill('Alexandria Wolfeschlegelsteinhausen');
    await phone.capture('settings-name-too-long');

    await phone.page.evaluate('navigationRef.goBack()');
    await phone.expectText('Discard your new name?');
    await phone.capture('settings-name-discard');
    await phone.pressButton('Keep editing');

    await phone.page
        .getByLabel('Your name')
        .fill('Alexandria Wolfeschlegelsteinh');
    await phone.pressButton('Save');
    await phone.expectText('Alexandria Wolfeschlegelsteinh');
    await phone.capture('settings-long-name');

    await phone.pressButton('Icon');
    await phone.page.getByRole('radio', { name: 'Frog', exact: true }).click();
    await phone.page.evaluate('navigationRef.goBack()');
    await phone.expectText('Discard your new icon?');
    await phone.capture('settings-icon-discard');
    await phone.pressButton('Discard');
});

test('Privacy and Delete account', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });
    await phone.navigate('Privacy');
    await phone.capture('settings-privacy');

    await phone.pressButton(/Licenses/);
    await phone.expectText('Bricolage Grotesque');
    await phone.capture('settings-licenses');

    await phone.navigate('DeleteAccount');
    await phone.capture('settings-delete-account');

    await phone.page.route('**/me', (route) => route.abort());
    await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await phone.pressButton('Delete my account');
    await phone.expectText(UNREACHABLE_MESSAGE);
    await phone.capture('settings-delete-account-failed');
});

test('Settings offline', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    const phone = await openPhone({ account: alex });
    await phone.expectText('Family');
    await phone.setOffline(true);
    await phone.dispatchDevEvent(
        'dev:share',
        createWordleText(await alex.getToday(), 3)
    );
    await phone.expectText('Offline – showing saved data.');

    await phone.navigate('Passkeys');
    await phone.expectText('You’re offline');
    await phone.capture('passkeys-offline');

    await phone.page.evaluate('navigationRef.goBack()');
    await openSettings(phone);
    await phone.pressButton('Sign out');
    await phone.expectText('Discard and sign out');
    await phone.capture('settings-sign-out-unsent');
});

test('Passkeys', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });
    await phone.page.route('**/me/passkeys', () => {});
    await phone.navigate('Passkeys');
    await phone.capture('passkeys-loading');

    await phone.page.route('**/me/passkeys', (route) => route.abort());
    await phone.launch();
    await phone.navigate('Passkeys');
    await phone.expectText('That didn’t load');
    await phone.capture('passkeys-error');

    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    await phone.pressButton('Retry');
    await phone.expectText('No passkeys yet');
    await phone.capture('passkeys-empty');

    const passkeys = [
        {
            id: '1',
            createdAt: '2026-11-20T12:00:00Z',
            lastUsedAt: '2027-01-08T12:00:00Z',
        },
        { id: '2', createdAt: '2027-01-02T12:00:00Z', lastUsedAt: null },
    ];
    await phone.page.route('**/me/passkeys', (route) =>
        route.fulfill({ json: { passkeys } })
    );
    await phone.launch();
    await phone.navigate('Passkeys');
    await phone.expectText('Not used yet');
    await phone.capture('passkeys');

    await phone.pressButton('Remove passkey added Jan 2, 2027');
    await phone.capture('passkeys-remove');
});
