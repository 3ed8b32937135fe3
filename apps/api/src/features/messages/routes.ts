import { boardParamsSchema } from '@/features/boards/schemas';
import { createPeek, getMessagePage } from '@/features/messages/historyService';
import {
    messageChangesSchema,
    messagePageQuerySchema,
    messagePageSchema,
    messageParamsSchema,
    messageSchema,
    peekSchema,
} from '@/features/messages/schemas';
import { editMessage, removeMessage } from '@/features/messages/service';
import { defineRoute } from '@/http/route';

export const messageRoutes = [
    defineRoute({
        operationId: 'listMessages',
        summary: 'Returns a page of the chat, with hidden messages redacted',
        method: 'get',
        path: '/boards/:id/messages',
        params: boardParamsSchema,
        query: messagePageQuerySchema,
        response: messagePageSchema,
        handle: (context, caller, { params, query }) =>
            getMessagePage(context, caller, params.id, query.cursor),
    }),
    defineRoute({
        operationId: 'editMessage',
        summary: 'Edits an own message and moves it to the current puzzle day',
        method: 'patch',
        path: '/messages/:id',
        params: messageParamsSchema,
        body: messageChangesSchema,
        response: messageSchema,
        handle: (context, caller, { params, body }) =>
            editMessage(context, caller, { ...body, id: params.id }),
    }),
    defineRoute({
        operationId: 'deleteMessage',
        summary: 'Deletes an own message with its reactions',
        method: 'delete',
        path: '/messages/:id',
        params: messageParamsSchema,
        handle: (context, caller, { params }) =>
            removeMessage(context, caller, params.id),
    }),
    defineRoute({
        operationId: 'createPeek',
        summary: 'Reveals the hidden messages of one board and puzzle day',
        method: 'post',
        path: '/boards/:id/peeks',
        params: boardParamsSchema,
        body: peekSchema,
        handle: (context, caller, { params, body }) =>
            createPeek(context, caller, params.id, body.puzzleDay),
    }),
];
