import { expect, it } from 'vitest';

import { lockUser } from '@/features/users/service';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

it('runs a transaction again after a deadlock', async () => {
    const users = await Promise.all([server.createUser(), server.createUser()]);
    const lockedIds = new Set<string>();

    const results = await Promise.all(
        [users, users.toReversed()].map(([first, second]) =>
            server.context.database.runTransaction(async (transaction) => {
                await lockUser(transaction, first.id);
                lockedIds.add(first.id);
                await expect.poll(() => lockedIds.size).toBe(2);
                await lockUser(transaction, second.id);
                return 'committed';
            })
        )
    );

    expect(results).toEqual(['committed', 'committed']);
});

it('rejects with the cause of a lost connection, not with the failed rollback', async () => {
    await expect(
        server.context.database.runTransaction((transaction) =>
            transaction.query('SELECT pg_terminate_backend(pg_backend_pid())')
        )
    ).rejects.toMatchObject({ code: '57P01' });
});
