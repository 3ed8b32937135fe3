import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Leaderboard } from '@/api/types';
import { navigationRef } from '@/navigation/routes';
import {
    type Answers,
    createRefusal,
    type FakeRequest,
    NETWORK_ERROR,
    NO_ANSWER,
} from '@/tests/support/fakeServer';
import {
    BOARD_ID,
    createLeaderboard,
    createMember,
} from '@/tests/support/fixtures';
import {
    createDeferredAnswer,
    getButton,
    queryButton,
} from '@/tests/support/leaderboard';
import {
    advanceTime,
    getCurrentRoute,
    pressButton,
    pressSheetButton,
    renderApp,
} from '@/tests/support/renderApp';

async function openSettings(
    answers: Answers = {},
    overrides: Partial<Leaderboard> = {}
) {
    const app = await renderApp({
        answers: { getLeaderboard: createLeaderboard(overrides), ...answers },
        route: ['BoardSettings', { boardId: BOARD_ID }],
    });
    await advanceTime(100);
    return app;
}

function getNameField() {
    return screen.getByLabelText('Leaderboard name');
}

/** The native switch takes `on` on Android and `value` on iOS. */
function isMuteOn() {
    const { on, value } = screen.getByLabelText('Mute').props;
    return on ?? value;
}

describe('members', () => {
    it('marks the creator, and offers a member neither rename nor removal', async () => {
        await openSettings({}, { creatorId: 'maya' });

        expect(getButton(/^Maya/)).toHaveTextContent(/Creator/);
        expect(screen.queryByLabelText('Leaderboard name')).toBeNull();
        expect(queryButton(/^Remove/)).toBeNull();
    });

    it('opens a member’s stats', async () => {
        await openSettings({ getMemberStats: NO_ANSWER });

        await pressButton('Sam');

        expect(getCurrentRoute()).toMatchObject({
            name: 'MemberStats',
            params: { userId: 'sam' },
        });
    });

    it('removes a member only after confirmation', async () => {
        const { server } = await openSettings();
        await pressButton('Remove Sam');
        expect(
            screen.getByText(/messages and reactions here will be deleted/)
        ).toBeOnTheScreen();
        expect(server.getRequests('removeMember')).toEqual([]);
        server.answers.getLeaderboard = createLeaderboard({
            members: [createMember('Alex'), createMember('Maya')],
        });

        await pressSheetButton('Remove');

        expect(server.getRequests('removeMember')).toMatchObject([
            { params: { id: BOARD_ID, userId: 'sam' } },
        ]);
        expect(await screen.findByText('2 of 50')).toBeOnTheScreen();
    });

    it('shows the progress of two removals at once', async () => {
        await openSettings({ removeMember: NO_ANSWER });

        for (const name of ['Maya', 'Sam']) {
            await pressButton(`Remove ${name}`);
            await pressSheetButton('Remove');
            await advanceTime(100);
        }

        expect(screen.getByLabelText('Removing Maya')).toBeOnTheScreen();
        expect(screen.getByLabelText('Removing Sam')).toBeOnTheScreen();
    });

    it('reports a failed removal', async () => {
        await openSettings({ removeMember: NETWORK_ERROR });
        await pressButton('Remove Sam');

        await pressSheetButton('Remove');

        expect(screen.getByText('Couldn’t remove Sam.')).toBeOnTheScreen();
    });
});

describe('rename', () => {
    it('saves the normalized name', async () => {
        const { server } = await openSettings({
            renameBoard: ({ body }: FakeRequest) =>
                createLeaderboard({ name: body.name }),
        });
        server.answers.getLeaderboard = NO_ANSWER;
        fireEvent.changeText(getNameField(), '  The   cousins ');

        await pressButton('Save name');
        await screen.findByText('Name saved');

        expect(getNameField()).toHaveDisplayValue('The cousins');
        expect(queryButton('Save name')).toBeNull();
    });

    it.each([
        [' ', 'Enter a name.'],
        ['x'.repeat(41), 'Use 40 characters or fewer.'],
    ])('refuses "%s" without a request', async (name, message) => {
        const { server } = await openSettings();
        fireEvent.changeText(getNameField(), name);

        await pressButton('Save name');

        expect(screen.getByText(message)).toBeOnTheScreen();
        expect(server.getRequests('renameBoard')).toEqual([]);
    });

    it('counts the characters of the normalized name', async () => {
        await openSettings();

        fireEvent.changeText(getNameField(), '  The   cousins ');

        expect(screen.getByText('11/40')).toBeOnTheScreen();
    });

    it('keeps text that is typed while the name is being saved', async () => {
        const answer = createDeferredAnswer();
        await openSettings({ renameBoard: answer.promise });
        fireEvent.changeText(getNameField(), 'Cousins');
        await pressButton('Save name');
        fireEvent.changeText(getNameField(), 'Cousins and aunts');

        await answer.resolve(createLeaderboard({ name: 'Cousins' }));

        expect(getNameField()).toHaveDisplayValue('Cousins and aunts');
    });

    it('keeps the typed name when saving fails', async () => {
        await openSettings({ renameBoard: NETWORK_ERROR });
        fireEvent.changeText(getNameField(), 'Cousins');

        await pressButton('Save name');

        expect(
            await screen.findByText(/^Can’t reach Daymedal/)
        ).toBeOnTheScreen();
        expect(getNameField()).toHaveDisplayValue('Cousins');
    });

    it('asks before going back discards a typed name', async () => {
        await openSettings();
        fireEvent.changeText(getNameField(), 'Cousins');

        await act(async () => navigationRef.goBack());
        expect(getCurrentRoute().name).toBe('BoardSettings');
        await pressSheetButton('Discard');

        expect(getCurrentRoute().name).toBe('Home');
    });
});

