import { getPuzzleDate, REACTION_EMOJIS } from '@daymedal/domain';
import dayjs from 'dayjs';
import { EventEmitter, once } from 'node:events';

import { type Account, createWordleText } from '../support/account';
import { captureFallbacks, LEADERBOARD_URL } from '../support/fallbacks';
import type { Phone } from '../support/phone';
import { scrollToText } from '../support/scroll';
import { test } from '../support/test';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

async function createAccounts(
    createAccount: (name: string) => Promise<Account>,
    names: string[]
) {
    const accounts = [];
    for (const name of names) {
        accounts.push(await createAccount(name));
    }
    return accounts;
}

async function dismissSheet(phone: Phone) {
    await phone.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
    await phone.getButton('Dismiss').waitFor({ state: 'hidden' });
}

test('Leaderboard, its sheets and its settings', async ({
    createAccount,
    openPhone,
}) => {
    test.slow();
    const [alex, maya, sam, priya, theo, june] = await createAccounts(
        createAccount,
        ['Alex', 'Maya', 'Sam', 'Priya', 'Theo', 'June']
    );
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [
        maya,
        sam,
        priya,
        theo,
        june,
    ]);
    for (const [index, winner] of [
        maya,
        maya,
        alex,
        theo,
        maya,
        alex,
    ].entries()) {
        await winner.postWordle(3, index + 1);
    }
    await sam.postWordle(3, 2);
    await priya.postWordle('X', 2);
    const score = await maya.postWordle(2);
    await alex.postWordle(3);
    await sam.postWordle(4);
    await priya.postWordle(5);
    for (const account of [alex, sam]) {
        await account.api.post('/reactions', {
            boardId,
            targetType: 'score',
            targetId: score.id,
            emoji: '🔥',
        });
        await maya.sendMessage(boardId, 'Three days running');
    }
    const phone = await openPhone({ account: alex });
    await phone.navigate('Leaderboard', { boardId });
    await phone.expectText('4 of 6 played');
    await phone.capture('leaderboard');

    await phone.pressButton(/^1st, Maya/);
    await phone.capture('leaderboard-score-sheet');
    await dismissSheet(phone);
    await phone.longPressButton(/^3rd, Sam/);
    await phone.capture('leaderboard-reaction-sheet');
    await dismissSheet(phone);
    await scrollToText(phone, 'All wins');
    await phone.capture('leaderboard-week');

    await phone.pressButton('Previous day');
    await phone.pressButton('Previous day');
    await phone.expectText('3 of 6 played');
    await phone.capture('leaderboard-past-day');

    await phone.pressButton('Leaderboard settings');
    await phone.capture('board-settings');
    await phone.pressButton('Remove Sam');
    await phone.capture('board-settings-remove');
    await dismissSheet(phone);
    await phone.pressButton('Leave leaderboard');
    await phone.capture('board-settings-leave');
    await dismissSheet(phone);
    await phone.page.getByLabel('Leaderboard name').fill(' ');
    await phone.pressButton('Save name');
    await phone.capture('board-settings-name-error');
    await phone.page.evaluate('navigationRef.goBack()');
    await phone.expectText('Discard the new name?');
    await phone.capture('board-settings-discard');
});

test('Leaderboard through a day', async ({ createAccount, openPhone }) => {
    const [alex, maya, sam] = await createAccounts(createAccount, [
        'Alex',
        'Maya',
        'Sam',
    ]);
    const { id: boardId, code } = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.navigate('Leaderboard', { boardId });
    await phone.expectText('It’s just you so far');
    await phone.capture('leaderboard-one-member');

    await maya.api.post('/boards/join', { code });
    await sam.api.post('/boards/join', { code });
    await maya.postWordle(3, 1);
    await maya.postWordle(3, 2);
    await sam.postWordle('X');
    await phone.expectText('Nobody has solved it yet.');
    await phone.capture('leaderboard-unsolved');

    await maya.postWordle(4);
    await phone.expectText('2 of 3 played');
    await phone.capture('leaderboard-one-medal');
});

