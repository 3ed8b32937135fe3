import { getWeekStartDay } from '@daymedal/domain';

import { createWordleText } from '../support/account';
import { expect, test } from '../support/test';

test('acceptance check 6: two equal scores share gold and the third gets bronze', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const sam = await createAccount('Sam');
    await alex.createBoard('Family', 'wordle', [maya, sam]);
    await alex.postWordle(3);
    await maya.postWordle(3);
    await sam.postWordle(5);
    const phone = await openPhone({ account: alex });

    await phone.pressButton(/^Family/);

    await expect(phone.getButton(/^Gold: You, /)).toContainText('3/6');
    await expect(phone.getButton(/^Gold: Maya, /)).toContainText('3/6');
    await expect(phone.getButton(/^Bronze: Sam, /)).toContainText('5/6');
    await expect(phone.getButton(/^Silver/)).toHaveCount(0);
});

test('acceptance check 7: wins on Monday and Tuesday give 2 wins and a streak on Tuesday', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await alex.createBoard('Family', 'wordle', [maya]);
    const today = await alex.getToday();
    // The previous week is complete on any date.
    const monday = getWeekStartDay('wordle', today) - 7;
    const wednesday = monday + 2;
    for (const puzzleDay of [monday, monday + 1]) {
        await alex.postScore(createWordleText(puzzleDay, 2));
        await maya.postScore(createWordleText(puzzleDay, 4));
    }
    await maya.postScore(createWordleText(wednesday, 4));
    const phone = await openPhone({ account: maya });
    await phone.pressButton(/^Family/);

    for (let puzzleDay = today; puzzleDay > wednesday; puzzleDay -= 1) {
        await phone.expectText(`· No. ${puzzleDay.toLocaleString('en-US')}`);
        await phone.pressButton('Previous day');
    }
    await phone.expectText('Alex didn’t play');
    await expect(
        phone.getButton('1st of the week: Alex, 2 wins')
    ).toBeVisible();
    await expect(phone.page.getByText('🔥×2')).toHaveCount(0);
    await phone.pressButton('Previous day');

    await phone.expectText(/^(Tue, \w+ \d+|Dec \d+, \d{4}) · No\./);
    await expect(phone.getButton(/^Gold: Alex, /)).toContainText('🔥×2');
    await expect(
        phone.getButton('1st of the week: Alex, 2 wins')
    ).toBeVisible();
});

test('two phones see a score, a reaction, a rename and a removal live', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    const alexPhone = await openPhone({ account: alex });
    const mayaPhone = await openPhone({ account: maya });
    for (const phone of [alexPhone, mayaPhone]) {
        await phone.pressButton(/^Family/);
        await phone.expectText('No scores yet.');
    }

    await maya.postWordle(2);
    await expect(mayaPhone.getButton(/^Gold: You, /)).toBeVisible();
    await alexPhone.longPressButton(/^1st, Maya/);
    await alexPhone.pressButton('React with 🔥');
    await mayaPhone.pressButton(/^1st, You, .*🔥 1$/);
    await mayaPhone.expectText('🔥 Alex');

    await alexPhone.pressButton('Leaderboard settings');
    await alexPhone.page.getByLabel('Leaderboard name').fill('Cousins');
    await alexPhone.pressButton('Save name');
    await mayaPhone.expectText('Cousins');

    await alexPhone.pressButton('Remove Maya');
    await alexPhone.pressButton('Remove');
    await mayaPhone.expectText('You were removed from “Cousins”.');
    await mayaPhone.expectText('Create or join a leaderboard.');
    await alexPhone.expectText('1 of 50');
    await expect
        .poll(() => mayaPhone.page.evaluate(() => localStorage.queryCache))
        .not.toContain(board.id);
});

test('a removal that was missed offline closes the board on reconnecting', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    const phone = await openPhone({ account: maya });
    // Offline emulation leaves an open WebSocket connected.
    await phone.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await phone.launch();
    await phone.pressButton(/^Family/);
    await phone.expectText('No scores yet.');
    await phone.setOffline(true);
    await alex.api.delete(`/boards/${board.id}/members/${maya.id}`);

    await phone.page.clock.setSystemTime(Date.now() + 120_000);
    await phone.setOffline(false);

    await phone.expectText(/^You’re no longer a member of /);
    await phone.expectText('Create or join a leaderboard.');
});

test('opening one leaderboard clears a score on every board', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await alex.createBoard('Family', 'wordle', [maya]);
    await alex.createBoard('Cousins', 'wordle', [maya]);
    await maya.postWordle(2);
    const listUnreadFlags = async () =>
        (await alex.api.get('/boards')).data.boards.map(
            (board: { isUnread: boolean }) => board.isUnread
        );
    const phone = await openPhone({ account: alex });
    expect(await listUnreadFlags()).toEqual([true, true]);

    await phone.pressButton(/^Family/);

    await expect.poll(listUnreadFlags).toEqual([false, false]);
});
