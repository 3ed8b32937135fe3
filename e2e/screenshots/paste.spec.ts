import { type Account, createWordleText } from '../support/account';
import type { Phone } from '../support/phone';
import { test } from '../support/test';

const OTHER_MODE_TEXT = 'Wordle in 1\nBonus January 6, 2027\n\n🟩🟩🟩🟩🟩 0:41';
const TIMEGUESSR_TEXT = `TimeGuessr #1319 — 30,147/50,000

1️⃣ 🏆6,878 · 📅 6y · 🌍 541.5km
2️⃣ 🏆5,965 · 📅 8y · 🌍 904.5km
3️⃣ 🏆4,568 · 📅 12y · 🌍 1639.3km
4️⃣ 🏆6,794 · 📅 7y · 🌍 571.0km
5️⃣ 🏆5,942 · 📅 9y · 🌍 914.9km`;
const MINI_TEXT =
    'I solved the 12/15/2026 New York Times Mini Crossword in 0:47!';

async function createConnectionsText(account: Account) {
    return `Connections\nPuzzle #${await account.getToday('connections')}\n🟩🟩🟩🟩\n🟨🟦🟨🟨\n🟨🟨🟨🟨\n🟦🟦🟦🟦\n🟪🟪🟪🟪`;
}

async function createKrillionText(account: Account) {
    return `Krillion #${await account.getToday('krillion')} 🦐\n305\n\n🐟🦑🫧🏮🐟🦑🐟`;
}

async function pasteText(phone: Phone, text: string) {
    await phone.setClipboard(text);
    await phone.pressButton('Paste a score');
}

async function captureState(phone: Phone, name: string, text: string | RegExp) {
    await phone.expectText(text);
    await phone.capture(name);
}

async function capturePaste(
    phone: Phone,
    name: string,
    text: string,
    expectedText: string | RegExp
) {
    await pasteText(phone, text);
    await captureState(phone, name, expectedText);
    await phone.pressButton('Close');
}

test('Paste with one result', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    await alex.createBoard('Book club', 'connections', [maya]);
    await alex.createBoard('Cousins', 'connections');
    await alex.createBoard('The Thursday night pub quiz team reunion');
    await alex.createBoard('Historians', 'timeguessr');
    const text = await createConnectionsText(alex);
    await maya.postScore(text.replace('🟨🟦🟨🟨\n', ''));
    const phone = await openPhone({ account: alex });

    await pasteText(phone, text);
    await captureState(phone, 'paste-preview', 'Post to 2 leaderboards');
    await phone.pressButton('Post to 2 leaderboards');
    await captureState(phone, 'paste-posted', '2nd of 2');
    await phone.pressButton('Done');
    await capturePaste(phone, 'paste-duplicate', text, 'Already posted today.');
    await capturePaste(
        phone,
        'paste-earlier-day',
        createWordleText(1234, 6),
        /marked Late/
    );
    await capturePaste(phone, 'paste-rounds', TIMEGUESSR_TEXT, '30,147');
    await capturePaste(phone, 'paste-time', MINI_TEXT, '0:47');
    await pasteText(phone, await createKrillionText(alex));
    await captureState(phone, 'paste-no-board', 'Save score');
    await phone.pressButton('Save score');
    await captureState(phone, 'paste-no-board-saved', 'Score saved');
});

test('Paste with several results', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    await alex.createBoard('Book club', 'connections');
    const phone = await openPhone({ account: alex });

    await pasteText(
        phone,
        [
            createWordleText(await alex.getToday(), 4),
            await createConnectionsText(alex),
            await createKrillionText(alex),
            OTHER_MODE_TEXT,
        ].join('\n\n')
    );
    await captureState(phone, 'paste-several', /Posts to Family/);
    await phone.pressButton('Post 3 scores');
    await captureState(phone, 'paste-several-posted', 'Score saved');
});

test('Paste without a result', async ({ createAccount, openPhone }) => {
    const phone = await openPhone({ account: await createAccount('Alex') });

    await capturePaste(phone, 'paste-unrecognized', 'milk', 'Works with');
    await capturePaste(phone, 'paste-other-mode', OTHER_MODE_TEXT, /bonus/);
    await capturePaste(phone, 'paste-too-long', 'a'.repeat(10_001), /10,000/);
    await capturePaste(
        phone,
        'paste-incomplete',
        'Connections\nPuzzle #1307',
        /missing rows/
    );
    await capturePaste(
        phone,
        'paste-future-day',
        createWordleText(9999, 3),
        /Too early/
    );
    await capturePaste(phone, 'paste-invite', 'KQTM-4827', 'That’s an invite');
    await phone.navigate('Paste', { playedGameId: 'wordle' });
    await captureState(phone, 'paste-offer', 'Finished Wordle?');
    await phone.dispatchDevEvent('dev:share', 'https://example.com');
    await captureState(phone, 'share-unreadable', /from that share/);
});

test('Unsent scores', async ({ createAccount, openPhone, serverUrl }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    await alex.createBoard('Historians', 'timeguessr');
    const phone = await openPhone({ account: alex });
    await phone.page.route(
        `${serverUrl}/scores`,
        (route) =>
            route.fulfill({
                status: 422,
                json: {
                    code: 'scoreIdInUse',
                    message: 'That score couldn’t be saved. Share it again.',
                },
            }),
        { times: 1 }
    );

    await pasteText(phone, createWordleText(await alex.getToday(), 3));
    await phone.pressButton('Post to 1 leaderboard');
    await captureState(phone, 'paste-failed', 'Couldn’t post this score');
    await phone.pressButton('Close');
    await phone.page.route(`${serverUrl}/scores`, (route) => route.abort());
    await pasteText(phone, TIMEGUESSR_TEXT);
    await phone.pressButton('Post to 1 leaderboard');
    await captureState(phone, 'paste-unreachable', /Trying again/);
    await phone.setOffline(true);
    await captureState(phone, 'paste-offline', /back online/);
    await phone.pressButton('Done');
    await captureState(phone, 'paste-pending-on-home', /back online/);
});

test('A score that the server fails on', async ({
    createAccount,
    openPhone,
    serverUrl,
}) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    const phone = await openPhone({ account: alex });
    await phone.page.route(`${serverUrl}/scores`, (route) =>
        route.fulfill({
            status: 500,
            json: { code: 'internalError', message: 'Something went wrong.' },
        })
    );

    await pasteText(phone, createWordleText(await alex.getToday(), 3));
    await phone.pressButton('Post to 1 leaderboard');
    await phone.pressButton('Done');
    await captureState(phone, 'paste-server-error-on-home', /take it yet/);
});

test('Shares', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard('Family');
    await alex.createBoard('Book club');
    const text = createWordleText(await alex.getToday(), 3);

    const phone = await openPhone({ account: alex });
    await phone.dispatchDevEvent('dev:share', text);
    await captureState(phone, 'share-posted', 'Wordle 3/6 posted');

    const signedOutPhone = await openPhone();
    await signedOutPhone.dispatchDevEvent('dev:share', text);
    await captureState(signedOutPhone, 'share-signed-out', 'Wordle 3/6');
});
