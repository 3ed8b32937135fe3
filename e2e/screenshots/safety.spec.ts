import { openChat } from '../support/chat';
import { captureFallbacks, LEADERBOARD_URL } from '../support/fallbacks';
import { scrollToText } from '../support/scroll';
import { test } from '../support/test';

const LONG_NAME = 'Wilhelmina Montgomery-Wolfgang';

test('Block and unblock', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const sam = await createAccount('Sam');
    const wilhelmina = await createAccount(LONG_NAME);
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [
        sam,
        wilhelmina,
    ]);
    const phone = await openPhone({ account: alex });

    await phone.navigate('BlockedMembers');
    await phone.expectText('Nobody is blocked');
    await phone.capture('blocked-empty');

    await phone.navigate('MemberStats', { boardId, userId: wilhelmina.id });
    await phone.pressButton(`Block ${LONG_NAME}`);
    await phone.capture('block-confirmation');
    await phone.pressButton('Block');
    await phone.expectText('Blocked');
    await phone.capture('block-done');

    await alex.api.put(`/me/blocks/${sam.id}`);
    await phone.launch();
    await phone.navigate('BlockedMembers');
    await phone.expectText('Sam');
    await phone.capture('blocked-list');
});

test('Report', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const wilhelmina = await createAccount(LONG_NAME);
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [
        wilhelmina,
    ]);
    await wilhelmina.sendMessage(
        boardId,
        'Win every day with my answer list, only $5 a month. Ask me how!'
    );
    const phone = await openPhone({ account: alex });
    const details = phone.page.getByLabel('Details (optional)');

    await phone.navigate('Report', { boardId, userId: wilhelmina.id });
    await phone.pressButton('Send report');
    await phone.expectText('Choose what’s wrong first.');
    await phone.capture('report-member');
    await phone.pressButton('Close');

    await openChat(phone, boardId);
    await phone.longPressButton(/Win every day/);
    await phone.pressButton('Report');
    await phone.page.getByRole('radio', { name: 'Spam or scam' }).click();
    await phone.capture('report-message');

    await details.fill('Posts this every morning. '.repeat(20));
    await scrollToText(phone, 'Use 500 characters or fewer.');
    await phone.capture('report-too-long');

    await details.fill('Posts this every morning.');
    await phone.page.route('**/reports', (route) => route.abort());
    await phone.pressButton('Send report');
    await phone.expectText(/^Can’t reach Daymedal/);
    await phone.capture('report-failed');

    await phone.pressButton('Close');
    await phone.capture('report-discard');
    await phone.pressButton('Keep editing');

    await phone.page.unroute('**/reports');
    await phone.pressButton('Send report');
    await phone.expectText('Report sent');
    await phone.capture('report-sent');

    await phone.pressButton(`Block ${LONG_NAME}`);
    await phone.expectText(`${LONG_NAME} is blocked`);
    await phone.capture('report-sent-blocked');
});

test('Report without data', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const sam = await createAccount('Sam');
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [sam]);
    const phone = await openPhone({ account: alex });

    await captureFallbacks(phone, 'report', LEADERBOARD_URL, () =>
        phone.navigate('Report', { boardId, userId: sam.id })
    );
});
