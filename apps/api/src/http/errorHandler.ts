import type { NextFunction, Request, Response } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

import { ApiError } from '@/errors';

const FOREIGN_KEY_VIOLATION = '23503';

/** Returns the status that Express and its body parsers put on their errors. */
export function getHttpStatus(error: unknown): number {
    return error instanceof Error && 'status' in error
        ? Number(error.status)
        : 500;
}

/** Maps any thrown value to a catalogue error, and logs the unexpected ones. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    // A write can lose a race against a sign-out or an account's deletion.
    if (
        error instanceof pg.DatabaseError &&
        error.code === FOREIGN_KEY_VIOLATION
    ) {
        logger.warn({ constraint: error.constraint }, 'Referenced row deleted');
        return new ApiError('referenceDeleted');
    }
    const status = getHttpStatus(error);
    if (status === 413) {
        return new ApiError('bodyTooLarge');
    }
    if (status >= 400 && status < 500) {
        return new ApiError('invalidRequest');
    }
    logger.error({ err: error }, 'Request failed');
    return new ApiError('internalError');
}

/** `request.log` adds the `reqId` that the request's own log line has. */
export function handleError(
    error: unknown,
    request: Request,
    response: Response,
    _next: NextFunction
): void {
    const { status, code, message } = convertToApiError(error, request.log);
    response.status(status).json({ code, message });
}
