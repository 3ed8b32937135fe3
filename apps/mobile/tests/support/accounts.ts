import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeRequest } from '@/tests/support/fakeServer';
import { createUser } from '@/tests/support/fixtures';
import { advanceTime, pressButton } from '@/tests/support/renderApp';

export const UNREACHABLE_MESSAGE = /^Can’t reach Daymedal/;

export const PASSKEY = {
    id: 'passkey-1',
    createdAt: '2027-01-02T12:00:00Z',
    lastUsedAt: null,
};

export function createUpdateMeAnswer(user = createUser()) {
    let savedUser = user;
    return ({ body }: FakeRequest) => (savedUser = { ...savedUser, ...body });
}

export async function fillField(label: string, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTime(0);
}

export async function requestCode(email = 'alex@example.com') {
    await fillField('Email address', email);
    await pressButton('Email me a code');
}

export async function signInWithCode(email?: string) {
    await requestCode(email);
    await fillField('Sign-in code', '123456');
}

export async function openSettings() {
    await pressButton('Settings');
    await advanceTime(1000);
}
