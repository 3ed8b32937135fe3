import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import {
    Server as SocketServer,
    type ServerOptions as SocketServerOptions,
} from 'socket.io';

import type { Settings } from '@/config';
import type { Clock, ServiceContext } from '@/context';
import { createDatabase } from '@/database/database';
import { applyMigrations } from '@/database/migrate';
import { createApp } from '@/http/app';
import { startWorker } from '@/jobs/worker';
import type { Mailer } from '@/mail/mailer';
import type { PushGateway } from '@/push/pushGateway';
import { createRateLimiters, type RateLimits } from '@/rateLimits';
import {
    acceptConnections,
    MAX_SOCKET_FRAME_BYTES,
} from '@/realtime/connections';
import { createPublisher } from '@/realtime/publisher';

export interface ServerOptions {
    databaseUrl: string;
    settings: Settings;
    rateLimits: RateLimits;
    clock: Clock;
    logger: Logger;
    mailer: Mailer;
    /** Without one, no pushes are sent. */
    pushGateway?: PushGateway;
    /** Without one, Socket.IO uses its in-memory adapter. */
    socketAdapter?: SocketServerOptions['adapter'];
    /** Runs before the API's routes. */
    middleware?: RequestHandler[];
}

export interface Server {
    context: ServiceContext;
    /** Resolves to the bound port, which the system picks for `port` 0. */
    listen(port: number, host?: string): Promise<number>;
    /** Resolves when the requests, events and jobs in progress have finished. */
    close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
    const { databaseUrl, settings, logger } = options;
    await applyMigrations(databaseUrl, logger);

    const database = createDatabase(databaseUrl, logger);
    const io = new SocketServer({
        adapter: options.socketAdapter,
        serveClient: false,
        maxHttpBufferSize: MAX_SOCKET_FRAME_BYTES,
    });
    const context: ServiceContext = {
        settings,
        database,
        logger,
        clock: options.clock,
        mailer: options.mailer,
        pushGateway: options.pushGateway,
        realtime: createPublisher(io),
        rateLimiters: createRateLimiters(
            database.pool,
            options.rateLimits,
            settings.authSecret
        ),
    };
    const httpServer = createHttpServer(
        createApp(context, options.middleware ?? [])
    );
    const connections = acceptConnections(io, context);
    io.attach(httpServer);
    const worker = await startWorker(context);

    return {
        context,
        async listen(port, host) {
            await once(httpServer.listen(port, host), 'listening');
            return (httpServer.address() as AddressInfo).port;
        },
        async close() {
            // A kept-alive connection that stays busy would never close.
            httpServer.prependListener('request', (_request, response) =>
                response.setHeader('Connection', 'close')
            );
            await io.close();
            await connections.drain();
            await worker.stop();
            await database.pool.end();
        },
    };
}
