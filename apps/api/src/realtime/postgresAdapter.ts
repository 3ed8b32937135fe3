import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Namespace, ServerOptions } from 'socket.io';

import { CONNECTION_TIMEOUT_MS } from '@/database/database';
import { createPipelinedQuery } from '@/database/pipeline';

const CHANNEL_PREFIX = 'socket.io';
/** The default of 8,000 bytes is one more than NOTIFY accepts. */
const PAYLOAD_THRESHOLD_BYTES = 7900;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * The adapter neither handles errors of its LISTEN connection nor releases a
 * lost one, so that connection is a client of its own, outside any pool.
 */
async function connectListener(
    config: pg.ClientConfig,
    namespace: Namespace,
    logger: Logger
): Promise<pg.PoolClient> {
    const client = new pg.Client(config);
    client.on('error', (error) =>
        logger.warn({ err: error }, 'LISTEN connection lost')
    );
    await client.connect();
    await client.query(
        `LISTEN ${pg.escapeIdentifier(`${CHANNEL_PREFIX}#${namespace.name}`)}`
    );
    // Sockets that are already connected missed the other processes' events.
    // A client reconnects after a closed transport, and then refetches.
    for (const socket of namespace.sockets.values()) {
        socket.conn.close();
    }
    return Object.assign(client, {
        // The adapter repeats the LISTEN above. If the connection is lost during
        // that query, it reconnects twice and delivers every event twice.
        query: () => Promise.resolve(),
        release: () => void client.end(),
    });
}

/** Carries events between the server processes that share a database. */
export function createPostgresAdapter(
    databaseUrl: string,
    logger: Logger
): ServerOptions['adapter'] {
    const config = {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        // Detects a LISTEN connection whose peer vanished without closing it.
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    };

    function logError(error: Error): void {
        logger.warn({ err: error }, 'Socket.IO adapter query failed');
    }

    // One connection publishes in order. It is never ended, because requests
    // that drain during shutdown still publish.
    const query = createPipelinedQuery(config, logError);

    // Socket.IO calls this with `new`, which an arrow function does not allow.
    return function createNamespaceAdapter(namespace: Namespace) {
        const connections = {
            query,
            connect: () => connectListener(config, namespace, logger),
        };
        return createAdapter(connections as pg.Pool, {
            channelPrefix: CHANNEL_PREFIX,
            payloadThreshold: PAYLOAD_THRESHOLD_BYTES,
            errorHandler: logError,
        })(namespace);
    };
}
