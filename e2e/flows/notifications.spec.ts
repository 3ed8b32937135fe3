import type { Account } from '../support/account';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

async function listPushes(account: Account) {
    const params = { userId: account.id };
    const { pushes } = (await account.api.get('/dev/pushes', { params })).data;
    return pushes as { body: string; data: object }[];
}

/** One job sends a score to all its recipients, so the others' are sent too. */
async function waitForPush(account: Account, body: string) {
    await expect
        .poll(async () => (await listPushes(account)).map((push) => push.body))
        .toEqual([body]);
}

function waitForSave(phone: Phone, path: string) {
    return phone.page.waitForResponse(
        (response) =>
            response.request().method() === 'PATCH' &&
            response.url().endsWith(path)
    );
}

function listReminderTimes(phone: Phone) {
    return phone.page.evaluate(() =>
        JSON.parse(localStorage.getItem('dev.reminders') ?? '[]').map(
            (reminder: { date: string }) => reminder.date
        )
    );
}

test('acceptance check 10: a new score on a muted board sends no notification', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const sam = await createAccount('Sam');
    await alex.createBoard('Family', 'wordle', [maya, sam]);
    const phone = await openPhone({ account: maya });

    await phone.longPressButton(/^Family/);
    await Promise.all([
        waitForSave(phone, '/membership'),
        phone.pressButton('Mute'),
    ]);
    await alex.postWordle(3);

    await waitForPush(sam, 'Alex played Wordle: 3/6');
    await phone.expectText('Alex scored 3/6');
    expect(await listPushes(maya)).toEqual([]);
});

test('the master switch stops pushes', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const sam = await createAccount('Sam');
    await alex.createBoard('Family', 'wordle', [maya, sam]);
    const phone = await openPhone({ account: maya });

    await phone.pressButton(/Settings/);
    await Promise.all([
        waitForSave(phone, '/me'),
        phone.page.getByRole('switch', { name: 'Notifications' }).click(),
    ]);
    await alex.postWordle(3);

    await waitForPush(sam, 'Alex played Wordle: 3/6');
    await phone.expectText('Alex scored 3/6');
    expect(await listPushes(maya)).toEqual([]);
});

test('a tap on the server’s message push opens the chat', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    await alex.sendMessage(board.id, 'Good luck today');
    await waitForPush(maya, 'Alex: Good luck today');
    const phone = await openPhone({ account: maya });
    await phone.expectText('Alex: Good luck today');

    const [push] = await listPushes(maya);
    await phone.dispatchDevEvent('dev:notificationTap', push.data);

    await phone.expectText('Good luck today');
});

test('the reminder keeps its wall-clock time across daylight saving', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex', 'America/New_York');
    await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.page.clock.setSystemTime('2040-03-10T12:00:00Z');

    await phone.pressButton(/Settings/);
    await phone.page.getByRole('switch', { name: 'Daily reminder' }).click();
    await phone.page.getByLabel('Reminder time').fill('08:30');

    await expect
        .poll(async () => (await listReminderTimes(phone)).slice(0, 2))
        .toEqual(['2040-03-10T13:30:00.000Z', '2040-03-11T12:30:00.000Z']);
});
