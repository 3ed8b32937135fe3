import { expect, it, vi } from 'vitest';

import { createPipelinedQuery } from '@/database/pipeline';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

function createQuery() {
    const { connectionString } = server.context.database.pool.options;
    return createPipelinedQuery({ connectionString }, vi.fn());
}

it('runs statements in order and past a failed one', async () => {
    const query = createQuery();

    const results = await Promise.allSettled([
        query(`SET application_name = 'first'`),
        query('SELECT 1 / 0'),
        query('SHOW application_name'),
    ]);

    expect(results).toMatchObject([
        { status: 'fulfilled' },
        { status: 'rejected' },
        { value: { rows: [{ application_name: 'first' }] } },
    ]);
});

it('rejects the pending statements of a lost connection, then reconnects', async () => {
    const query = createQuery();

    const results = await Promise.allSettled([
        query('SELECT pg_terminate_backend(pg_backend_pid())'),
        query('SELECT 1'),
    ]);

    expect(results).toMatchObject([
        { status: 'rejected' },
        { status: 'rejected' },
    ]);
    expect((await query('SELECT 2 AS value')).rows).toEqual([{ value: 2 }]);
});
