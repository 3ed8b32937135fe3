import { pushTokenSchema } from '@/features/notifications/schemas';
import { registerPushToken } from '@/features/notifications/service';
import { defineRoute } from '@/http/route';

export const notificationRoutes = [
    defineRoute({
        operationId: 'registerPushToken',
        summary: 'Gives an APNs or FCM device token to this session',
        method: 'put',
        path: '/me/push-token',
        body: pushTokenSchema,
        handle: (context, caller, { body }) =>
            registerPushToken(context, caller, body),
    }),
];
