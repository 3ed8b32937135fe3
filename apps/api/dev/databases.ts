import { userInfo } from 'node:os';
import pg from 'pg';

/** The PostgreSQL server on which development and tests create databases. */
const SERVER_URL =
    process.env.DATABASE_URL ??
    `postgres://${userInfo().username}@localhost:5432/postgres`;

export async function runOnServer(
    sql: string,
    values?: unknown[]
): Promise<pg.QueryResult> {
    const client = new pg.Client(SERVER_URL);
    try {
        await client.connect();
    } catch (error) {
        throw new Error(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: start it, or set DATABASE_URL.`,
            { cause: error }
        );
    }
    return client.query(sql, values).finally(() => client.end());
}

/** Creates the database `name` if it is missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
    const existing = await runOnServer(
        'SELECT FROM pg_database WHERE datname = $1',
        [name]
    );
    if (existing.rowCount === 0) {
        await runOnServer(
            `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`
        );
    }
    const url = new URL(SERVER_URL);
    url.pathname = name;
    return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
    await runOnServer(
        `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`
    );
}
