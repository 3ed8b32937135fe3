import { describe, expect, it, vi } from 'vitest';

import { createLogger } from '@/logger';
import { createBoard } from '@/tests/support/boards';
import { sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const lines: string[] = [];
const server = setUpTestServer({
    logger: createLogger({ write: (line) => lines.push(line) }),
});

describe('the log', () => {
    it('describes a request by its route pattern', async () => {
        await server.anonymous.get('/invites/ZZZZ-0000');

        await expect
            .poll(() => lines.map((line) => JSON.parse(line)))
            .toContainEqual(
                expect.objectContaining({
                    method: 'GET',
                    route: '/invites/:code',
                    status: 404,
                    responseTime: expect.any(Number),
                })
            );
    });

    it('holds no token, code, address or message text', async () => {
        const user = await server.createUser();
        const board = await createBoard(user);
        await sendMessage(user, board.id, 'It was CRANE');
        await server.anonymous.get(`/join/${board.code}`).expect(200);
        await server.anonymous
            .get(`/unknown/${board.code}?email=${user.email}`)
            .expect(404);
        await user.api.patch('/me').type('json').send('{ CRANE').expect(400);
        vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(
            new Error(`550 <${user.email}> refused`)
        );
        await server.anonymous
            .post('/auth/code')
            .send({ email: user.email })
            .expect(503);

        await expect.poll(() => lines.join('')).toContain('"status":503');
        const signInCode = server.mailer.findSignInCode(user.email);
        expect(lines.join('')).not.toMatch(
            new RegExp(
                [
                    user.token,
                    user.email,
                    board.code,
                    `\\b${signInCode}\\b`,
                    'CRANE',
                    '127.0.0.1',
                ].join('|')
            )
        );
    });
});
