import { act, screen, userEvent } from '@testing-library/react-native';

import { navigationRef, openAboveHome } from '@/navigation/routes';
import {
    createUpdateMeAnswer,
    fillField,
    openSettings,
    PASSKEY,
    UNREACHABLE_MESSAGE,
} from '@/tests/support/accounts';
import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createBoardSummary,
    createHome,
    createUser,
} from '@/tests/support/fixtures';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';
import { setForeground } from '@/tests/support/scores';

const RENAMED_USER = createUser({ name: 'Alexandra' });

function goBack() {
    return act(async () => navigationRef.goBack());
}

describe('the Settings drawer', () => {
    it('is hidden from screen readers until it opens', async () => {
        await renderApp();
        expect(screen.queryByText('alex@example.com')).toBeNull();

        await openSettings();

        expect(screen.getByText('alex@example.com')).toBeOnTheScreen();
    });

    it('closes on back', async () => {
        await renderApp();
        await openSettings();

        await goBack();

        expect(screen.queryByText('alex@example.com')).toBeNull();
    });

    it('closes, keeping Home’s screen, when a link opens above Home', async () => {
        await renderApp();
        await openSettings();
        const { key } = navigationRef.getCurrentRoute()!;

        await act(async () => openAboveHome());

        expect(screen.queryByText('alex@example.com')).toBeNull();
        expect(navigationRef.getCurrentRoute()!.key).toBe(key);
    });

    it('refreshes the user on opening, but not at cold start', async () => {
        const { server } = await renderApp({
            answers: { getMe: RENAMED_USER },
        });
        expect(server.getRequests('getMe')).toEqual([]);

        await openSettings();

        expect(screen.getByText('Alexandra')).toBeOnTheScreen();
    });

    it('refreshes the user on returning to the foreground', async () => {
        const { server } = await renderApp();
        await openSettings();
        server.answers.getMe = RENAMED_USER;

        await setForeground(false);
        await setForeground(true);

        expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
    });

    it('unmutes a muted board', async () => {
        const { server } = await renderApp({
            answers: {
                getHome: createHome([createBoardSummary({ muted: true })]),
            },
        });
        await openSettings();
        server.answers.getHome = createHome();

        await pressButton('Unmute Family');
        await advanceTime(0);

        expect(screen.queryByText('Muted')).toBeNull();
        expect(server.getRequests('updateMembership')).toMatchObject([
            { params: { id: BOARD_ID }, body: { muted: false } },
        ]);
    });

    it.each([
        ['Name', 'EditName'],
        ['Icon', 'EditIcon'],
        ['Passkeys', 'Passkeys'],
        ['Blocked members', 'BlockedMembers'],
        ['Privacy', 'Privacy'],
        ['Delete account', 'DeleteAccount'],
    ])('opens %s', async (title, routeName) => {
        await renderApp();
        await openSettings();

        await pressButton(title);
        await advanceTime(0);

        expect(getCurrentRoute().name).toBe(routeName);
    });
});

