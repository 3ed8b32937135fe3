import { test } from '../support/test';

test('render error', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Maya') });
    await phone.expectText('Create or join a leaderboard.');

    // Without its params the screen throws while rendering.
    await phone.navigate('Leaderboard');
    await phone.expectText('Something went wrong');
    await phone.capture('shell-render-error');

    await phone.pressButton('Try again');
    await phone.expectText('Create or join a leaderboard.');
});
