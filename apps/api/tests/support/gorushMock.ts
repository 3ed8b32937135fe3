import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

interface Notification {
    tokens: string[];
    platform: number;
    message: string;
}

/** `POST /api/push` as Gorush's docs/api.md gives it for `sync: true`. */
export async function startGorushMock() {
    const state = {
        notifications: [] as Notification[],
        /** The error that APNs or FCM gives for a token. */
        tokenErrors: new Map<string, string>(),
        availability: 'available' as 'available' | 'failing' | 'unresponsive',
    };
    const app = express().post(
        '/api/push',
        express.json(),
        (request, response) => {
            if (state.availability === 'unresponsive') {
                return;
            }
            if (state.availability === 'failing') {
                response.sendStatus(502);
                return;
            }
            const notifications: Notification[] = request.body.notifications;
            state.notifications.push(...notifications);
            const logs = notifications.flatMap(
                ({ tokens, platform, message }) =>
                    tokens
                        .filter((token) => state.tokenErrors.has(token))
                        .map((token) => ({
                            type: 'failed-push',
                            platform: platform === 1 ? 'ios' : 'android',
                            token: '*******',
                            message,
                            error: state.tokenErrors.get(token),
                        }))
            );
            response.json({
                counts: notifications.length,
                logs,
                success: 'ok',
            });
        }
    );
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return Object.assign(state, {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close() {
            server.close();
            server.closeAllConnections();
        },
    });
}
