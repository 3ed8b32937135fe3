import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export function createClient(
    url: string,
    headers: Record<string, string> = {}
) {
    return supertest.agent(url).set(headers);
}

export function createEmail() {
    return `${randomUUID()}@example.com`;
}

function createSessionClient(url: string, token: string, timeZone: string) {
    return createClient(url, {
        Authorization: `Bearer ${token}`,
        'X-Time-Zone': timeZone,
    });
}

/** Signs in through the emailed code and completes Setup. */
export async function signUp(
    url: string,
    mailbox: { findSignInCode(email: string): string | undefined },
    { name = 'Tester', timeZone = 'UTC', email = createEmail() } = {}
) {
    const anonymous = createClient(url);
    await anonymous.post('/auth/code').send({ email }).expect(204);
    const { body } = await anonymous
        .post('/auth/verify')
        .send({ email, code: mailbox.findSignInCode(email) })
        .expect(200);
    const token: string = body.token;
    const api = createSessionClient(url, token, timeZone);
    await api.patch('/me').send({ name, iconId: 0 }).expect(200);
    return {
        id: body.user.id as string,
        name,
        email,
        token,
        timeZone,
        url,
        api,
    };
}

export type TestUser = Awaited<ReturnType<typeof signUp>>;

/** Returns the same session, directed at another server process. */
export function redirectUser(user: TestUser, url: string): TestUser {
    return {
        ...user,
        url,
        api: createSessionClient(url, user.token, user.timeZone),
    };
}
