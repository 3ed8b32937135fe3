import { test } from '../support/test';

test('Notification settings', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    await alex.createBoard();
    const phone = await openPhone({ account: alex });
    const pressSwitch = (name: string) =>
        phone.page.getByRole('switch', { name }).click();

    async function openSettingsWithPermission(permission: string) {
        await phone.page.evaluate(
            (value) =>
                localStorage.setItem('dev.notificationPermission', value),
            permission
        );
        await phone.launch();
        await phone.pressButton(/Settings/);
    }

    await openSettingsWithPermission('denied');
    await phone.getButton('Open Settings').scrollIntoViewIfNeeded();
    await phone.capture('notifications-denied');

    await openSettingsWithPermission('requestable');
    await phone.getButton('Allow notifications').scrollIntoViewIfNeeded();
    await phone.capture('notifications-not-asked');

    await pressSwitch('Daily reminder');
    await phone.page.getByLabel('Reminder time').scrollIntoViewIfNeeded();
    await phone.capture('notifications-reminder');

    await phone.page.route('**/me', (route) => route.abort());
    await pressSwitch('Notifications');
    await phone.expectText('Couldn’t turn notifications off');
    await phone.capture('notifications-save-failed');

    await phone.page.unroute('**/me');
    await pressSwitch('Notifications');
    await phone
        .getText('Couldn’t turn notifications off')
        .waitFor({ state: 'hidden' });
    await phone.capture('notifications-off');
});
