import sharp from 'sharp';

import { createAuthenticator } from '@/tests/support/authenticator';
import type { TestUser } from '@/tests/support/testUser';

export async function addPasskey(user: TestUser) {
    const authenticator = createAuthenticator();
    const options = await user.api
        .post('/auth/passkey/registration-options')
        .expect(200);
    const { body } = await user.api
        .post('/auth/passkey/register')
        .send(authenticator.createRegistration(options.body))
        .expect(201);
    return { authenticator, passkeyId: body.id as string };
}

export function createImage(width = 300, height = 200) {
    return sharp({
        create: { width, height, channels: 3, background: 'teal' },
    });
}

export function uploadPhoto(user: TestUser, bytes: Buffer) {
    return user.api.put('/me/photo').type('image/jpeg').send(bytes);
}

export async function addPhoto(user: TestUser): Promise<string> {
    const jpeg = await createImage().jpeg().toBuffer();
    const { body } = await uploadPhoto(user, jpeg).expect(200);
    return body.photoUrl;
}
