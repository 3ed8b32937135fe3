import type { ClientRequests } from '@daymedal/domain';
import type { Socket } from 'socket.io';
import type { z } from 'zod';

import type { Caller, ServiceContext } from '@/context';
import { parseInput } from '@/validation';

/** The counterpart of a route for an event that the app emits. */
export interface SocketHandler {
    eventName: keyof ClientRequests;
    respond(
        context: ServiceContext,
        caller: Caller,
        payload: unknown,
        socket: Socket
    ): Promise<unknown>;
}

export function defineSocketHandler<Name extends keyof ClientRequests>(
    eventName: Name,
    schema: z.ZodType<ClientRequests[Name]['payload']>,
    handle: (
        context: ServiceContext,
        caller: Caller,
        payload: ClientRequests[Name]['payload'],
        socket: Socket
    ) => Promise<ClientRequests[Name]['result']>
): SocketHandler {
    return {
        eventName,
        respond: (context, caller, payload, socket) =>
            handle(context, caller, parseInput(schema, payload), socket),
    };
}
