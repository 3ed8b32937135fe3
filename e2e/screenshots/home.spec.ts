import { test } from '../support/test';

test('Home with boards', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await alex.createBoard('Family', 'wordle', [maya]);
    await maya.postWordle(2);

    const phone = await openPhone({ account: alex });

    await phone.expectText('Maya scored 2/6');
    await phone.capture('home');
});