test('Leaderboard loading, failed, offline and with a queued score', async ({
    createAccount,
    openPhone,
}) => {
    const [alex, maya] = await createAccounts(createAccount, ['Alex', 'Maya']);
    const { id: boardId } = await maya.createBoard('Family', 'wordle', [alex]);
    await maya.postWordle(4, 1);
    await maya.postWordle(4);
    const phone = await openPhone({ account: alex });
    await phone.expectText('Family');
    const requests = new EventEmitter();
    const failureSignal = once(requests, 'fail');
    await phone.page.route(LEADERBOARD_URL, async (route) => {
        await failureSignal;
        await route.abort();
    });
    await phone.navigate('Leaderboard', { boardId });
    await phone.capture('leaderboard-loading');
    requests.emit('fail');
    await phone.expectText('That didn’t load');
    await phone.capture('leaderboard-error');

    await phone.page.unroute(LEADERBOARD_URL);
    await phone.pressButton('Retry');
    await phone.expectText('1 of 2 played');
    await phone.setOffline(true);
    await phone.pressButton('Previous day');
    await phone.expectText('You’re offline');
    await phone.capture('leaderboard-offline-day');

    await phone.pressButton('Back to today');
    await phone.setClipboard(createWordleText(await alex.getToday(), 3));
    await phone.pressButton('Paste');
    await phone.pressButton(/^Post/);
    await phone.page.waitForFunction(
        'localStorage.pendingPosts.includes("wordle")'
    );
    await phone.navigate('Leaderboard', { boardId });
    await phone.expectText('2 of 2 played');
    await phone.capture('leaderboard-queued');

    await phone.pressButton('Leaderboard settings');
    await phone.capture('board-settings-member');
});

test('Leaderboard settings without data', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const { id: boardId } = await alex.createBoard();
    const phone = await openPhone({ account: alex });

    await captureFallbacks(phone, 'board-settings', LEADERBOARD_URL, () =>
        phone.navigate('BoardSettings', { boardId })
    );
});

test('Leaderboard of 50 members with 12 golds', async ({
    createAccount,
    openPhone,
}) => {
    const [alex, ...others] = await createAccounts(createAccount, [
        'Alex',
        LONG_NAME,
        ...Array.from({ length: 48 }, (_, index) => `Player ${index + 1}`),
    ]);
    const { id: boardId } = await alex.createBoard(
        'The third floor and everybody’s cousins',
        'wordle',
        others
    );
    for (const [index, account] of [alex, ...others].slice(0, 40).entries()) {
        await account.postWordle(index < 12 ? 3 : 4 + (index % 3));
        if (index < 4) {
            await account.postWordle(2, 1);
        }
    }
    const phone = await openPhone({ account: alex });
    await phone.navigate('Leaderboard', { boardId });
    await phone.expectText('40 of 50 played');
    await phone.capture('leaderboard-12-golds');
    await phone.pressButton(/^Gold: /);
    await phone.capture('leaderboard-tie-sheet');
    await dismissSheet(phone);
    await scrollToText(phone, 'All wins');
    await phone.capture('leaderboard-12-golds-week');
    await phone.pressButton('Leaderboard settings');
    await phone.capture('board-settings-50-members');
});

test('Leaderboards of a points game and a timed game', async ({
    createAccount,
    openPhone,
}) => {
    const accounts = await createAccounts(createAccount, [
        'Alex',
        LONG_NAME,
        'Sam',
        'Priya',
        'Theo',
    ]);
    const [alex, ...others] = accounts;
    const pointsBoard = await alex.createBoard('Third floor', 'maptap', others);
    const timedBoard = await alex.createBoard('Commuters', 'crossword', others);
    const mapDate = dayjs(
        getPuzzleDate('maptap', await alex.getToday('maptap'))
    );
    const miniDate = dayjs(
        getPuzzleDate('crossword', await alex.getToday('crossword'))
    );
    for (const [index, account] of accounts.entries()) {
        const points = [71, 100, 40, 40, 40][index];
        const score = await account.postScore(
            `www.maptap.gg ${mapDate.format('MMMM D')}\n97🔥 0😱 100🎯 ${points}🤗 84👏\nFinal score: ${549 + 3 * points}`
        );
        for (const [emojiIndex, reactor] of accounts
            .slice(index + 2)
            .entries()) {
            await reactor.api.post('/reactions', {
                boardId: pointsBoard.id,
                targetType: 'score',
                targetId: score.id,
                emoji: REACTION_EMOJIS[emojiIndex],
            });
        }
        await account.postScore(
            `I solved the ${miniDate.format('M/D/YYYY')} New York Times Mini Crossword in ${['0:47', '0:47', '1:12', '3:05', '1:04:07'][index]}!`
        );
    }
    const phone = await openPhone({ account: alex });
    await phone.navigate('Leaderboard', { boardId: pointsBoard.id });
    await phone.expectText('MapTap · 5 members');
    await phone.capture('leaderboard-points');
    await phone.pressButton(/^1st, Max/);
    await phone.capture('leaderboard-points-sheet');
    await dismissSheet(phone);

    await phone.navigate('Leaderboard', { boardId: timedBoard.id });
    await phone.expectText('1:04:07');
    await phone.capture('leaderboard-timed');
});
