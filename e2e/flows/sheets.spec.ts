import { expect, test } from '../support/test';

test.describe('the menu sheet of a leaderboard', () => {
    test('closes on a swipe down that starts on a row', async ({
        createAccount,
        openPhone,
    }) => {
        const account = await createAccount('Alex');
        await account.createBoard('Family');
        const phone = await openPhone({ account });
        await phone.longPressButton(/^Family/);
        const row = phone.getButton('Mark unread');
        await row.hover();
        const { x, y } = (await row.boundingBox())!;

        await phone.page.mouse.move(x + 300, y + 10);
        await phone.page.mouse.down();
        await phone.page.mouse.move(x + 300, y + 170, { steps: 16 });
        await phone.page.mouse.up();

        await expect(row).toBeHidden();
    });

    test('closes when a link opens another screen', async ({
        createAccount,
        openPhone,
    }) => {
        const account = await createAccount('Alex');
        await account.createBoard('Family');
        const phone = await openPhone({ account });
        await phone.longPressButton(/^Family/);
        await phone.expectText('Mark unread');

        await phone.openLink('daymedal://join/ABCD-1234');

        await phone.expectText('Code not found');
        await expect(phone.getText('Mark unread')).toBeHidden();
    });
});
