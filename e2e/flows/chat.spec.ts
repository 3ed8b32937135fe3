import type { Account } from '../support/account';
import {
    getComposer,
    openChat,
    scrollChat,
    sendFromComposer,
    sendNumberedMessages,
    swipeChatLeft,
} from '../support/chat';
import { test as base, expect } from '../support/test';

const test = base.extend<{
    family: { alex: Account; maya: Account; boardId: string };
}>({
    async family({ createAccount }, provide) {
        const alex = await createAccount('Alex');
        const maya = await createAccount('Maya');
        const board = await alex.createBoard('Family', 'wordle', [maya]);
        await provide({ alex, maya, boardId: board.id });
    },
});

test('acceptance check 5: a message from someone who has played is hidden until Peek', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await alex.postWordle(3);
    const author = await openPhone({ account: alex });
    const viewer = await openPhone({ account: maya });
    await openChat(author, boardId);
    await openChat(viewer, boardId);

    await sendFromComposer(author, 'It was CRANE');

    await viewer.expectText('Hidden until you play');
    expect(await viewer.page.content()).not.toContain('CRANE');
    await viewer.pressButton('Peek');
    await viewer.expectText('It was CRANE');
    await expect(viewer.getText('No spoilers')).toBeHidden();
});

test('acceptance check 9: others see an edited message marked "edited"', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    const author = await openPhone({ account: alex });
    const viewer = await openPhone({ account: maya });
    await openChat(author, boardId);
    await openChat(viewer, boardId);
    await sendFromComposer(author, 'Good mourning');
    await viewer.expectText('Good mourning');

    await author.longPressButton(/^You: Good mourning/);
    await author.pressButton('Edit');
    await author.expectText('Editing message');
    await getComposer(author).fill('Good morning');
    await author.pressButton('Save');

    await viewer.expectText('Good morning');
    await viewer.expectText('edited');
    await expect(viewer.getText('Good mourning')).toBeHidden();
});

test('posting a score fades in the day’s messages', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await maya.postWordle(3);
    await maya.sendMessage(boardId, 'It was CRANE');
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await phone.expectText('Hidden until you play');
    await phone.page.evaluate(() =>
        document.addEventListener('animationstart', ({ target }) =>
            (target as Element).setAttribute('data-animated', '')
        )
    );

    await alex.postWordle(4);

    await expect(
        phone.page.locator('[data-animated]', { hasText: 'It was CRANE' })
    ).toBeVisible();
});

test('a message on screen is hidden once its author posts a score', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await maya.sendMessage(boardId, 'It is CRANE');
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await phone.expectText('It is CRANE');

    await maya.postWordle(3);

    await phone.expectText('Hidden until you play');
});

test('a deleted message disappears from the other phone', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await alex.sendMessage(boardId, 'Wrong chat');
    const author = await openPhone({ account: alex });
    const viewer = await openPhone({ account: maya });
    await openChat(author, boardId);
    await openChat(viewer, boardId);
    await viewer.expectText('Wrong chat');

    await author.longPressButton(/^You: Wrong chat/);
    await author.pressButton('Delete');
    await author.pressButton('Delete message');

    await viewer.expectText('No messages yet');
});

test('a mention picked in the middle of the text reaches the server with its range', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await getComposer(phone).fill('your turn');
    await getComposer(phone).press('Home');
    await phone.page.keyboard.type(' 🎉 @ma');

    await phone.pressButton(/^Mention Maya/);
    await phone.page.keyboard.type('it’s ');
    await phone.pressButton('Send');

    await expect
        .poll(async () => {
            const page = await maya.api.get(`/boards/${boardId}/messages`);
            return page.data.messages;
        })
        .toMatchObject([
            {
                text: '🎉 @Maya it’s your turn',
                mentions: [{ userId: maya.id, start: 3, length: 5 }],
            },
        ]);
});

test('swiping left shows the times until it is released', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await maya.sendMessage(boardId, 'Hello');
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await phone.expectText('Hello');
    const time = phone.page
        .getByTestId('message-list')
        .getByText(/^\d+:\d\d\s[AP]M$/);

    await swipeChatLeft(phone);
    await expect(time).toBeInViewport({ ratio: 1 });
    await phone.page.mouse.up();

    await expect(time).not.toBeInViewport();
});

