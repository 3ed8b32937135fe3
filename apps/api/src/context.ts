import type { Logger } from 'pino';

import type { Settings } from '@/config';
import type { Database } from '@/database/database';
import type { Mailer } from '@/mail/mailer';
import type { PushGateway } from '@/push/pushGateway';
import type { RateLimiters } from '@/rateLimits';
import type { Publisher } from '@/realtime/publisher';

export interface Clock {
    getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The dependencies that every service function takes first. */
export interface ServiceContext {
    settings: Settings;
    database: Database;
    clock: Clock;
    logger: Logger;
    mailer: Mailer;
    /** Undefined when pushes are off. */
    pushGateway?: PushGateway;
    realtime: Publisher;
    rateLimiters: RateLimiters;
}

/** The authenticated user of a REST call or a socket event. */
export interface Caller {
    userId: string;
    sessionId: string;
    timeZone: string;
}
