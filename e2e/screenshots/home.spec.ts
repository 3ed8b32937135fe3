import { test } from '../support/test';

test('Home with boards', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const sam = await createAccount('Sam');
    const commuters = await alex.createBoard('Commuters', 'crossword');
    await alex.sendMessage(commuters.id, 'under a minute!');
    const thirdFloor = await alex.createBoard(
        'Third floor and mezzanine map society',
        'maptap',
        [sam]
    );
    await alex.api.patch(`/boards/${thirdFloor.id}/membership`, {
        muted: true,
    });
    const divers = await alex.createBoard('Deep divers', 'krillion', [
        maya,
        sam,
    ]);
    await sam.postScore(
        `Krillion #${await sam.getToday('krillion')} 🦐\n305\n\n🐟🦑🫧🏮🐟🦑🐟`
    );
    await sam.sendMessage(divers.id, 'The fourth one was a gift');
    await alex.createBoard('Family', 'wordle', [maya, sam]);
    await sam.postWordle(4);
    await maya.postWordle(2);

    const phone = await openPhone({ account: alex });
    await phone.expectText('Maya scored 2/6');
    await phone.capture('home');

    await phone.setOffline(true);
    await phone.expectText('Offline – showing saved data.');
    await phone.capture('home-offline');
    await phone.setOffline(false);

    await phone.longPressButton(/^Family/);
    await phone.expectText('Mark unread');
    await phone.capture('home-menu');

    await phone.pressButton('Leave');
    await phone.expectText('Leave “Family”?');
    await phone.capture('home-leave');
});

test('Home without boards', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });
    await phone.expectText('Create or join a leaderboard.');
    await phone.capture('home-empty');

    await phone.page.route('**/boards', () => {});
    await phone.page.addInitScript(() => localStorage.removeItem('queryCache'));
    await phone.launch();
    await phone.capture('home-loading');

    await phone.page.route('**/boards', (route) => route.abort());
    await phone.launch();
    await phone.expectText('That didn’t load');
    await phone.capture('home-error');
});
