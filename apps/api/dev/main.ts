import cors from 'cors';
import { type RequestHandler, Router } from 'express';
import { networkInterfaces } from 'node:os';
import pino from 'pino';

import { readConfig } from '@/config';
import { systemClock } from '@/context';
import { ensureDatabase } from '@/dev/databases';
import { seedDemoData } from '@/dev/demo/seed';
import { DEMO_LOGINS } from '@/dev/demo/users';
import { createRecordingMailer } from '@/dev/recordingMailer';
import { createRecordingPushGateway } from '@/dev/recordingPushGateway';
import { createDevRoutes } from '@/dev/routes';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '@/rateLimits';
import { createServer } from '@/server';

const DEFAULT_PORT = '3000';

const GENEROUS_RATE_LIMITS = Object.fromEntries(
    Object.keys(DEFAULT_RATE_LIMITS).map((name) => [
        name,
        { count: 10_000, windowSeconds: 60 },
    ])
) as RateLimits;

/** The preview has another origin, on which helmet's policy blocks photos. */
const allowCrossOriginImages: RequestHandler = (_request, response, next) => {
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
};

function findLanAddress(): string | undefined {
    return Object.values(networkInterfaces())
        .flat()
        .find((address) => address?.family === 'IPv4' && !address.internal)
        ?.address;
}

function exitWithMessage(error: Error): never {
    console.error(error.message);
    process.exit(1);
}

const port = process.env.PORT ?? DEFAULT_PORT;
const hasDemoData = process.env.DEV_DEMO_DATA !== 'off';
const logins = hasDemoData ? DEMO_LOGINS : [];
const config = readConfig({
    SMTP_URL: 'smtp://unused.example',
    MAIL_FROM: 'Daymedal <hello@demo.example>',
    PUBLIC_URL: `http://${findLanAddress() ?? 'localhost'}:${port}`,
    AUTH_SECRET: 'development-secret-of-32-characters',
    ...process.env,
    PORT: port,
    DATABASE_URL: await ensureDatabase(
        process.env.DEV_DATABASE_NAME ?? 'daymedal_dev'
    ).catch(exitWithMessage),
});

const mailer = createRecordingMailer((mail) =>
    console.log(`Mail to ${mail.to}: ${mail.subject}`)
);
const pushGateway = createRecordingPushGateway();
const devRouter = Router();
const server = await createServer({
    databaseUrl: config.databaseUrl,
    settings: config.settings,
    rateLimits: GENEROUS_RATE_LIMITS,
    clock: systemClock,
    logger: pino({ level: 'warn' }),
    mailer,
    pushGateway,
    middleware: [cors(), allowCrossOriginImages, devRouter],
});
const { context } = server;
devRouter.use(
    '/dev',
    createDevRoutes({ context, logins, mailer, pushGateway })
);

if (hasDemoData) {
    await seedDemoData(
        context,
        Intl.DateTimeFormat().resolvedOptions().timeZone
    );
}

const boundPort = await server.listen(config.port).catch(exitWithMessage);
console.log(
    `API: http://localhost:${boundPort} (from a phone: ${config.settings.publicUrl})`
);
for (const { name, email } of logins) {
    console.log(`Demo login: ${name} <${email}>`);
}
console.log('Any address can sign in; its code is printed here.');

for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
}
