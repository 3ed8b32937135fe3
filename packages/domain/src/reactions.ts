export const REACTION_EMOJIS = ['❤️', '😂', '😮', '👏', '🔥', '😭'] as const;

export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export const REACTION_TARGET_TYPES = ['score', 'message'] as const;

export type ReactionTargetType = (typeof REACTION_TARGET_TYPES)[number];
