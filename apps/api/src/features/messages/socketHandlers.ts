import {
    editMessageSchema,
    sendMessageSchema,
} from '@/features/messages/schemas';
import { editMessage, sendMessage } from '@/features/messages/service';
import { defineSocketHandler } from '@/realtime/socketHandler';

export const messageSocketHandlers = [
    defineSocketHandler('message:send', sendMessageSchema, sendMessage),
    defineSocketHandler('message:edit', editMessageSchema, editMessage),
];
