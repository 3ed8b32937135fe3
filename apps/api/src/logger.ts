import pg from 'pg';
import pino, { type Logger } from 'pino';
import { ZodError } from 'zod';

/** Fields of Node's, pg's and nodemailer's errors that hold no user data. */
const DIAGNOSTIC_FIELDS = new Set([
    'code',
    'syscall',
    'table',
    'column',
    'constraint',
    'command',
    'responseCode',
]);

/** PostgreSQL quotes the rejected value in the messages of this class. */
const DATA_EXCEPTION_CLASS = '22';

/** Any other message can quote user data, such as an SMTP recipient. */
function getLoggableMessage(error: Error): string | undefined {
    if (error instanceof ZodError) {
        return error.issues
            .map(({ path, code }) => `${path.join('.')}: ${code}`)
            .join('; ');
    }
    const isLoggable =
        error instanceof pg.DatabaseError
            ? !error.code?.startsWith(DATA_EXCEPTION_CLASS)
            : 'syscall' in error;
    return isLoggable ? error.message : undefined;
}

/** `stack` starts with the message, whose lines can look like frames. */
function listStackFrames({ stack = '', message }: Error): string[] {
    return stack
        .replace(message, '')
        .split('\n')
        .filter((line) => line.startsWith('    at '));
}

export function serializeError(error: unknown): object {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type:
            error instanceof DOMException ? error.name : error.constructor.name,
        message: getLoggableMessage(error),
        ...Object.fromEntries(
            Object.entries(error).filter(([name]) =>
                DIAGNOSTIC_FIELDS.has(name)
            )
        ),
        frames: listStackFrames(error),
        cause:
            error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

export function createLogger(destination?: pino.DestinationStream): Logger {
    return pino({ serializers: { err: serializeError } }, destination);
}
