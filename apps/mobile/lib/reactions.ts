import type { Reaction } from '@/api/types';

export type ReactionKey = Pick<
    Reaction,
    'boardId' | 'targetType' | 'targetId' | 'userId'
>;

export interface ReactionGroup {
    emoji: Reaction['emoji'];
    userIds: string[];
}

export function findUserReaction(
    reactions: Reaction[],
    userId: string
): Reaction | undefined {
    return reactions.find((reaction) => reaction.userId === userId);
}

/** A user has one reaction per target; an undefined `replacement` removes it. */
export function replaceReaction(
    reactions: Reaction[],
    { targetId, userId }: ReactionKey,
    replacement: Reaction | undefined
): Reaction[] {
    const others = reactions.filter(
        (reaction) =>
            reaction.targetId !== targetId || reaction.userId !== userId
    );
    return replacement ? [...others, replacement] : others;
}

/** Groups one target's reactions by emoji, the most used first. */
export function groupReactions(reactions: Reaction[]): ReactionGroup[] {
    const emojis = new Set(reactions.map((reaction) => reaction.emoji));
    return [...emojis]
        .map((emoji) => ({
            emoji,
            userIds: reactions
                .filter((reaction) => reaction.emoji === emoji)
                .map((reaction) => reaction.userId),
        }))
        .sort((first, second) => second.userIds.length - first.userIds.length);
}

/** Formats reactions for a screen reader: "🔥 2, 👏 1". */
export function describeReactions(reactions: Reaction[]): string {
    return groupReactions(reactions)
        .map(({ emoji, userIds }) => `${emoji} ${userIds.length}`)
        .join(', ');
}
