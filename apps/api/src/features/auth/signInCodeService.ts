import {
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@daymedal/domain';
import dayjs from 'dayjs';
import { randomInt } from 'node:crypto';

import type { ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import {
    countSignInAttempt,
    deleteSignInCode,
    type SignInCodeHashes,
    upsertSignInCode,
} from '@/features/auth/queries';
import type { Session } from '@/features/auth/schemas';
import { startSession } from '@/features/auth/sessionService';
import { upsertUser } from '@/features/users/queries';
import { hashWithSecret } from '@/hashing';
import { createSignInMail } from '@/mail/signInMail';

const MAX_ATTEMPT_COUNT = 5;

function hashSignInCode(
    context: ServiceContext,
    email: string,
    code: string
): SignInCodeHashes {
    const { authSecret } = context.settings;
    return {
        emailHash: hashWithSecret(authSecret, email),
        codeHash: hashWithSecret(authSecret, `${email} ${code}`),
    };
}

export async function sendSignInCode(
    context: ServiceContext,
    email: string,
    ipAddress: string
): Promise<void> {
    const { rateLimiters } = context;
    await rateLimiters.consume(
        'signInCodesPerIp',
        ipAddress,
        'tooManySignInCodes'
    );
    await rateLimiters.consume(
        'signInCodesPerEmail',
        email,
        'tooManySignInCodes'
    );

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
        SIGN_IN_CODE_LENGTH,
        '0'
    );
    try {
        await context.mailer.send(createSignInMail(email, code));
    } catch (error) {
        context.logger.error({ err: error }, 'Sign-in mail failed');
        // Retries during an outage must not lock the address out afterwards.
        await rateLimiters.refund('signInCodesPerEmail', email);
        throw new ApiError('mailUnavailable');
    }
    // Stored after sending, so that a refunded request yields no code to guess.
    await upsertSignInCode(
        context.database,
        hashSignInCode(context, email, code),
        dayjs(context.clock.getNow())
            .add(SIGN_IN_CODE_LIFETIME_MINUTES, 'minute')
            .toDate()
    );
}

export async function verifySignInCode(
    context: ServiceContext,
    input: { email: string; code: string }
): Promise<Session> {
    const { database } = context;
    const now = context.clock.getNow();
    const hashes = hashSignInCode(context, input.email, input.code);
    const isAttemptAllowed = await countSignInAttempt(
        database,
        hashes.emailHash,
        MAX_ATTEMPT_COUNT,
        now
    );
    if (!isAttemptAllowed || !(await deleteSignInCode(database, hashes))) {
        throw new ApiError('signInCodeInvalid');
    }
    return startSession(context, await upsertUser(database, input.email, now));
}