describe('editing the profile', () => {
    async function editName(updateMe: Answers['updateMe']) {
        await renderApp({ answers: { updateMe } });
        await openSettings();
        await pressButton('Name');
        await fillField('Your name', 'Alexandra');
    }

    it('shows the saved name in the drawer', async () => {
        await editName(createUpdateMeAnswer());

        await pressButton('Save');

        expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('Home');
    });

    it('keeps the typed name when saving fails', async () => {
        await editName(NETWORK_ERROR);

        await pressButton('Save');

        expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByLabelText('Your name')).toHaveDisplayValue(
            'Alexandra'
        );
    });

    it('asks before discarding a typed name', async () => {
        await editName(null);

        await goBack();
        expect(getCurrentRoute().name).toBe('EditName');
        await pressSheetButton('Discard');

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('replaces the photo with a chosen icon, and closes', async () => {
        const { server } = await renderApp({
            user: createUser({ iconId: null, photoUrl: '/users/alex/photo' }),
            route: ['EditIcon'],
            answers: { updateMe: createUpdateMeAnswer() },
        });

        await userEvent.press(screen.getByLabelText('Fox'));
        await userEvent.press(screen.getByLabelText('Done'));
        await advanceTime(0);

        expect(server.getRequests('updateMe')[0].body.iconId).toBe(0);
        expect(getCurrentRoute().name).toBe('Home');
    });

    it('asks before leaving a photo that is still uploading', async () => {
        await renderApp({
            route: ['EditIcon'],
            answers: { uploadPhoto: NO_ANSWER },
        });
        await userEvent.press(screen.getByLabelText('Use photo'));
        await userEvent.press(screen.getByLabelText('Done'));

        await goBack();

        expect(
            await screen.findByText('Discard your new icon?')
        ).toBeOnTheScreen();
    });

    it('keeps the current photo when nothing else is chosen', async () => {
        const { server } = await renderApp({
            user: createUser({ iconId: null, photoUrl: '/users/alex/photo' }),
            route: ['EditIcon'],
        });

        await userEvent.press(screen.getByLabelText('Done'));

        expect(getCurrentRoute().name).toBe('Home');
        expect(server.getRequests('updateMe')).toEqual([]);
    });
});

describe('Passkeys', () => {
    function renderPasskeys(answers?: Answers) {
        return renderApp({ route: ['Passkeys'], answers });
    }

    it('shows a skeleton while loading', async () => {
        await renderPasskeys({ listPasskeys: NO_ANSWER });

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('retries a failed load', async () => {
        const { server } = await renderPasskeys({
            listPasskeys: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        server.answers.listPasskeys = { passkeys: [] };

        await pressButton('Retry');

        expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
    });

    it('says that the phone is offline', async () => {
        const { phone } = await renderApp();
        await phone.setOnline(false);
        await openSettings();

        await pressButton('Passkeys');

        expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    });

    it('lists an added passkey', async () => {
        const { server } = await renderPasskeys({ registerPasskey: PASSKEY });
        await screen.findByText('No passkeys yet');
        server.answers.listPasskeys = { passkeys: [PASSKEY] };

        await pressButton('Add a passkey');

        expect(await screen.findByText('Added Jan 2, 2027')).toBeOnTheScreen();
    });

    it('registers nothing when the user cancels', async () => {
        const { server, phone } = await renderPasskeys();
        phone.adapters.passkeys.createCredential.mockResolvedValue('cancelled');

        await pressButton('Add a passkey');
        await advanceTime(0);

        expect(server.getRequests('registerPasskey')).toEqual([]);
        expect(screen.queryByText('Passkey added')).toBeNull();
    });

    it('says that the phone could not create one', async () => {
        const { phone } = await renderPasskeys();
        phone.adapters.passkeys.createCredential.mockResolvedValue(
            'unavailable'
        );

        await pressButton('Add a passkey');

        expect(
            await screen.findByText('Couldn’t add a passkey.')
        ).toBeOnTheScreen();
    });

    it.each([
        ['is pending', NO_ANSWER, 'Removing…'],
        ['succeeds', null, 'No passkeys yet'],
        [
            'was already done',
            createRefusal(404, 'passkeyNotFound', 'Gone'),
            'No passkeys yet',
        ],
        ['fails', NETWORK_ERROR, UNREACHABLE_MESSAGE],
    ])(
        'shows the state of a removal that %s',
        async (_name, deletePasskey, expectedText) => {
            await renderPasskeys({
                listPasskeys: { passkeys: [PASSKEY] },
                deletePasskey,
            });

            await pressButton('Remove passkey added Jan 2, 2027');
            await pressSheetButton('Remove passkey');

            expect(await screen.findByText(expectedText)).toBeOnTheScreen();
        }
    );
});

describe('Privacy', () => {
    it('states that there are no ads or tracking', async () => {
        await renderApp({ route: ['Privacy'] });

        expect(screen.getByText('No ads, no tracking')).toBeOnTheScreen();
    });

    it('opens the full license texts, offline too', async () => {
        const { phone } = await renderApp({ route: ['Privacy'] });
        await phone.setOnline(false);

        await pressButton(/Licenses/);

        expect(
            await screen.findByText(
                /The Inter Project Authors[^]+Permission is hereby granted/
            )
        ).toBeOnTheScreen();
    });
});
