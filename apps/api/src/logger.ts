import pino, { type Logger } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Its message and other fields
 * can quote user data: a row in pg's `detail`, a recipient in an SMTP reply.
 */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        frames: error.stack
            ?.split('\n')
            .filter((line) => line.startsWith('    at ')),
    };
}

export function createLogger(destination?: pino.DestinationStream): Logger {
    return pino({ serializers: { err: serializeError } }, destination);
}
