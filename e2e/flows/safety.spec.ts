import { openChat } from '../support/chat';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

function goBack({ page }: Phone) {
    return page.evaluate('navigationRef.goBack()');
}

test('a block hides a member’s messages and keeps their rank, until Unblock in Settings', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [maya]);
    await maya.postWordle(2);
    await alex.postWordle(4);
    await alex.sendMessage(boardId, 'Good morning');
    await maya.sendMessage(boardId, 'Too easy');
    const phone = await openPhone({ account: alex });
    await phone.expectText('Maya: Too easy');
    await phone.pressButton(/^Family/);
    await openChat(phone, boardId);
    await phone.expectText('Too easy');
    await goBack(phone);

    await phone.pressButton(/^Gold: Maya/);
    await phone.pressButton(/Block Maya/);
    await phone.pressButton('Block');
    await phone.expectText('Blocked');
    await goBack(phone);

    await expect(phone.getButton(/^1st, Maya/)).toBeVisible();
    await expect(phone.getButton(/^2nd, You/)).toBeVisible();
    await openChat(phone, boardId);
    await phone.expectText('Good morning');
    await expect(phone.getText('Too easy')).toBeHidden();
    await goBack(phone);
    await goBack(phone);
    await phone.expectText('You: Good morning');

    await phone.pressButton('Settings');
    await phone.pressButton(/Blocked members/);
    await phone.pressButton('Unblock Maya');
    await phone.expectText('Nobody is blocked');

    await openChat(phone, boardId);
    await phone.expectText('Too easy');
});

test('a reported message leaves the open chat when its author is blocked', async ({
    createAccount,
    openPhone,
}) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const { id: boardId } = await alex.createBoard('Family', 'wordle', [maya]);
    await alex.sendMessage(boardId, 'Good morning');
    await maya.sendMessage(boardId, 'Buy my answers');
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);

    await phone.longPressButton(/^Maya: Buy my answers/);
    await phone.pressButton('Report');
    await phone.expectText('“Buy my answers”');
    await phone.page.getByRole('radio', { name: 'Spam or scam' }).click();
    await phone.pressButton('Send report');
    await phone.pressButton('Block Maya');
    await phone.expectText('Maya is blocked');
    await phone.pressButton('Done');

    await phone.expectText('Good morning');
    await expect(phone.getText('Buy my answers')).toBeHidden();
});
