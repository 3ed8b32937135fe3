import type { ClientRequests, ServerEvents } from '@daymedal/domain';
import { act } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { EventEmitter } from 'node:events';

import definition from '@/api/generated/openapi.json';
import type { OperationMethods } from '@/api/types';

type OperationName = keyof OperationMethods | keyof ClientRequests;

export interface FakeRequest {
    name: OperationName;
    /** Path and query parameters. */
    params: Record<string, string | number | undefined>;
    /** The JSON body, or the payload of a socket event. */
    body: ReturnType<typeof JSON.parse>;
}

/** A result, an `Error`, or a function that returns or throws one. */
export type Answer = ((request: FakeRequest) => unknown) | object | null;

export type Answers = Partial<Record<OperationName, Answer>>;

export function createRefusal(status: number, code: string, message: string) {
    return Object.assign(new Error(message), { status, code });
}

export const NETWORK_ERROR = new Error('Network error');

/** An answer that never arrives. */
export const NO_ANSWER = new Promise(() => {});

function matchOperation(config: InternalAxiosRequestConfig): FakeRequest {
    for (const [path, operations] of Object.entries(definition.paths)) {
        const match = new RegExp(
            `^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`
        ).exec(config.url!);
        const operation = (
            operations as Record<string, { operationId: string }>
        )[config.method!];
        if (match && operation) {
            return {
                name: operation.operationId as OperationName,
                params: { ...match.groups, ...config.params },
                body:
                    typeof config.data === 'string'
                        ? JSON.parse(config.data)
                        : config.data,
            };
        }
    }
    throw new Error(`No operation matches ${config.method} ${config.url}`);
}

/** Answers REST calls by operationId and socket events by name. */
export function createFakeServer(answers: Answers) {
    const requests: FakeRequest[] = [];
    const events = new EventEmitter();
    const state = { isReachable: true, clockOffsetMs: 0 };

    async function answerRequest(request: FakeRequest) {
        if (!state.isReachable) {
            throw NETWORK_ERROR;
        }
        requests.push(request);
        const answer = answers[request.name];
        const result = await (typeof answer === 'function'
            ? answer(request)
            : answer);
        if (result instanceof Error) {
            throw result;
        }
        return result;
    }

    async function sendHttpRequest(config: InternalAxiosRequestConfig) {
        const date = new Date(Date.now() + state.clockOffsetMs).toUTCString();
        const response = { config, headers: { date }, statusText: '' };
        const request = matchOperation(config);
        try {
            return {
                ...response,
                status: 200,
                data: await answerRequest(request),
            };
        } catch (error) {
            const { status, code, message } = error as ReturnType<
                typeof createRefusal
            >;
            const refusal = status
                ? { ...response, status, data: { code, message } }
                : undefined;
            throw new AxiosError(
                message,
                undefined,
                config,
                undefined,
                refusal
            );
        }
    }

    const socket = {
        connected: false,
        active: true,
        on: events.on.bind(events),
        off: events.off.bind(events),
        connect() {
            if (state.isReachable) {
                socket.connected = true;
                events.emit('connect');
            }
        },
        disconnect() {
            socket.connected = false;
        },
        timeout: () => socket,
        async emitWithAck(name: OperationName, body: unknown) {
            try {
                return {
                    ok: true,
                    data: await answerRequest({ name, params: {}, body }),
                };
            } catch (error) {
                const { status, code, message } = error as ReturnType<
                    typeof createRefusal
                >;
                if (!status) {
                    throw error;
                }
                return { ok: false, error: { status, code, message } };
            }
        },
    };

    return {
        /** Assign to change an answer during a test. */
        answers,
        state,
        socket,
        sendHttpRequest,
        getRequests: (name: OperationName) =>
            requests.filter((request) => request.name === name),
        emit: <Name extends keyof ServerEvents>(
            name: Name,
            payload: ServerEvents[Name]
        ) => act(async () => void events.emit(name, payload)),
    };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
