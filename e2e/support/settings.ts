import { expect } from '@playwright/test';

import type { Phone } from './phone';

export async function openSettings(phone: Phone) {
    await phone.pressButton('Settings');
    await expect(phone.getButton('Name')).toBeInViewport({ ratio: 1 });
}

export async function signOutThroughUi(phone: Phone) {
    await openSettings(phone);
    await phone.pressButton('Sign out');
    await phone.pressButton('Yes, sign out');
    await phone.expectText('Email me a code');
}
