import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderChat, selectMenuAction } from '@/tests/support/chat';
import {
    type Answers,
    createRefusal,
    type FakeRequest,
    type FakeServer,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createMember,
} from '@/tests/support/fixtures';
import { publishLeaderboard, queryButton } from '@/tests/support/leaderboard';
import { createMessage } from '@/tests/support/messages';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';

const BOARD_WITHOUT_MAYA = createLeaderboard({
    members: [createMember('Alex')],
});

async function renderReport(answers: Answers = {}) {
    const app = await renderApp({
        route: ['Report', { boardId: BOARD_ID, userId: 'maya' }],
        answers,
    });
    await advanceTime(100);
    return app;
}

function getDetailsField() {
    return screen.getByLabelText('Details (optional)');
}

async function fillForm(details = '') {
    await userEvent.press(screen.getByRole('radio', { name: 'Spam or scam' }));
    fireEvent.changeText(getDetailsField(), details);
}

async function pressAndWait(name: string) {
    await pressButton(name);
    await advanceTime(100);
}

function listReports(server: FakeServer) {
    return server.getRequests('createReport').map(({ body }) => body);
}

describe('reporting a member', () => {
    it('sends the reason and the trimmed details', async () => {
        const { server } = await renderReport();
        await fillForm('  Sells answers\n');

        await pressAndWait('Send report');

        expect(screen.getByText('Report sent')).toBeVisible();
        expect(listReports(server)).toEqual([
            {
                boardId: BOARD_ID,
                userId: 'maya',
                reason: 'spam',
                details: 'Sells answers',
            },
        ]);
    });

    it('asks for a reason', async () => {
        const { server } = await renderReport();

        await pressAndWait('Send report');

        expect(screen.getByText('Choose what’s wrong first.')).toBeVisible();
        expect(listReports(server)).toEqual([]);
    });

    it('counts an emoji as one character of the limit', async () => {
        await renderReport();

        await fillForm('🔥'.repeat(500));

        expect(screen.getByText('500/500')).toBeVisible();
        expect(screen.queryByText('Use 500 characters or fewer.')).toBeNull();
    });

    it('refuses details over the limit', async () => {
        const { server } = await renderReport();
        await fillForm('a'.repeat(501));

        await pressAndWait('Send report');

        expect(screen.getByText('Use 500 characters or fewer.')).toBeVisible();
        expect(listReports(server)).toEqual([]);
    });

    it('disables Send while the report is in flight', async () => {
        await renderReport({ createReport: NO_ANSWER });
        await fillForm();

        await pressAndWait('Send report');

        expect(queryButton('Send report')).toBeDisabled();
    });

    it.each([
        [
            'Can’t reach Daymedal. Check your connection and try again.',
            NETWORK_ERROR,
        ],
        [
            'Too many reports.',
            createRefusal(429, 'tooManyReports', 'Too many reports.'),
        ],
    ])('keeps the form after "%s"', async (expectedMessage, createReport) => {
        await renderReport({ createReport });
        await fillForm('Sells answers');

        await pressAndWait('Send report');

        expect(screen.getByText(expectedMessage)).toBeVisible();
        expect(getDetailsField()).toHaveDisplayValue('Sells answers');
        expect(
            screen.getByRole('radio', { name: 'Spam or scam' })
        ).toBeChecked();
    });

    it('keeps the typed text when the member leaves', async () => {
        const { server } = await renderReport();
        await fillForm('Sells answers');

        await publishLeaderboard(server, BOARD_WITHOUT_MAYA);

        expect(getDetailsField()).toHaveDisplayValue('Sells answers');
    });

    it('has no form for a member who has already left', async () => {
        await renderReport({ getLeaderboard: BOARD_WITHOUT_MAYA });

        expect(screen.getByText('No longer a member')).toBeVisible();
    });

    it('shows a skeleton while the board loads', async () => {
        await renderReport({ getLeaderboard: NO_ANSWER });

        expect(screen.getByLabelText('Loading')).toBeVisible();
    });

    it('loads the form on Retry after a failure', async () => {
        const { server } = await renderReport({
            getLeaderboard: NETWORK_ERROR,
        });
        await screen.findByText('That didn’t load');
        server.answers.getLeaderboard = createLeaderboard();

        await pressAndWait('Retry');

        expect(screen.getByText('Member of Family')).toBeVisible();
    });

    it('says that the phone is offline when the board is not cached', async () => {
        const { phone } = await renderReport({ getLeaderboard: NETWORK_ERROR });

        await phone.setOnline(false);

        expect(await screen.findByText('You’re offline')).toBeVisible();
    });

    it('offers Block once the report is sent', async () => {
        const { server } = await renderReport();
        await fillForm();
        await pressAndWait('Send report');
        server.answers.listBlockedUsers = { users: [createMember('Maya')] };

        await pressAndWait('Block Maya');

        expect(server.getRequests('blockUser')).toMatchObject([
            { params: { userId: 'maya' } },
        ]);
        expect(screen.getByText('Maya is blocked')).toBeVisible();
    });
});

describe('closing a report', () => {
    it('asks nothing when no text was typed', async () => {
        await renderReport();

        await pressAndWait('Close');

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('keeps typed text on Keep editing', async () => {
        await renderReport();
        await fillForm('Sells answers');

        await pressAndWait('Close');
        await pressSheetButton('Keep editing');

        expect(getDetailsField()).toHaveDisplayValue('Sells answers');
    });

    it('closes on Discard', async () => {
        await renderReport();
        await fillForm('Sells answers');

        await pressAndWait('Close');
        await pressSheetButton('Discard');

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('asks nothing once the text is sent', async () => {
        await renderReport();
        await fillForm('Sells answers');
        await pressAndWait('Send report');

        await pressAndWait('Done');

        expect(getCurrentRoute().name).toBe('Home');
    });
});

describe('reporting a message', () => {
    async function renderMessageReport(answers: Answers = {}) {
        const app = await renderChat(
            [createMessage(1, { text: 'Buy my answers' }), createMessage(2)],
            answers
        );
        await selectMenuAction('Buy my answers', 'Report');
        await fillForm();
        return app;
    }

    it('quotes the message and sends its id', async () => {
        const { server } = await renderMessageReport();
        expect(screen.getByText('“Buy my answers”')).toBeVisible();

        await pressAndWait('Send report');

        expect(listReports(server)).toEqual([
            {
                boardId: BOARD_ID,
                userId: 'maya',
                messageId: 'message-1',
                reason: 'spam',
            },
        ]);
    });

    it('reports the author once the message has been deleted', async () => {
        await renderMessageReport({
            createReport: ({ body }: FakeRequest) =>
                body.messageId &&
                createRefusal(404, 'messageNotFound', 'Not found'),
        });
        await pressAndWait('Send report');
        expect(screen.getByText(/^That message was deleted/)).toBeVisible();

        await pressAndWait('Send report');

        expect(screen.getByText('Report sent')).toBeVisible();
    });
});