test('a long history pages back to its start and keeps its position', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await sendNumberedMessages([alex, maya], boardId, 130);
    const phone = await openPhone({ account: alex });
    let releaseOlderPages = () => {};
    const released = new Promise<void>((resolve) => {
        releaseOlderPages = resolve;
    });
    await phone.page.route(/cursor=/, async (route) => {
        await released;
        await route.continue();
    });
    await openChat(phone, boardId);
    await expect(phone.getText('Message 130')).toBeInViewport();
    await expect(async () => {
        await scrollChat(phone, -600);
        await expect(
            phone.page.getByLabel('Loading earlier messages')
        ).toBeInViewport({ ratio: 0.9, timeout: 1000 });
    }).toPass();
    const anchor = phone.getText('Message 105');
    await anchor.hover();
    const { y } = (await anchor.boundingBox())!;

    releaseOlderPages();

    await phone.expectText('Message 100');
    await expect
        .poll(async () => Math.abs((await anchor.boundingBox())!.y - y))
        .toBeLessThan(2);
    await expect(async () => {
        await scrollChat(phone, -1500);
        await expect(phone.getText('Message 1')).toBeInViewport({
            timeout: 1000,
        });
    }).toPass();
});

test('new messages are followed at the bottom and counted further up', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await sendNumberedMessages([alex, maya], boardId, 29);
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await expect(phone.getText('Message 29')).toBeInViewport();
    await maya.sendMessage(boardId, 'Followed');
    await expect(phone.getText('Followed')).toBeInViewport();

    await scrollChat(phone, -600);
    await expect(phone.getButton('Go to the latest message')).toBeVisible();
    await maya.sendMessage(boardId, 'Counted');
    await phone.pressButton('1 new message');

    await expect(phone.getText('Counted')).toBeInViewport();
    await expect(phone.getButton('1 new message')).toBeHidden();
});

test('a chat opens at its end and loads no older page', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await sendNumberedMessages([alex, maya], boardId, 40);
    const phone = await openPhone({ account: alex });
    await phone.page.setViewportSize({ width: 320, height: 640 });
    const urls: string[] = [];
    phone.page.on('request', (request) => urls.push(request.url()));

    await openChat(phone, boardId);

    await phone.getText('Message 40').hover();
    expect(urls.filter((url) => url.includes('cursor='))).toEqual([]);
});

test('missing more than a page offline keeps the scroll position', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await sendNumberedMessages([alex], boardId, 29);
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await expect(phone.getText('Message 29')).toBeInViewport();
    await scrollChat(phone, -3000);
    await expect(phone.getText('Message 1')).toBeInViewport();
    await phone.setOffline(true);
    await sendNumberedMessages([maya], boardId, 45);

    await phone.setOffline(false);

    await phone.expectText('45 new messages');
    await expect(phone.getButton(/^You: Message 1,/)).toBeInViewport();
});

test('sending while scrolled back shows the sent message', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    await sendNumberedMessages([alex, maya], boardId, 29);
    const phone = await openPhone({ account: alex });
    await openChat(phone, boardId);
    await expect(phone.getText('Message 29')).toBeInViewport();
    await scrollChat(phone, -600);
    await expect(phone.getButton('Go to the latest message')).toBeVisible();

    await sendFromComposer(phone, 'Hello');

    await expect(phone.getButton(/^You: Hello/)).toBeInViewport();
});

test('messages written offline arrive once and in order, and the chat catches up', async ({
    family: { alex, maya, boardId },
    openPhone,
}) => {
    const author = await openPhone({ account: alex });
    const viewer = await openPhone({ account: maya });
    await openChat(author, boardId);
    await openChat(viewer, boardId);
    await author.expectText('No messages yet');
    await author.setOffline(true);
    await sendFromComposer(author, 'Line one');
    await sendFromComposer(author, 'Line two');
    await author.expectText('Sends when you’re back online');
    await maya.sendMessage(boardId, 'Line zero');

    await author.setOffline(false);

    for (const phone of [author, viewer]) {
        await expect(
            phone.page.getByTestId('message-list').getByText(/^Line /)
        ).toHaveText(['Line zero', 'Line one', 'Line two']);
    }
});
