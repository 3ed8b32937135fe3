import axios from 'axios';

import { createEmail } from './account';
import type { Phone } from './phone';

/** Returns the code of the latest mail to `email` from the phone's server. */
export async function getSignInCode(phone: Phone, email: string) {
    const serverUrl = await phone.page.evaluate(() =>
        localStorage.getItem('dev.serverUrl')
    );
    const { data } = await axios.get(`${serverUrl}/dev/sign-in-code`, {
        params: { email },
    });
    return data.code as string;
}

export async function requestCodeThroughUi(phone: Phone, email: string) {
    await phone.page.getByLabel('Email address').fill(email);
    await phone.pressButton('Email me a code');
    await phone.expectText('Check your email');
}

/** Starts on Sign-in; ends on Setup for a new address, otherwise on Home. */
export async function signInThroughUi(phone: Phone, email: string) {
    await requestCodeThroughUi(phone, email);
    await phone.page
        .getByLabel('Sign-in code')
        .fill(await getSignInCode(phone, email));
}

export async function enterNameThroughUi(phone: Phone, name: string) {
    await phone.page.getByLabel('Your name').fill(name);
    await phone.pressButton('Continue');
    await phone.expectText('Pick your icon');
}

/** Starts on Sign-in and finishes Setup. Returns the email address. */
export async function signUpThroughUi(
    phone: Phone,
    name: string,
    email = createEmail(name)
) {
    await signInThroughUi(phone, email);
    await enterNameThroughUi(phone, name);
    await phone.page.getByRole('radio', { name: 'Owl', exact: true }).click();
    await phone.pressButton('Done');
    return email;
}
