import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
    fillField,
    PASSKEY,
    requestCode,
    signInWithCode,
    UNREACHABLE_MESSAGE,
} from '@/tests/support/accounts';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { createUser } from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';

const SESSION = { token: 'new-token', user: createUser() };
const OFFER_TITLE = 'Skip the code next time';
const INVALID_CODE = createRefusal(
    401,
    'signInCodeInvalid',
    'Code not found or expired'
);
const TOO_MANY_CODES = createRefusal(
    429,
    'tooManySignInCodes',
    'Too many codes requested.'
);

function renderSignIn(answers?: Answers) {
    return renderApp({
        user: null,
        answers: {
            verifySignInCode: SESSION,
            signInWithPasskey: SESSION,
            ...answers,
        },
    });
}

describe('Sign-in', () => {
    it('requests a code for the normalized address', async () => {
        const { server } = await renderSignIn();

        await requestCode(' Alex@Example.com ');

        expect(
            await screen.findByText(/We sent a code to alex@example.com/)
        ).toBeOnTheScreen();
        expect(server.getRequests('requestSignInCode')[0].body).toEqual({
            email: 'alex@example.com',
        });
    });

    it('refuses an incomplete address without a request', async () => {
        const { server } = await renderSignIn();

        await requestCode('alex@example');

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Enter a valid email address.'
        );
        expect(server.getRequests('requestSignInCode')).toEqual([]);
    });

    it.each([
        ['is unreachable', NETWORK_ERROR, UNREACHABLE_MESSAGE],
        ['refuses', TOO_MANY_CODES, 'Too many codes requested.'],
    ])(
        'keeps the address when the server %s',
        async (_name, error, message) => {
            await renderSignIn({ requestSignInCode: error });

            await requestCode();

            expect(await screen.findByText(message)).toBeOnTheScreen();
            expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
                'alex@example.com'
            );
        }
    );

    it('accepts an earlier code once no new one can be sent', async () => {
        await renderSignIn({ requestSignInCode: TOO_MANY_CODES });
        await requestCode();

        await pressButton('I already have a code');
        await fillField('Sign-in code', '123456');

        expect(await screen.findByText('Family')).toBeOnTheScreen();
    });

    it('does not offer an earlier code for another address', async () => {
        await renderSignIn({ requestSignInCode: TOO_MANY_CODES });
        await requestCode();
        await screen.findByText('I already have a code');

        await fillField('Email address', 'sam@example.com');

        expect(screen.queryByText('I already have a code')).toBeNull();
    });

    it('disables the button while the request is pending', async () => {
        await renderSignIn({ requestSignInCode: NO_ANSWER });

        await requestCode();
        await advanceTime(0);

        expect(
            screen.getByRole('button', { name: 'Email me a code' })
        ).toBeDisabled();
    });
});

describe('the code screen', () => {
    it('signs in as soon as a pasted code is complete', async () => {
        const { server, phone } = await renderSignIn();
        await requestCode();

        await fillField('Sign-in code', '123 456');

        expect(await screen.findByText('Family')).toBeOnTheScreen();
        expect(server.getRequests('verifySignInCode')[0].body).toEqual({
            email: 'alex@example.com',
            code: '123456',
        });
        expect(phone.state.token).toBe('new-token');
    });

    it('offers autofill and does not truncate a paste', async () => {
        await renderSignIn();

        await requestCode();

        const { props } = await screen.findByLabelText('Sign-in code');
        expect(props.autoComplete).toBe(
            Platform.select({ ios: 'one-time-code', android: 'email-otp' })
        );
        expect(props.maxLength).toBeUndefined();
    });

    it('keeps a wrong code, and does not send it again', async () => {
        await renderSignIn({ verifySignInCode: INVALID_CODE });

        await signInWithCode();

        expect(
            await screen.findByText('Code not found or expired')
        ).toBeOnTheScreen();
        expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(
            '123456'
        );
        expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
    });

    it('retries the same code after a network error', async () => {
        const { server } = await renderSignIn({
            verifySignInCode: NETWORK_ERROR,
        });
        await signInWithCode();
        await screen.findByText(UNREACHABLE_MESSAGE);
        server.answers.verifySignInCode = SESSION;

        await pressButton('Sign in');

        expect(await screen.findByText('Family')).toBeOnTheScreen();
    });

    it('allows a new code every 30 seconds', async () => {
        const { server } = await renderSignIn();
        await requestCode();
        expect(
            await screen.findByRole('button', {
                name: 'Send a new code in 30s',
            })
        ).toBeDisabled();

        await advanceTime(30_000);
        await pressButton('Send a new code');

        expect(
            await screen.findByText('Send a new code in 30s')
        ).toBeOnTheScreen();
        expect(server.getRequests('requestSignInCode')).toHaveLength(2);
    });

    it('shows why a new code was refused', async () => {
        const { server } = await renderSignIn();
        await requestCode();
        await screen.findByText('Check your email');
        server.answers.requestSignInCode = TOO_MANY_CODES;

        await advanceTime(30_000);
        await pressButton('Send a new code');

        expect(
            await screen.findByText('Too many codes requested.')
        ).toBeOnTheScreen();
    });
});