describe('mute', () => {
    it('shows at once and rolls back with a message', async () => {
        const answer = createDeferredAnswer();
        const { server } = await openSettings({
            updateMembership: answer.promise,
        });
        server.answers.getLeaderboard = NO_ANSWER;

        fireEvent(screen.getByLabelText('Mute'), 'valueChange', true);
        await advanceTime(100);
        expect(isMuteOn()).toBe(true);
        expect(server.getRequests('updateMembership')[0].body).toEqual({
            muted: true,
        });
        await answer.resolve(NETWORK_ERROR);

        expect(isMuteOn()).toBe(false);
        expect(
            screen.getByText('Couldn’t mute the leaderboard.')
        ).toBeOnTheScreen();
    });

    it('restores the saved value when two changes in a row fail', async () => {
        const answer = createDeferredAnswer();
        const { server } = await openSettings({
            updateMembership: answer.promise,
        });
        server.answers.getLeaderboard = NO_ANSWER;
        for (const isOn of [true, false]) {
            fireEvent(screen.getByLabelText('Mute'), 'valueChange', isOn);
            await advanceTime(100);
        }

        await answer.resolve(NETWORK_ERROR);

        expect(isMuteOn()).toBe(false);
    });
});

describe('leave', () => {
    it.each([
        [['Alex', 'Maya', 'Sam'], /Maya will become its creator\.$/],
        [['Alex'], /the leaderboard will be deleted\.$/],
    ])(
        'tells the creator of %j what happens to the board',
        async (names, consequence) => {
            await openSettings(
                {},
                { members: names.map((name) => createMember(name)) }
            );

            await pressButton(/Leave leaderboard/);

            expect(screen.getByText(consequence)).toBeOnTheScreen();
        }
    );

    it('returns to Home and says so once, although the event follows', async () => {
        const { server } = await openSettings();
        await pressButton(/Leave leaderboard/);

        await pressSheetButton('Leave');
        expect(getCurrentRoute().name).toBe('Home');
        await server.emit('board:removed', {
            boardId: BOARD_ID,
            reason: 'left',
        });
        await advanceTime(100);

        expect(screen.getAllByText(/^You left/)).toHaveLength(1);
        expect(screen.queryByText('Family')).toBeNull();
    });

    it('cannot be repeated while the request is in flight', async () => {
        await openSettings({ removeMember: NO_ANSWER });
        await pressButton(/Leave leaderboard/);

        await pressSheetButton('Leave');
        await advanceTime(100);

        expect(queryButton(/Leave leaderboard/)).toBeNull();
    });

    it('closes a board whose membership had already ended', async () => {
        await openSettings({
            removeMember: createRefusal(404, 'boardNotFound', 'Not found.'),
        });
        await pressButton(/Leave leaderboard/);

        await pressSheetButton('Leave');

        expect(getCurrentRoute().name).toBe('Home');
    });

    it('stays on the board when leaving fails', async () => {
        await openSettings({ removeMember: NETWORK_ERROR });
        await pressButton(/Leave leaderboard/);

        await pressSheetButton('Leave');

        expect(
            screen.getByText('Couldn’t leave the leaderboard.')
        ).toBeOnTheScreen();
        expect(getCurrentRoute().name).toBe('BoardSettings');
    });
});

it.each([
    ['a skeleton while loading', NO_ANSWER, 'Loading'],
    ['Retry after an error', NETWORK_ERROR, 'Retry'],
])('shows %s', async (_title, getLeaderboard, label) => {
    await openSettings({ getLeaderboard });

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('claims no saved data offline when there is none', async () => {
    const { phone } = await openSettings({ getLeaderboard: NETWORK_ERROR });

    await phone.setOnline(false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText('Offline – showing saved data.')).toBeNull();
});
