import {
    boardParamsSchema,
    boardSchema,
    createBoardSchema,
    renameBoardSchema,
} from '@/features/boards/schemas';
import {
    createBoard,
    joinBoard,
    renameBoard,
    replaceInviteCode,
} from '@/features/boards/service';
import { inviteCodeSchema } from '@/features/invites/schemas';
import { defineRoute } from '@/http/route';

export const boardRoutes = [
    defineRoute({
        operationId: 'createBoard',
        summary: 'Creates a board, with the creator’s score of today',
        method: 'post',
        path: '/boards',
        body: createBoardSchema,
        response: boardSchema,
        status: 201,
        handle: (context, caller, { body }) =>
            createBoard(context, caller, body),
    }),
    defineRoute({
        operationId: 'joinBoard',
        summary: 'Joins the board of an invite code, with today’s score',
        method: 'post',
        path: '/boards/join',
        body: inviteCodeSchema,
        response: boardSchema,
        handle: (context, caller, { body, ipAddress }) =>
            joinBoard(context, caller, { code: body.code, ipAddress }),
    }),
    defineRoute({
        operationId: 'renameBoard',
        summary: 'Renames a board; creator only',
        method: 'patch',
        path: '/boards/:id',
        params: boardParamsSchema,
        body: renameBoardSchema,
        response: boardSchema,
        handle: (context, caller, { params, body }) =>
            renameBoard(context, caller, params.id, body.name),
    }),
    defineRoute({
        operationId: 'replaceInviteCode',
        summary: 'Replaces the invite code; creator only',
        method: 'post',
        path: '/boards/:id/code',
        params: boardParamsSchema,
        response: boardSchema,
        handle: (context, caller, { params }) =>
            replaceInviteCode(context, caller, params.id),
    }),
];
