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

describe('a logged error', () => {
    function logError(error: unknown) {
        server.context.logger.error({ err: error }, 'Failed');
        return lines[lines.length - 1];
    }

    function runFailingQuery(sql: string, values?: unknown[]) {
        return server.context.database
            .query(sql, values)
            .catch((error: unknown) => error);
    }

    it('has the reqId of its request', async () => {
        vi.spyOn(server.context.database, 'query').mockRejectedValueOnce(
            new TypeError('CRANE')
        );

        await server.anonymous.get('/health').expect(500);

        await expect.poll(() => lines.join('')).toContain('"status":500');
        const entries = lines.map((line) => JSON.parse(line));
        const { reqId } = entries.find((entry) => entry.status === 500);
        expect(entries).toContainEqual(
            expect.objectContaining({
                reqId,
                err: {
                    type: 'TypeError',
                    frames: expect.arrayContaining([
                        expect.stringContaining('logs.test.ts'),
                    ]),
                },
            })
        );
    });

    it('names a violated constraint but not the row', async () => {
        const { email } = await server.createUser();

        const line = logError(
            await runFailingQuery(
                `INSERT INTO users (email, icon_color, created_at) VALUES ($1, '', now())`,
                [email]
            )
        );

        expect(JSON.parse(line).err).toMatchObject({
            code: '23505',
            constraint: 'users_email_key',
            message: expect.stringContaining('users_email_key'),
        });
        expect(line).not.toContain(email);
    });

    it('omits a value that PostgreSQL rejected, even one that looks like a frame', async () => {
        const line = logError(
            await runFailingQuery('SELECT $1::integer', ['1\n    at CRANE'])
        );

        expect(JSON.parse(line).err.code).toBe('22P02');
        expect(line).not.toContain('CRANE');
    });

    it('names the system error that caused it', () => {
        const cause = Object.assign(new Error('connect ECONNREFUSED'), {
            syscall: 'connect',
        });

        const line = logError(new TypeError('fetch failed', { cause }));

        expect(JSON.parse(line).err.cause.message).toBe('connect ECONNREFUSED');
    });
});
