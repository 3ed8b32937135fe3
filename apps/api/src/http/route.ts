import type { Request, Response } from 'express';
import { z } from 'zod';

import type { Caller, ServiceContext } from '@/context';
import { authenticateSession } from '@/features/auth/sessionService';
import { getClientAddress } from '@/http/clientAddress';
import { parseInput } from '@/validation';

/** What the OpenAPI file says about a route. */
interface RouteContract<Params, Query, Body, Result> {
    operationId: string;
    summary: string;
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** In Express syntax: `/boards/:id`. */
    path: string;
    params?: z.ZodType<Params> & z.ZodObject;
    query?: z.ZodType<Query> & z.ZodObject;
    body?: z.ZodType<Body>;
    /** Strips undeclared fields. A route without one answers 204. */
    response?: z.ZodType<Result>;
    status?: 201;
}

interface RouteInput<Params, Query, Body> {
    params: Params;
    query: Query;
    body: Body;
    ipAddress: string;
}

export interface Route extends RouteContract<
    unknown,
    unknown,
    unknown,
    unknown
> {
    requiresSession: boolean;
    /** The media types of a request that carries bytes instead of JSON. */
    binaryBodyTypes?: string[];
    binaryResponseTypes?: string[];
    respond(
        context: ServiceContext,
        request: Request,
        response: Response
    ): Promise<void>;
}

function readInput<Params, Query, Body>(
    contract: RouteContract<Params, Query, Body, unknown>,
    request: Request
): RouteInput<Params, Query, Body> {
    return {
        params: parseInput(
            contract.params ?? z.custom<Params>(),
            request.params
        ),
        query: parseInput(contract.query ?? z.custom<Query>(), request.query),
        body: parseInput(contract.body ?? z.custom<Body>(), request.body),
        ipAddress: getClientAddress(request),
    };
}

function sendResult(
    contract: RouteContract<unknown, unknown, unknown, unknown>,
    response: Response,
    result: unknown
): void {
    if (contract.response) {
        response
            .status(contract.status ?? 200)
            .json(contract.response.parse(result));
    } else {
        response.status(204).end();
    }
}

export function authenticateRequest(
    context: ServiceContext,
    request: Request
): Promise<Caller> {
    const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
    return authenticateSession(context, token, request.get('X-Time-Zone'));
}

/** Defines a route that needs a session. */
export function defineRoute<Params, Query, Body, Result = void>(
    definition: RouteContract<Params, Query, Body, Result> & {
        handle(
            context: ServiceContext,
            caller: Caller,
            input: RouteInput<Params, Query, Body>
        ): Promise<NoInfer<Result>>;
    }
): Route {
    return {
        ...definition,
        requiresSession: true,
        async respond(context, request, response) {
            const caller = await authenticateRequest(context, request);
            const input = readInput(definition, request);
            sendResult(
                definition,
                response,
                await definition.handle(context, caller, input)
            );
        },
    };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
    definition: RouteContract<Params, Query, Body, Result> & {
        handle(
            context: ServiceContext,
            input: RouteInput<Params, Query, Body>
        ): Promise<NoInfer<Result>>;
    }
): Route {
    return {
        ...definition,
        requiresSession: false,
        async respond(context, request, response) {
            const input = readInput(definition, request);
            sendResult(
                definition,
                response,
                await definition.handle(context, input)
            );
        },
    };
}

/** Defines a public route that also takes the caller if a token is sent. */
export function defineOptionalSessionRoute<Params, Query, Body, Result = void>(
    definition: RouteContract<Params, Query, Body, Result> & {
        handle(
            context: ServiceContext,
            caller: Caller | undefined,
            input: RouteInput<Params, Query, Body>
        ): Promise<NoInfer<Result>>;
    }
): Route {
    return {
        ...definition,
        requiresSession: false,
        async respond(context, request, response) {
            const caller = request.get('Authorization')
                ? await authenticateRequest(context, request)
                : undefined;
            const input = readInput(definition, request);
            sendResult(
                definition,
                response,
                await definition.handle(context, caller, input)
            );
        },
    };
}
