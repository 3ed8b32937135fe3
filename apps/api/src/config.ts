import { z } from 'zod';

const webUrlSchema = z.url({ protocol: /^https?$/ });

const fingerprintListSchema = z
    .string()
    .transform((list) =>
        list.split(',').map((item) => item.trim().toUpperCase())
    )
    .pipe(
        z.array(
            z
                .string()
                .regex(
                    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
                    'Expected 32 hexadecimal pairs separated by colons'
                )
        )
    );

const environmentSchema = z.object({
    DATABASE_URL: z.url(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    PUBLIC_URL: webUrlSchema,
    AUTH_SECRET: z.string().min(32),
    OPERATOR_EMAIL: z.email().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    PUSH_RELAY_URL: webUrlSchema.optional(),
    APPLE_APP_ID: z
        .string()
        .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Expected TEAMID.bundle.identifier')
        .optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.default([]),
    APP_STORE_URL: webUrlSchema.optional(),
    PLAY_STORE_URL: webUrlSchema.optional(),
});

/** The configuration that services read. */
export interface Settings {
    /** The origin of invite links, without a trailing slash. */
    publicUrl: string;
    authSecret: string;
    trustedProxyCount: number;
    /** The team id, a period and the bundle id. */
    appleAppId?: string;
    androidPackageName?: string;
    /** SHA-256 hashes of the signing certificates, as `AB:CD:...`. */
    androidCertificateFingerprints: string[];
    appStoreUrl?: string;
    playStoreUrl?: string;
    /** Receives the reports of members and messages. */
    operatorEmail: string;
}

export interface Config {
    databaseUrl: string;
    smtpUrl: string;
    mailFrom: string;
    port: number;
    /** Without a trailing slash. */
    pushRelayUrl?: string;
    settings: Settings;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
    // An environment file leaves an unused variable empty.
    const assigned = Object.fromEntries(
        Object.entries(environment).filter(([, value]) => value)
    );
    const result = environmentSchema.safeParse(assigned);
    if (!result.success) {
        const problems = result.error.issues.map((issue) => {
            const name = String(issue.path[0]);
            return name in assigned
                ? `${name} is invalid (${issue.message})`
                : `${name} is missing`;
        });
        throw new Error(`Check the environment: ${problems.join('; ')}.`);
    }
    const variables = result.data;
    return {
        databaseUrl: variables.DATABASE_URL,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        port: variables.PORT,
        pushRelayUrl: variables.PUSH_RELAY_URL?.replace(/\/+$/, ''),
        settings: {
            publicUrl: new URL(variables.PUBLIC_URL).origin,
            authSecret: variables.AUTH_SECRET,
            trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
            appleAppId: variables.APPLE_APP_ID,
            androidPackageName: variables.ANDROID_PACKAGE_NAME,
            androidCertificateFingerprints:
                variables.ANDROID_CERTIFICATE_FINGERPRINTS,
            appStoreUrl: variables.APP_STORE_URL,
            playStoreUrl: variables.PLAY_STORE_URL,
            operatorEmail: variables.OPERATOR_EMAIL ?? variables.MAIL_FROM,
        },
    };
}
