import type { ErrorBody } from '@/api/types';

export type ErrorCode = ErrorBody['code'] | 'unreachable';

/** The error of every failed REST call and socket request. */
export class ApiError extends Error {
    /** `status` is null when no answer arrived; `message` is user-facing. */
    constructor(
        readonly status: number | null,
        readonly code: ErrorCode,
        message: string
    ) {
        super(message);
    }
}

export function createUnreachableError(): ApiError {
    return new ApiError(
        null,
        'unreachable',
        'Can’t reach Daymedal. Check your connection and try again.'
    );
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}

/** A 4xx answer: repeating the same request will not help. */
export function isRefusal(error: unknown): error is ApiError {
    return (
        error instanceof ApiError && error.status !== null && error.status < 500
    );
}

export function getErrorMessage(error: unknown): string {
    return error instanceof ApiError
        ? error.message
        : 'Something went wrong. Try again.';
}
