import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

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
    advanceTime,
    getCurrentRoute,
    pressButton,
    renderApp,
} from '@/tests/support/renderApp';
import {
    CONNECTIONS_TEXT,
    createHeldAnswer,
    createScoreAnswer,
    FAMILY_PLACEMENT,
    INVITE_TEXT,
    OTHER_MODE_TEXT,
    WORDLE_TEXT,
} from '@/tests/support/scores';

const POST_LABEL = 'Post to 1 leaderboard';
const REFUSAL = createRefusal(422, 'scoreIdInUse', 'That score was refused.');
const UNREADABLE_TITLE = "Couldn't read a score from the clipboard.";

async function pasteText(text: string, answers?: Answers) {
    const app = await renderApp({
        answers: { postScore: createScoreAnswer(), ...answers },
        beforeLaunch: ({ state }) => (state.clipboardText = text),
    });
    await pressButton('Paste a score');
    await advanceTime(0);
    return app;
}

async function expectText(text: string | RegExp) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Paste with one result', () => {
    it('previews the game, day, result and boards without posting', async () => {
        const { server } = await pasteText(WORDLE_TEXT);

        await expectText('Today · No. 2,031');
        await expectText('3/6');
        await expectText('Family');
        expect(server.getRequests('postScore')).toEqual([]);
    });

    it('posts only the result’s own lines', async () => {
        const { server } = await pasteText(`It was CRANE!\n${WORDLE_TEXT}`);

        await pressButton(POST_LABEL);

        expect(server.getRequests('postScore')).toMatchObject([
            { body: { rawText: WORDLE_TEXT } },
        ]);
    });

    it('shows the rank on each board', async () => {
        const work = { boardId: 'work', boardName: 'Work', playerCount: 1 };
        await pasteText(WORDLE_TEXT, {
            postScore: createScoreAnswer([
                FAMILY_PLACEMENT,
                { ...work, rank: 1, medal: 'gold' },
            ]),
        });

        await pressButton(POST_LABEL);

        await expectText('Posted to 2 leaderboards');
        await expectText('2nd of 4');
        await expectText('First to play');
    });

    it('names an earlier day and opens the board on it', async () => {
        await pasteText('Wordle 1,234 3/6');
        await expectText('Nov 4, 2024 · No. 1,234');
        await expectText('It counts for its own day, marked Late.');

        await pressButton(POST_LABEL);
        await pressButton(/2nd of 4/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'Leaderboard',
            params: { boardId: BOARD_ID, puzzleDay: 1234 },
        });
    });

    it('says up front that today is already posted', async () => {
        await pasteText(WORDLE_TEXT, {
            getHome: createHome([createBoardSummary()], ['wordle']),
        });

        await expectText('Already posted today.');
        expect(screen.queryByText(POST_LABEL)).toBeNull();
    });

    it('offers no Retry when the server says it is already posted', async () => {
        await pasteText(WORDLE_TEXT, {
            postScore: createRefusal(409, 'scoreAlreadyPosted', ''),
        });

        await pressButton(POST_LABEL);

        await expectText('Already posted today.');
        expect(screen.queryByText('Retry')).toBeNull();
    });

    it('saves a score without a board and offers to create one', async () => {
        await pasteText(CONNECTIONS_TEXT);
        await expectText('No Connections leaderboard yet');

        await pressButton('Save score');
        await pressButton(/Create a Connections leaderboard/);

        expect(getCurrentRoute()).toMatchObject({
            name: 'NewBoard',
            params: { gameId: 'connections' },
        });
    });

    it('posts before Home has loaded', async () => {
        await pasteText(WORDLE_TEXT, { getHome: NO_ANSWER });

        await pressButton('Post score');

        await expectText('2nd of 4');
    });

    it('saves offline and shows the rank after reconnecting', async () => {
        const { phone } = await pasteText(WORDLE_TEXT);
        await phone.setOnline(false);

        await pressButton(POST_LABEL);
        await expectText('Posts when you’re back online.');
        await phone.setOnline(true);

        await expectText('2nd of 4');
    });

    it('keeps trying while the server is unreachable', async () => {
        await pasteText(WORDLE_TEXT, { postScore: NETWORK_ERROR });

        await pressButton(POST_LABEL);

        await expectText('Can’t reach Daymedal. Trying again shortly.');
    });

    it('says "saved" only once the score is on disk', async () => {
        const { phone } = await pasteText(WORDLE_TEXT);
        await phone.setOnline(false);
        const setItem = jest.mocked(AsyncStorage.setItem);
        const writeItem = setItem.getMockImplementation()!;
        const write = createHeldAnswer(() => {});
        setItem.mockImplementation(write.answer as never);

        await pressButton(POST_LABEL);
        setItem.mockImplementation(writeItem);
        expect(screen.queryByText('Saved on this phone')).toBeNull();
        await write.release();

        await expectText('Saved on this phone');
    });

    it('keeps the preview when the phone cannot store the score', async () => {
        const { phone } = await pasteText(WORDLE_TEXT);
        await phone.setOnline(false);
        const setItem = jest.mocked(AsyncStorage.setItem);
        const writeItem = setItem.getMockImplementation()!;
        setItem.mockRejectedValue(new Error('ENOSPC'));

        await pressButton(POST_LABEL);
        setItem.mockImplementation(writeItem);

        await expectText('Couldn’t save that on this phone.');
        await expectText(POST_LABEL);
    });

    it('recognizes a result that is already waiting', async () => {
        const { phone } = await pasteText(WORDLE_TEXT);
        await phone.setOnline(false);
        await pressButton(POST_LABEL);
        await pressButton('Done');

        await pressButton('Paste a score');

        await expectText('Saved on this phone');
    });

    it('gives the reason for a refusal and posts on Retry', async () => {
        const { server } = await pasteText(WORDLE_TEXT, { postScore: REFUSAL });
        await pressButton(POST_LABEL);
        await expectText('That score was refused.');
        server.answers.postScore = createScoreAnswer();

        await pressButton('Retry Wordle 3/6');

        await expectText('2nd of 4');
    });

    it('leaves nothing on Home after Discard', async () => {
        await pasteText(WORDLE_TEXT, { postScore: REFUSAL });
        await pressButton(POST_LABEL);

        await pressButton('Discard Wordle 3/6');

        expect(getCurrentRoute().name).toBe('Home');
        expect(screen.queryByText('Wordle 3/6')).toBeNull();
    });

    it('shows a toast for a response that lands after leaving', async () => {
        const { answer, release } = createHeldAnswer(createScoreAnswer());
        await pasteText(WORDLE_TEXT, { postScore: answer });
        await pressButton(POST_LABEL);
        await pressButton('Close');

        await release();

        await expectText('Wordle 3/6 posted');
    });
});