describe('signing in with a passkey', () => {
    it('sends the assertion and opens Home without the offer', async () => {
        const { server } = await renderSignIn();

        await pressButton('Use a passkey');

        expect(await screen.findByText('Family')).toBeOnTheScreen();
        expect(server.getRequests('signInWithPasskey')[0].body).toEqual({
            id: 'credential',
        });
        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    it('says nothing when the user cancels', async () => {
        const { phone } = await renderSignIn();
        phone.adapters.passkeys.getAssertion.mockResolvedValue('cancelled');

        await pressButton('Use a passkey');
        await advanceTime(0);

        expect(screen.queryByRole('alert')).toBeNull();
        expect(getCurrentRoute().name).toBe('SignIn');
    });

    it('explains that the phone has no passkey', async () => {
        const { phone } = await renderSignIn();
        phone.adapters.passkeys.getAssertion.mockResolvedValue('noCredentials');

        await pressButton('Use a passkey');

        expect(
            await screen.findByText(/no Daymedal passkey on this phone/)
        ).toBeOnTheScreen();
    });

    it('replaces the error of the email field with its own', async () => {
        const { phone } = await renderSignIn();
        phone.adapters.passkeys.getAssertion.mockResolvedValue('unavailable');
        await requestCode('alex@example');

        await pressButton('Use a passkey');
        await advanceTime(0);

        expect(screen.getByRole('alert')).toHaveTextContent(
            /Turn on face or fingerprint unlock/
        );
    });

    it('shows the server’s refusal', async () => {
        await renderSignIn({
            signInWithPasskey: createRefusal(
                400,
                'passkeyUnknown',
                'Unknown passkey.'
            ),
        });

        await pressButton('Use a passkey');

        expect(await screen.findByText('Unknown passkey.')).toBeOnTheScreen();
    });
});

describe('the passkey offer', () => {
    it('leaves the top of Home to the unplayed games', async () => {
        await renderSignIn();
        await signInWithCode();
        await screen.findByText(OFFER_TITLE);

        expect(
            screen.getAllByText(
                new RegExp(`Not played today|${OFFER_TITLE}`)
            )[0]
        ).toHaveTextContent('Not played today');
    });

    it('stays dismissed after a restart', async () => {
        const { restartApp } = await renderSignIn();
        await signInWithCode();

        await pressButton('Dismiss passkey offer');
        await restartApp();

        expect(screen.getByText('Family')).toBeOnTheScreen();
        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    it('closes once a passkey is added', async () => {
        await renderSignIn({ registerPasskey: PASSKEY });
        await signInWithCode();

        await pressButton('Add a passkey');

        expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    it('is skipped for an account that has a passkey', async () => {
        await renderSignIn({ listPasskeys: { passkeys: [PASSKEY] } });

        await signInWithCode();
        await screen.findByText('Family');

        expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });
});
