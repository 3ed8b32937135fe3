import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
    type Answers,
    createRefusal,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import { BOARD_ID, createLeaderboard } from '@/tests/support/fixtures';
import {
    BOARD,
    expectLeaderboardOpen,
    INVITE_URL,
} from '@/tests/support/invites';
import {
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';

describe('New leaderboard', () => {
    function renderNewBoard(createBoard: Answers['createBoard'] = BOARD) {
        return renderApp({ route: ['NewBoard'], answers: { createBoard } });
    }

    function enterName(name: string) {
        return userEvent.paste(screen.getByLabelText('Leaderboard name'), name);
    }

    it('lists twelve games, the six core games first', async () => {
        await renderNewBoard();

        const options = screen.getAllByRole('radio');

        expect(options).toHaveLength(12);
        [
            'Wordle',
            'Connections',
            'Krillion',
            'MapTap',
            'TimeGuessr',
            'The Mini',
        ].forEach((name, index) =>
            expect(options[index]).toHaveAccessibleName(name)
        );
    });

    it('starts on the game of the route', async () => {
        await renderApp({ route: ['NewBoard', { gameId: 'zip' }] });

        expect(screen.getByRole('radio', { name: 'Zip' })).toBeChecked();
    });

    it('creates the board with the chosen game and the trimmed name', async () => {
        const { server } = await renderNewBoard();
        await enterName('  Book   club ');
        await userEvent.press(screen.getByRole('radio', { name: 'MapTap' }));

        await pressButton('Create MapTap leaderboard');

        await screen.findByText('Bring your people');
        expect(
            server.getRequests('createBoard').map(({ body }) => body)
        ).toEqual([{ gameId: 'maptap', name: 'Book club' }]);
    });

    it('opens the new board from Done on Invite', async () => {
        await renderNewBoard();
        await enterName('Family');
        await pressButton('Create Wordle leaderboard');

        await pressButton('Done');

        await expectLeaderboardOpen();
    });

    it.each([
        ['   ', 'Enter a name.'],
        ['x'.repeat(41), 'Use 40 characters or fewer.'],
    ])('refuses the name %j with "%s"', async (name, message) => {
        const { server } = await renderNewBoard();
        await enterName(name);

        await pressButton('Create Wordle leaderboard');

        expect(screen.getByText(message)).toBeVisible();
        expect(server.getRequests('createBoard')).toEqual([]);
    });

    it.each([
        [/^Can’t reach Daymedal/, NETWORK_ERROR],
        [/100 boards/, createRefusal(422, 'boardLimitReached', '100 boards')],
    ])('shows %s and keeps the name', async (message, error) => {
        await renderNewBoard(error);
        await enterName('Family');

        await pressButton('Create Wordle leaderboard');

        expect(await screen.findByText(message)).toBeVisible();
        expect(screen.getByDisplayValue('Family')).toBeVisible();
    });

    it('asks before discarding a typed name', async () => {
        await renderNewBoard();
        await enterName('Family');

        await pressButton('Close');

        expect(
            await screen.findByText('Discard this leaderboard?')
        ).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('NewBoard');
    });

    it('closes once discarding is confirmed', async () => {
        await renderNewBoard();
        await enterName('Family');
        await pressButton('Close');

        await pressButton('Discard');

        await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    });
});

describe('Invite', () => {
    async function renderInvite(answers: Answers = {}) {
        return renderApp({
            route: ['Invite', { boardId: BOARD_ID }],
            answers,
        });
    }

    it('shares a message with the link and the code', async () => {
        const { phone } = await renderInvite();

        await pressButton('Share invite link');

        expect(phone.adapters.openShareSheet).toHaveBeenCalledWith(
            `Join Family on Daymedal and play Wordle with us: ${INVITE_URL} (code KQTM-4827)`
        );
    });

    it.each([
        ['Copy code', 'KQTM-4827'],
        ['Copy link', INVITE_URL],
    ])('%s copies %s', async (label, expected) => {
        const { phone } = await renderInvite();

        await pressButton(label);

        await screen.findByText(/copied$/);
        expect(phone.state.clipboardText).toBe(expected);
    });

    it('replaces the code after the creator confirms', async () => {
        const { server } = await renderInvite({
            replaceInviteCode: { ...BOARD, code: 'ABCD-1234' },
        });
        await pressButton('Replace code');
        expect(server.getRequests('replaceInviteCode')).toEqual([]);

        await pressButton('Replace');

        expect(await screen.findByText('ABCD-1234')).toBeVisible();
    });

    it('keeps the code when replacing it fails', async () => {
        await renderInvite({ replaceInviteCode: NETWORK_ERROR });
        await pressButton('Replace code');

        await pressButton('Replace');

        await screen.findByText('Couldn’t replace the code');
        expect(screen.getByText('KQTM-4827')).toBeVisible();
    });

    it('offers no replacement to another member', async () => {
        await renderInvite({
            getLeaderboard: createLeaderboard({ creatorId: 'maya' }),
        });

        await screen.findByText('KQTM-4827');

        expect(screen.queryByText('Replace code')).toBeNull();
    });

    it('says that the board is full instead of sharing', async () => {
        await renderInvite({
            getLeaderboard: createLeaderboard({ memberCount: 50 }),
        });

        expect(await screen.findByText('Leaderboard full')).toBeVisible();
        expect(
            screen.getByRole('button', { name: 'Share invite link' })
        ).toBeDisabled();
    });

    it('shows the saved code and QR code offline', async () => {
        const { phone } = await renderInvite();
        await screen.findByText('KQTM-4827');

        await phone.setOnline(false);

        expect(screen.getByText('Offline – showing saved data.')).toBeVisible();
        expect(
            screen.getByLabelText('QR code of the invite link')
        ).toBeVisible();
    });

    it('shows a skeleton while loading', async () => {
        await renderInvite({ getLeaderboard: NO_ANSWER });

        expect(screen.getByLabelText('Loading')).toBeVisible();
    });

    it('retries a failed load', async () => {
        const { server } = await renderInvite({
            getLeaderboard: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        server.answers.getLeaderboard = createLeaderboard();

        await pressButton('Retry');

        expect(await screen.findByText('KQTM-4827')).toBeVisible();
    });
});
