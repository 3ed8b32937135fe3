import { act, screen, userEvent } from '@testing-library/react-native';
import type { InternalAxiosRequestConfig } from 'axios';

import { navigationRef } from '@/navigation/routes';
import {
    createUpdateMeAnswer,
    fillField,
    signInWithCode,
    UNREACHABLE_MESSAGE,
} from '@/tests/support/accounts';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { createHome, createUser } from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';

const NEW_USER = createUser({ name: '', iconId: null });
const NAMED_USER = createUser({ iconId: null });
const EMPTY_HOME_PROMPT = 'Create or join a leaderboard.';

function renderSetup(user = NEW_USER, answers?: Answers) {
    return renderApp({
        user,
        answers: {
            updateMe: createUpdateMeAnswer(user),
            getHome: createHome([]),
            ...answers,
        },
    });
}

// A query by role is slow among 102 radio buttons.
async function pressOption(label: string) {
    await userEvent.press(await screen.findByLabelText(label));
    await advanceTime(0);
}

describe('the name step', () => {
    it('follows the first sign-in, without the passkey offer', async () => {
        await renderApp({
            user: null,
            answers: { verifySignInCode: { token: 'new', user: NEW_USER } },
        });

        await signInWithCode();

        expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
        expect(screen.queryByText('Add a passkey')).toBeNull();
    });

    it('saves the normalized name and opens the icon picker', async () => {
        const { server } = await renderSetup();

        await fillField('Your name', '  李  Wei ');
        await pressButton('Continue');

        expect(await screen.findByText('Use photo')).toBeOnTheScreen();
        expect(server.getRequests('updateMe')[0].body).toEqual({
            name: '李 Wei',
        });
    });

    it.each([
        ['   ', 'Enter a name.'],
        ['🦉'.repeat(31), 'Use 30 characters or fewer.'],
    ])('refuses "%s"', async (name, message) => {
        const { server } = await renderSetup();

        await fillField('Your name', name);
        await pressButton('Continue');

        expect(screen.getByRole('alert')).toHaveTextContent(message);
        expect(server.getRequests('updateMe')).toEqual([]);
    });

    it('keeps the name when saving fails', async () => {
        await renderSetup(NEW_USER, { updateMe: NETWORK_ERROR });

        await fillField('Your name', 'Alex');
        await pressButton('Continue');

        expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
    });

    it('lets the account be deleted', async () => {
        const { server } = await renderSetup(NEW_USER, { deleteMe: undefined });

        await pressButton('Delete account');
        await fillField('Type DELETE to confirm', 'DELETE');
        await pressButton('Delete my account');

        expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
        expect(server.getRequests('deleteMe')).toHaveLength(1);
    });

    it('lets a wrong account sign out', async () => {
        const { server } = await renderSetup();

        await pressButton('Use a different email');

        expect(
            await screen.findByLabelText('Email address')
        ).toHaveDisplayValue('');
        expect(server.getRequests('signOut')).toHaveLength(1);
    });
});

describe('the icon picker', () => {
    it('resumes an interrupted Setup, above the name step', async () => {
        await renderSetup(NAMED_USER);
        expect(getCurrentRoute().name).toBe('SetupIcon');

        await act(async () => navigationRef.goBack());

        expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
    });

    it('resumes after signing in on another phone', async () => {
        await renderApp({
            user: null,
            answers: { verifySignInCode: { token: 'new', user: NAMED_USER } },
        });

        await signInWithCode();

        expect(await screen.findByText('Use photo')).toBeOnTheScreen();
    });

    it('offers 90 icons and 12 colors', async () => {
        await renderSetup(NAMED_USER);

        expect(screen.getAllByRole('radio')).toHaveLength(102);
    });

    it('saves the icon and color, then opens Home', async () => {
        const { server } = await renderSetup(NAMED_USER);

        await pressOption('Owl');
        await pressOption('Sky');
        await pressOption('Done');

        expect(await screen.findByText(EMPTY_HOME_PROMPT)).toBeOnTheScreen();
        expect(server.getRequests('updateMe')[0].body).toEqual({
            iconId: 12,
            iconColor: '#BFE5FA',
        });
    });

    it('keeps the choice when saving fails', async () => {
        await renderSetup(NAMED_USER, { updateMe: NETWORK_ERROR });

        await pressOption('Owl');
        await pressOption('Done');

        expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByLabelText('Owl')).toBeChecked();
    });
});

describe('Use photo', () => {
    it('uploads the raw bytes, then opens Home', async () => {
        const { server } = await renderSetup(NAMED_USER, {
            uploadPhoto: { ...NAMED_USER, photoUrl: '/users/alex/photo' },
        });

        await pressOption('Use photo');
        await pressOption('Done');

        expect(await screen.findByText(EMPTY_HOME_PROMPT)).toBeOnTheScreen();
        const { body } = server.getRequests('uploadPhoto')[0];
        expect([...new Uint8Array(body)]).toEqual([0xff, 0xd8, 0xff, 0xe0]);
    });

    it('shows the progress of the upload', async () => {
        await renderApp({
            user: NAMED_USER,
            beforeLaunch({ adapters }) {
                adapters.sendHttpRequest = (
                    config: InternalAxiosRequestConfig
                ) => {
                    config.onUploadProgress?.({ progress: 0.4 } as never);
                    return NO_ANSWER as never;
                };
            },
        });

        await pressOption('Use photo');
        await pressOption('Done');

        expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
    });

    it('falls back to the grid when access is refused', async () => {
        const { phone } = await renderSetup(NAMED_USER);
        phone.adapters.photos.pickPhoto.mockResolvedValue('denied');

        await pressOption('Use photo');
        await userEvent.press(screen.getByText('No access to your photos'));

        expect(screen.getByLabelText('Owl')).toBeOnTheScreen();
        expect(phone.adapters.links.openSystemSettings).toHaveBeenCalled();
    });

    it('keeps the icon when the picker is closed', async () => {
        const { phone } = await renderSetup(NAMED_USER);
        phone.adapters.photos.pickPhoto.mockResolvedValue('cancelled');

        await pressOption('Owl');
        await pressOption('Use photo');

        expect(screen.getByLabelText('Owl')).toBeChecked();
    });

    it('reports a file that is not an image', async () => {
        const { phone } = await renderSetup(NAMED_USER);
        phone.adapters.photos.pickPhoto.mockRejectedValue(
            new Error('Decoding failed')
        );

        await pressOption('Use photo');

        expect(
            screen.getByText('Couldn’t read that photo. Pick another.')
        ).toBeOnTheScreen();
    });

    it('keeps the photo when the server refuses it', async () => {
        await renderSetup(NAMED_USER, {
            uploadPhoto: createRefusal(413, 'photoTooLarge', 'Too large.'),
        });

        await pressOption('Use photo');
        await pressOption('Done');

        expect(await screen.findByText('Too large.')).toBeOnTheScreen();
        expect(screen.getByText('Change photo')).toBeOnTheScreen();
    });

    it('drops the photo when an icon is chosen afterwards', async () => {
        const { server } = await renderSetup(NAMED_USER);

        await pressOption('Use photo');
        await pressOption('Fox');
        await pressOption('Done');

        expect(server.getRequests('uploadPhoto')).toEqual([]);
        expect(server.getRequests('updateMe')[0].body.iconId).toBe(0);
    });
});
