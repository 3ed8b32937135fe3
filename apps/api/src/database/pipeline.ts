import pg from 'pg';

export type PipelinedQuery = (
    sql: string,
    values?: unknown[]
) => Promise<pg.QueryResult>;

/**
 * Runs statements in order on one connection, without a round trip between
 * them. `pool.query` would hold each back until the previous one has finished.
 * The connection is replaced after a loss, and lets the process exit when idle.
 */
export function createPipelinedQuery(
    config: pg.ClientConfig,
    onConnectionError: (error: Error) => void
): PipelinedQuery {
    const pool = new pg.Pool({
        ...config,
        pipeline: true,
        max: 1,
        allowExitOnIdle: true,
    });
    // The pool's listener covers an idle connection only.
    pool.on('error', onConnectionError);
    pool.on('connect', (client) => client.on('error', onConnectionError));
    let checkout: Promise<pg.PoolClient> | undefined;
    let pendingCount = 0;

    return async (sql, values) => {
        checkout ??= pool.connect();
        pendingCount += 1;
        let client: pg.PoolClient | undefined;
        try {
            client = await checkout;
            return await client.query(sql, values);
        } finally {
            pendingCount -= 1;
            if (pendingCount === 0) {
                checkout = undefined;
                client?.release();
            }
        }
    };
}
