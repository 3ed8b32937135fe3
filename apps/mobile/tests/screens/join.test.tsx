import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Pressable } from 'react-native';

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
} from '@/tests/support/fixtures';
import {
    BOARD,
    expectLeaderboardOpen,
    INVITE_URL,
    NOT_FOUND,
    PREVIEW,
} from '@/tests/support/invites';
import { pressButton, renderApp } from '@/tests/support/renderApp';

function renderJoin(answers: Answers = {}) {
    return renderApp({
        route: ['Join'],
        answers: { getInvite: PREVIEW, joinBoard: BOARD, ...answers },
    });
}

function getField() {
    return screen.getByLabelText('Invite code');
}

function typeCode(keys = 'kqtm4827') {
    return userEvent.type(getField(), keys);
}

function queryJoinButton() {
    return screen.queryByRole('button', { name: 'Join Family' });
}

describe('the code field', () => {
    it('inserts the dash after the fourth character, and looks nothing up yet', async () => {
        const { server } = await renderJoin();

        await typeCode('kqtm');

        expect(getField()).toHaveDisplayValue('KQTM-');
        expect(server.getRequests('getInvite')).toEqual([]);
    });

    it('corrects a tapped character and keeps the rest', async () => {
        await renderJoin({
            getInvite: ({ params }) =>
                params.code === 'KQTM-4827' ? PREVIEW : NOT_FOUND,
        });
        await typeCode('kxtm4827');
        await screen.findByText('Code not found');

        fireEvent.press(
            screen.getByTestId('code-cell-1', { includeHiddenElements: true })
        );
        await typeCode('q');

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
        expect(screen.queryByText('Code not found')).toBeNull();
    });

    it('takes a whole invite message, with no length limit to cut it', async () => {
        await renderJoin();

        await userEvent.paste(getField(), `Join us: ${INVITE_URL} see you`);

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
        expect(getField().props.maxLength).toBeUndefined();
    });

    it('reads the clipboard only when Paste is pressed', async () => {
        const { phone } = await renderJoin();
        phone.state.clipboardText = INVITE_URL;
        expect(phone.adapters.clipboard.readText).not.toHaveBeenCalled();

        await pressButton('Paste');

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
        expect(getField()).toHaveDisplayValue('KQTM-4827');
    });

    it('pastes through the system button where there is one', async () => {
        await renderApp({
            route: ['Join'],
            answers: { getInvite: PREVIEW },
            beforeLaunch({ adapters, state }) {
                state.clipboardText = INVITE_URL;
                adapters.clipboard.SystemPasteButton = ({ onPress }) => (
                    <Pressable
                        role="button"
                        aria-label="System paste"
                        onPress={() =>
                            onPress({ type: 'text', text: INVITE_URL })
                        }
                    />
                );
            },
        });

        await pressButton('System paste');

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
    });

    it('says that a paste holds no code, and keeps what was typed', async () => {
        const { phone } = await renderJoin();
        await typeCode('kq');
        phone.state.clipboardText = 'see you at lunch';

        await pressButton('Paste');

        expect(await screen.findByText('No code to paste')).toBeVisible();
        expect(getField()).toHaveDisplayValue('KQ');
    });

    it('explains the format of a malformed code without a lookup', async () => {
        const { server } = await renderJoin();

        await typeCode('4827kqtm');

        expect(
            screen.getByText('A code is four letters, then four digits.')
        ).toBeVisible();
        expect(server.getRequests('getInvite')).toEqual([]);
    });
});

