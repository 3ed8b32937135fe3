import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import { connectClient } from '@/database/connect';

/** Relative to the package root, where npm runs every script. */
const MIGRATIONS_DIRECTORY = 'migrations';

export async function applyMigrations(
    databaseUrl: string,
    logger: Logger
): Promise<void> {
    const client = await connectClient(databaseUrl);
    await runner({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        singleTransaction: true,
        // Processes that start together migrate one after the other.
        advisoryLockMode: 'wait',
        log: (message) => logger.debug(message),
    }).finally(() => client.end());
}
