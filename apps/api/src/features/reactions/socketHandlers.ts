import { reactionInputSchema } from '@/features/reactions/schemas';
import { setReaction } from '@/features/reactions/service';
import { defineSocketHandler } from '@/realtime/socketHandler';

export const reactionSocketHandlers = [
    defineSocketHandler('reaction:add', reactionInputSchema, setReaction),
];