describe('the preview', () => {
    it('shows a skeleton during the lookup', async () => {
        await renderJoin({ getInvite: NO_ANSWER });

        await typeCode();

        expect(await screen.findByLabelText('Loading')).toBeVisible();
    });

    it('offers to open a board that the user is on', async () => {
        await renderJoin({
            getInvite: { ...PREVIEW, joinedBoardId: BOARD_ID },
        });
        await typeCode();
        expect(await screen.findByText('Already a member')).toBeVisible();

        await pressButton('Open Family');

        await expectLeaderboardOpen();
    });

    it('keeps a long name out of the button’s visible label', async () => {
        const name = 'The Wednesday Morning Watercooler Mavens';
        await renderJoin({ getInvite: { ...PREVIEW, name } });

        await typeCode();

        expect(
            await screen.findByRole('button', { name: `Join ${name}` })
        ).toHaveTextContent('Join');
    });

    it('offers no Join for a full board', async () => {
        await renderJoin({ getInvite: { ...PREVIEW, memberCount: 50 } });

        await typeCode();

        expect(await screen.findByText('Board full (50)')).toBeVisible();
        expect(queryJoinButton()).toBeNull();
    });

    it('offers Paste for another code beside a full board', async () => {
        const { phone } = await renderJoin({
            getInvite: { ...PREVIEW, memberCount: 50 },
        });
        await typeCode('abcd1234');
        await screen.findByText('Board full (50)');
        phone.state.clipboardText = INVITE_URL;

        await pressButton('Paste');

        expect(getField()).toHaveDisplayValue('KQTM-4827');
    });

    it('offers no Join to a user with 100 boards', async () => {
        const boards = Array.from({ length: 100 }, (_, index) =>
            createBoardSummary({ id: `board-${index}` })
        );
        await renderJoin({ getHome: createHome(boards) });

        await typeCode();

        expect(
            await screen.findByText('You’re on 100 leaderboards')
        ).toBeVisible();
        expect(queryJoinButton()).toBeNull();
    });

    it.each([
        ['Too many tries', createRefusal(429, 'tooManyInviteLookups', '')],
        ['Something went wrong', createRefusal(500, 'internalError', '')],
        ['Can’t reach Daymedal', NETWORK_ERROR],
    ])('shows "%s" and retries the same code', async (title, error) => {
        const { server } = await renderJoin({ getInvite: error });
        await typeCode();
        expect(await screen.findByText(title)).toBeVisible();
        server.answers.getInvite = PREVIEW;

        await pressButton('Retry');

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
    });

    it('waits offline, then looks the code up by itself', async () => {
        const { phone } = await renderJoin();
        await phone.setOnline(false);
        await typeCode();
        expect(await screen.findByText('You’re offline')).toBeVisible();

        await phone.setOnline(true);

        expect(await screen.findByText('Wordle · 5 members')).toBeVisible();
    });
});

describe('joining', () => {
    it('joins and opens the board with one tap', async () => {
        const { server } = await renderJoin();
        await typeCode();

        await pressButton('Join Family');

        await expectLeaderboardOpen();
        expect(server.getRequests('joinBoard').map(({ body }) => body)).toEqual(
            [{ code: 'KQTM-4827' }]
        );
    });

    it.each([
        ['Board full (50)', createRefusal(422, 'boardFull', '')],
        [
            'You’re on 100 leaderboards',
            createRefusal(422, 'boardLimitReached', ''),
        ],
        ['Code not found', NOT_FOUND],
    ])(
        'shows "%s" when that arises after the preview',
        async (title, error) => {
            await renderJoin({ joinBoard: error });
            await typeCode();

            await pressButton('Join Family');

            expect(await screen.findByText(title)).toBeVisible();
            expect(queryJoinButton()).toBeNull();
        }
    );

    it('offers to open the board when the answer to an earlier join was lost', async () => {
        const { server } = await renderJoin({ joinBoard: NETWORK_ERROR });
        await typeCode();
        await pressButton('Join Family');
        await screen.findByText('Can’t reach Daymedal');
        server.answers.joinBoard = createRefusal(409, 'alreadyMember', '');
        server.answers.getInvite = { ...PREVIEW, joinedBoardId: BOARD_ID };

        await pressButton('Join Family');
        await pressButton('Open Family');

        await expectLeaderboardOpen();
    });
});
