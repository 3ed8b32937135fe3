import { type GameId, getPuzzleDate } from '@daymedal/domain';

import { type Account, createWordleText } from '../support/account';
import { captureFallbacks } from '../support/fallbacks';
import { scrollToText } from '../support/scroll';
import { test } from '../support/test';

const LONG_NAME = 'Wilhelmina Montgomery-Wolfgang';
const LONG_BOARD_NAME = 'Third floor and mezzanine puzzle society';

/** Each digit is one day's guess count, from today back; a space is a missed day. */
async function postWordleHistory(account: Account, history: string) {
    const today = await account.getToday();
    for (const [daysAgo, result] of history.split('').entries()) {
        if (result !== ' ') {
            await account.postScore(
                createWordleText(
                    today - daysAgo,
                    result === 'X' ? 'X' : Number(result)
                )
            );
        }
    }
}

test('Stats and win tables with a month of scores', async ({
    createAccount,
    openPhone,
}) => {
    test.slow();
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const sam = await createAccount('Sam');
    const wilhelmina = await createAccount(LONG_NAME);
    const june = await createAccount('June');
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [
        maya,
        sam,
        wilhelmina,
        june,
    ]);
    await postWordleHistory(alex, '343 4534 4X3445 34 435443 4534');
    await postWordleHistory(maya, '2334 643 35X34 3425 4363 3443425');
    await postWordleHistory(sam, '45435454 44 5 354 45 444 5');
    await postWordleHistory(wilhelmina, '56 5355  4 5   43   5');
    const phone = await openPhone({ account: alex });

    await phone.navigate('WinTables', { boardId });
    await phone.expectText('Days won');
    await phone.capture('wins-week');
    await phone.page.getByRole('tab', { name: 'Month' }).click();
    await phone.capture('wins-month');
    await phone.page.getByRole('tab', { name: 'All time' }).click();
    await phone.capture('wins-all-time');

    await phone.pressButton(/, Maya, /);
    await phone.expectText('Against you');
    await phone.capture('stats-member');
    await scrollToText(phone, 'Last 30 days');
    await phone.capture('stats-calendar');

    await phone.navigate('MemberStats', { boardId, userId: alex.id });
    await phone.expectText('You');
    await phone.capture('stats-own');

    await phone.navigate('MemberStats', { boardId, userId: wilhelmina.id });
    await phone.expectText(/^You lead by/);
    await phone.capture('stats-long-name');

    await phone.navigate('MemberStats', { boardId, userId: june.id });
    await phone.expectText('No scores yet');
    await phone.capture('stats-no-scores');

    await june.api.delete(`/boards/${boardId}/members/${june.id}`);
    await phone.expectText('No longer a member');
    await phone.capture('stats-left');
});

test('Stats in mistakes, points and time', async ({
    createAccount,
    openPhone,
}) => {
    const createTexts = {
        connections: (day: number, index: number) =>
            `Connections\nPuzzle #${day}\n${'🟨🟩🟨🟨\n'.repeat(index % 3)}🟨🟨🟨🟨\n🟩🟩🟩🟩\n🟦🟦🟦🟦\n🟪🟪🟪🟪`,
        timeguessr: (day: number, index: number) =>
            `TimeGuessr #${day} ${28 + index * 2},450/50,000`,
        crossword(day: number, index: number) {
            const date = new Date(getPuzzleDate('crossword', day));
            return `I solved the ${date.toLocaleDateString('en-US', { timeZone: 'UTC' })} New York Times Mini Crossword in ${Math.floor(index / 4)}:${20 + index * 5}!`;
        },
    };
    const alex = await createAccount('Alex');
    const phone = await openPhone({ account: alex });

    for (const [gameId, createText] of Object.entries(createTexts)) {
        const board = await alex.createBoard('Family', gameId as GameId);
        const today = await alex.getToday(gameId as GameId);
        for (let index = 0; index < 7; index += 1) {
            await alex.postScore(createText(today - index, index));
        }
        await phone.navigate('MemberStats', {
            boardId: board.id,
            userId: alex.id,
        });
        await phone.expectText('Days with each result');
        await phone.capture(`stats-${gameId}`);
    }
});

test('Stats and win tables of a new board', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const others = [];
    for (const name of [LONG_NAME, 'Maya', 'Sam', 'Priya', 'Theo']) {
        others.push(await createAccount(name));
    }
    const { id: boardId } = await alex.createBoard(
        LONG_BOARD_NAME,
        'wordle',
        others
    );
    const phone = await openPhone({ account: alex });

    await phone.navigate('MemberStats', { boardId, userId: alex.id });
    await phone.expectText('No scores yet');
    await phone.capture('stats-own-no-scores');

    await phone.navigate('WinTables', { boardId });
    await phone.expectText('No wins yet');
    await phone.capture('wins-empty');

    await others[0].postWordle('X', 8);
    await others[1].postWordle(3, 8);
    await phone.expectText('See all time');
    await phone.capture('wins-empty-week');

    for (const member of others.slice(1)) {
        await member.postWordle(3);
    }
    await alex.postWordle(3);
    await phone.expectText('You, Maya and 3 others');
    await phone.capture('wins-tied');

    await phone.pressButton(`${LONG_NAME}, no wins`);
    await phone.expectText('Against you');
    await phone.capture('stats-unsolved');
});

test('Stats, win tables and blocked members without data', async ({
    createAccount,
    openPhone,
}) => {
    test.slow();
    const alex = await createAccount('Alex');
    const { id: boardId } = await alex.createBoard();
    const phone = await openPhone({ account: alex });

    await captureFallbacks(phone, 'stats', /\/stats$/, () =>
        phone.navigate('MemberStats', { boardId, userId: alex.id })
    );
    await captureFallbacks(phone, 'wins', /\/wins$/, () =>
        phone.navigate('WinTables', { boardId })
    );
    await captureFallbacks(phone, 'blocked', /\/me\/blocks$/, () =>
        phone.navigate('BlockedMembers')
    );
});