describe('Paste with several results', () => {
    const text = [WORDLE_TEXT, OTHER_MODE_TEXT, CONNECTIONS_TEXT].join('\n\n');

    it('previews each result, with the refusals alongside', async () => {
        await pasteText(text);

        await expectText('Wordle 3/6');
        await expectText('Connections 1 mistake');
        await expectText(/This is the Wordle in 1 bonus puzzle/);
    });

    it('posts each result', async () => {
        await pasteText(text);

        await pressButton('Post 2 scores');

        await expectText('2nd of 4');
        await expectText('Score saved');
    });

    it('skips a result that is already posted', async () => {
        const { server } = await pasteText(text, {
            getHome: createHome([createBoardSummary()], ['wordle']),
        });

        await pressButton('Post 1 score');

        expect(server.getRequests('postScore')).toMatchObject([
            { body: { rawText: CONNECTIONS_TEXT } },
        ]);
    });
});

describe('Paste without a result', () => {
    it.each([
        ['an empty clipboard', '', UNREADABLE_TITLE],
        ['unrecognized text', 'milk, eggs', UNREADABLE_TITLE],
        ['another mode', OTHER_MODE_TEXT, /This is the Wordle in 1 bonus/],
        ['a cut result', 'Connections\nPuzzle #1307', /missing rows/],
        ['a future day', 'Wordle 2,040 3/6', 'Too early for that puzzle'],
        ['too much text', 'a'.repeat(10_001), /over 10,000 characters/],
    ])('explains %s', async (_name, text, expectedText) => {
        await pasteText(text);

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });

    it('previews what Paste again finds', async () => {
        const { phone } = await pasteText('');
        phone.state.clipboardText = WORDLE_TEXT;

        await pressButton('Paste again');

        await expectText(POST_LABEL);
    });

    it('answers a Paste again that finds nothing new', async () => {
        await pasteText('');

        await pressButton('Paste again');

        await expectText('Still no score on the clipboard.');
    });

    it('offers Join for an invite', async () => {
        await pasteText(INVITE_TEXT, { getInvite: NO_ANSWER });

        await pressButton('Join with KQTM-4827');

        expect(getCurrentRoute()).toMatchObject({
            name: 'Join',
            params: { code: 'KQTM-4827' },
        });
    });
});
