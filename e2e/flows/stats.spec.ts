import { expect, test } from '../support/test';

test('a member’s card shows the figures of their scores on the board', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await alex.createBoard('Family', 'wordle', [maya]);
    // From today back: Maya wins twice, ties, loses and fails.
    for (const [daysAgo, guessCount] of (
        [2, 3, 4, 5, 'X'] as const
    ).entries()) {
        await maya.postWordle(guessCount, daysAgo);
        await alex.postWordle(4, daysAgo);
    }
    await maya.postWordle(3, 6);
    const phone = await openPhone({ account: alex });

    await phone.pressButton(/^Family/);
    await phone.pressButton(/All wins/);
    await phone.page.getByRole('tab', { name: 'All time' }).click();
    await expect(phone.getButton('2nd, You, 3 wins')).toBeVisible();
    await phone.pressButton('1st, Maya, 4 wins');

    for (const label of [
        'Days played: 6',
        'Wins: 4',
        'Best streak: 3',
        'Avg guesses: 3.4',
        'Medals: 4 gold, 1 silver, 0 bronze',
        'All square. Maya did better on 2 days, you on 2, with 1 tie.',
        'Scores: 2 of 6 on 1 day, 3 of 6 on 2 days, 4 of 6 on 1 day, 5 of 6 on 1 day, not solved on 1 day',
        'Played 6 of the last 30 days: 4 gold, 1 silver, 0 bronze',
    ]) {
        await expect(
            phone.page.getByLabel(label, { exact: true })
        ).toBeVisible();
    }
});
