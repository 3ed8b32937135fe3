import pg from 'pg';

import { CONNECTION_TIMEOUT_MS } from '@/database/database';

/** A refused connection to a host with two addresses has only a `code`. */
function describeFailure(error: unknown): string {
    const { message, code } = error as NodeJS.ErrnoException;
    return message || String(code);
}

/** Opens one connection, or rejects with a line that names the fix. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
    const client = new pg.Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    try {
        await client.connect();
    } catch (error) {
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeFailure(error)}): start it, or correct DATABASE_URL.`,
            { cause: error }
        );
    }
    return client;
}
