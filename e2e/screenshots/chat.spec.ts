import type { Message } from '@daymedal/domain';
import { randomUUID } from 'node:crypto';

import {
    getComposer,
    openChat,
    scrollChat,
    sendFromComposer,
    sendNumberedMessages,
    swipeChatLeft,
} from '../support/chat';
import { expect, test } from '../support/test';

const MILLISECONDS_PER_DAY = 86_400_000;
const MESSAGES_URL = /\/messages(\?|$)/;

test('Chat before playing', async ({ createAccount, openPhone }) => {
    const [alex, priya, june, theo, sam] = await Promise.all(
        ['Alex', 'Priya', 'June', 'Theo', 'Sam'].map((name) =>
            createAccount(name)
        )
    );
    const board = await alex.createBoard('Family', 'wordle', [
        priya,
        june,
        theo,
        sam,
    ]);
    await theo.postWordle(3);
    await sam.postWordle(4);
    await theo.sendMessage(board.id, 'That double letter');
    await sam.sendMessage(board.id, 'Tell me about it');
    await priya.sendMessage(board.id, 'Never getting it in two again');
    const lastOfYesterday = await alex.sendMessage(
        board.id,
        'Tomorrow is my day'
    );
    await june.sendMessage(board.id, 'Playing at lunch, be nice');
    await theo.sendMessage(board.id, 'Rhymes with train');
    await sam.sendMessage(board.id, 'Shh!');
    const phone = await openPhone({ account: alex });
    // The server cannot backdate a message, so the response is altered.
    await phone.page.route(MESSAGES_URL, async (route) => {
        const response = await route.fetch();
        const json = await response.json();
        for (const message of json.messages as Message[]) {
            if (message.sequence <= lastOfYesterday.sequence) {
                message.puzzleDay -= 1;
                message.createdAt = new Date(
                    Date.parse(message.createdAt) - MILLISECONDS_PER_DAY
                ).toISOString();
            }
        }
        await route.fulfill({ response, json });
    });
    await openChat(phone, board.id);

    await phone.expectText('No spoilers');
    await phone.capture('chat-hidden');
    await phone.pressButton(/^2 hidden messages/);
    await phone.expectText('Keep hidden');
    await phone.capture('chat-hidden-day-sheet');
});

test('Chat after playing', async ({ createAccount, openPhone }) => {
    const [alex, maya, sam, priya, longName] = await Promise.all(
        ['Alex', 'Maya', 'Sam', 'Priya', 'Penélope Wolfeschlegelstein 🎉'].map(
            (name) => createAccount(name)
        )
    );
    const board = await alex.createBoard('Family', 'wordle', [
        maya,
        sam,
        priya,
        longName,
    ]);
    await longName.sendMessage(board.id, 'Morning, all');
    await longName.sendMessage(board.id, '🎉🎉');
    await sam.emit('message:send', {
        id: randomUUID(),
        boardId: board.id,
        text: 'Two guesses?! @Maya explain yourself',
        mentions: [{ userId: maya.id, start: 14, length: 5 }],
    });
    const { id } = await maya.sendMessage(board.id, 'I read');
    await maya.emit('message:edit', {
        id,
        text: 'I read example.com/openers',
        mentions: [],
    });
    for (const account of [sam, priya, longName]) {
        await account.emit('reaction:add', {
            boardId: board.id,
            targetType: 'message',
            targetId: id,
            emoji: '😂',
        });
    }
    await alex.sendMessage(board.id, 'Three days running, too');
    const phone = await openPhone({ account: alex });
    await openChat(phone, board.id);

    await phone.expectText('edited');
    await phone.capture('chat');
    await swipeChatLeft(phone);
    await phone.capture('chat-times');
    await phone.page.mouse.up();
    await getComposer(phone).fill('Your turn @P');
    await phone.capture('chat-mention-picker');
    await getComposer(phone).fill('So many words. '.repeat(135));
    await phone.capture('chat-too-long');
    await getComposer(phone).fill('');
    await phone.longPressButton(/^You: Three days/);
    await phone.capture('chat-menu');
    await phone.pressButton('Edit');
    await phone.expectText('Editing message');
    await phone.capture('chat-editing');
    await phone.pressButton('Cancel editing');
    await phone.longPressButton(/^You: Three days/);
    await phone.pressButton('Delete');
    await phone.expectText('Delete this message?');
    await phone.capture('chat-delete');
    await phone.pressButton('Cancel');

    // The server refuses a NUL character.
    await sendFromComposer(phone, 'See you tomorrow\0');
    await expect(phone.getButton('Discard')).toBeVisible();
    await phone.capture('chat-refused');
    await phone.pressButton('Discard');
    await phone.setOffline(true);
    await sendFromComposer(phone, 'On the train, back soon');
    await phone.expectText('Sends when you’re back online');
    await phone.capture('chat-offline');
});

test('Chat on a slow connection', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    await maya.sendMessage(board.id, 'How did it go?');
    const phone = await openPhone({ account: alex });
    await phone.page.routeWebSocket(/socket\.io/, () => {});
    await phone.launch();
    await openChat(phone, board.id);

    await sendFromComposer(phone, 'Got it in four');
    await phone.expectText('Sending…');
    await phone.capture('chat-sending');
});

test('Chat without messages', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const board = await alex.createBoard();
    const phone = await openPhone({ account: alex });
    await phone.page.route(MESSAGES_URL, () => {});
    await openChat(phone, board.id);
    await phone.capture('chat-loading');

    await phone.page.route(MESSAGES_URL, (route) => route.abort());
    await phone.launch();
    await openChat(phone, board.id);
    await phone.expectText('That didn’t load');
    await phone.capture('chat-error');

    await phone.setOffline(true);
    await phone.pressButton('Retry');
    await phone.expectText('You’re offline');
    await phone.capture('chat-offline-unloaded');

    await phone.page.unrouteAll();
    await phone.setOffline(false);
    await phone.expectText('No messages yet');
    await phone.capture('chat-empty');
});

test('Chat scrolled back', async ({ createAccount, openPhone }) => {
    const alex = await createAccount('Alex');
    const maya = await createAccount('Maya');
    const board = await alex.createBoard('Family', 'wordle', [maya]);
    await sendNumberedMessages([alex, maya], board.id, 35);
    const phone = await openPhone({ account: alex });
    await phone.page.route(/cursor=/, (route) => route.abort());
    await openChat(phone, board.id);
    await phone.expectText('Message 35');

    await scrollChat(phone, -3000);
    await phone.expectText('Earlier messages didn’t load.');
    await phone.capture('chat-earlier-error');
    await maya.sendMessage(board.id, 'Anyone there?');
    await phone.expectText('1 new message');
    await phone.expectText('Earlier messages didn’t load.');
    await phone.capture('chat-new-messages');
});
