import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '@/logger';

/** The route's pattern stands for the URL, which can hold an invite code. */
function describeRequest(
    request: Request,
    response: Response,
    responseTime: number
): object {
    const route = request.route as { path: string } | undefined;
    return {
        method: request.method,
        route: route?.path,
        status: response.statusCode,
        responseTime,
    };
}

/** Logs one line a request, without its URL, headers or IP address. */
export function createRequestLogger(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        quietReqLogger: true,
        quietResLogger: true,
        wrapSerializers: false,
        serializers: { req: () => undefined, err: serializeError },
        customSuccessObject: (
            request,
            response,
            entry: { responseTime: number }
        ) => describeRequest(request, response, entry.responseTime),
        customErrorObject: (
            request,
            response,
            _error,
            entry: { responseTime: number }
        ) => describeRequest(request, response, entry.responseTime),
    });
}
