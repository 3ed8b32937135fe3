import { expect } from '@playwright/test';

import type { Account } from './account';
import type { Phone } from './phone';

export function getComposer(phone: Phone) {
    return phone.page.getByRole('textbox', { name: 'Message' });
}

export async function openChat(phone: Phone, boardId: string) {
    await phone.navigate('Chat', { boardId });
    await expect(getComposer(phone)).toBeVisible();
}

export async function sendFromComposer(phone: Phone, text: string) {
    await getComposer(phone).fill(text);
    await phone.pressButton('Send');
    await expect(getComposer(phone)).toHaveValue('');
}

/** Sends "Message 1" to "Message <messageCount>". */
export async function sendNumberedMessages(
    authors: Account[],
    boardId: string,
    messageCount: number
) {
    for (let number = 1; number <= messageCount; number += 1) {
        const author = authors[Math.floor(number / 3) % authors.length];
        await author.sendMessage(boardId, `Message ${number}`);
    }
}

export async function scrollChat(phone: Phone, distance: number) {
    await phone.page.mouse.move(160, 300);
    await phone.page.mouse.wheel(0, distance);
}

/** Holds a swipe to the left; `page.mouse.up()` releases it. */
export async function swipeChatLeft({ page }: Phone) {
    await page.mouse.move(300, 200);
    await page.mouse.down();
    await page.mouse.move(150, 200, { steps: 10 });
}
