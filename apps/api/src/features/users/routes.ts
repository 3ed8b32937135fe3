import { deleteAccount } from '@/features/users/deletionService';
import { userChangesSchema, userSchema } from '@/features/users/schemas';
import { changeUser, getUser } from '@/features/users/service';
import { defineRoute } from '@/http/route';

export const userRoutes = [
    defineRoute({
        operationId: 'getMe',
        summary: 'Returns the signed-in user',
        method: 'get',
        path: '/me',
        response: userSchema,
        handle: getUser,
    }),
    defineRoute({
        operationId: 'updateMe',
        summary: 'Changes the name, the icon or the notifications switch',
        method: 'patch',
        path: '/me',
        body: userChangesSchema,
        response: userSchema,
        handle: (context, caller, { body }) =>
            changeUser(context, caller, body),
    }),
    defineRoute({
        operationId: 'deleteMe',
        summary: 'Deletes the account and everything that it posted',
        method: 'delete',
        path: '/me',
        handle: (context, caller) => deleteAccount(context, caller.userId),
    }),
];
