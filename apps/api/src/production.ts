import type { Logger } from 'pino';

import type { Config } from '@/config';
import { systemClock } from '@/context';
import { createDatabase } from '@/database/database';
import { createSmtpMailer } from '@/mail/mailer';
import { createRelayPushGateway } from '@/push/relayPushGateway';
import { DEFAULT_RATE_LIMITS } from '@/rateLimits';
import { createPostgresAdapter } from '@/realtime/postgresAdapter';
import { createServer, type Server, type ServerOptions } from '@/server';

const RELAY_TIMEOUT_MS = 10_000;
/** A push to many members must not take the connections of requests. */
const PUSH_CONNECTION_COUNT = 2;

/** Hands the real SMTP client, push relay and clock to `createServer`. */
export async function createProductionServer(
    config: Config,
    logger: Logger,
    {
        clock = systemClock,
        mailer = createSmtpMailer(config.smtpUrl, config.mailFrom),
        rateLimits = DEFAULT_RATE_LIMITS,
    }: Partial<Pick<ServerOptions, 'clock' | 'mailer' | 'rateLimits'>> = {}
): Promise<Server> {
    const { databaseUrl, pushRelayUrl, settings } = config;
    const pushDatabase = createDatabase(
        databaseUrl,
        logger,
        PUSH_CONNECTION_COUNT
    );
    const server = await createServer({
        databaseUrl,
        settings,
        rateLimits,
        clock,
        logger,
        mailer,
        pushGateway: pushRelayUrl
            ? createRelayPushGateway(pushDatabase, clock, {
                  url: pushRelayUrl,
                  iosBundleId: settings.appleAppId?.replace(/^\w+\./, ''),
                  timeoutMs: RELAY_TIMEOUT_MS,
              })
            : undefined,
        socketAdapter: createPostgresAdapter(databaseUrl, logger),
    });
    return {
        ...server,
        async close() {
            await server.close();
            await pushDatabase.pool.end();
        },
    };
}
