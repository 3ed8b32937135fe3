import { z } from 'zod';

const environmentSchema = z.object({
    DATABASE_URL: z.url(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    AUTH_SECRET: z.string().min(32),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** The configuration that services read. */
export interface Settings {
    /** The origin of invite links, without a trailing slash. */
    publicUrl: string;
    authSecret: string;
    trustedProxyCount: number;
}

export interface Config {
    databaseUrl: string;
    smtpUrl: string;
    mailFrom: string;
    port: number;
    settings: Settings;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
    const result = environmentSchema.safeParse(environment);
    if (!result.success) {
        throw new Error(
            `Invalid environment variables:\n${z.prettifyError(result.error)}`
        );
    }
    const variables = result.data;
    return {
        databaseUrl: variables.DATABASE_URL,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        port: variables.PORT,
        settings: {
            publicUrl: new URL(variables.PUBLIC_URL).origin,
            authSecret: variables.AUTH_SECRET,
            trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
        },
    };
}
