import { startServer } from '../support/server';
import { openSettings, signOutThroughUi } from '../support/settings';
import { signUpThroughUi } from '../support/signUp';
import { test as base } from '../support/test';

// The server accepts a passkey from its PUBLIC_URL only, so here that is the
// preview's origin.
const test = base.extend({
    serverUrl: [
        // oxlint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
        async ({}, provide, { project }) => {
            const server = await startServer(project.use.baseURL);
            await provide(server.url);
            await server.stop();
        },
        { scope: 'worker' },
    ],
});

test('a passkey added from Home’s offer signs in until it is removed', async ({
    openPhone,
}) => {
    const phone = await openPhone();
    const devTools = await phone.page.context().newCDPSession(phone.page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
    await signUpThroughUi(phone, 'Alex');

    await phone.pressButton('Add a passkey');
    await phone.expectText('Passkey added');
    await phone.launch();
    await signOutThroughUi(phone);
    await phone.pressButton('Use a passkey');
    await openSettings(phone);
    await phone.pressButton('Passkeys');
    await phone.expectText(/^Last used/);

    await phone.pressButton(/^Remove passkey added/);
    await phone.pressButton('Remove passkey');
    await phone.expectText('No passkeys yet');
    await phone.launch();
    await signOutThroughUi(phone);
    await phone.pressButton('Use a passkey');
    await phone.expectText(/^That passkey no longer belongs to an account/);
});
