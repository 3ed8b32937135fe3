import { readConfig } from '@/config';
import { systemClock } from '@/context';
import { createLogger } from '@/logger';
import { createSmtpMailer } from '@/mail/mailer';
import { DEFAULT_RATE_LIMITS } from '@/rateLimits';
import { createPostgresAdapter } from '@/realtime/postgresAdapter';
import { createServer } from '@/server';

const config = readConfig(process.env);
const logger = createLogger();
const server = await createServer({
    databaseUrl: config.databaseUrl,
    settings: config.settings,
    rateLimits: DEFAULT_RATE_LIMITS,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    socketAdapter: createPostgresAdapter(config.databaseUrl, logger),
});
logger.info({ port: await server.listen(config.port) }, 'Listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
}
