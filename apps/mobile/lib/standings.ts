import dayjs from 'dayjs';

import type { Leaderboard, Member, RankingEntry, Reaction } from '@/api/types';
import { formatNames } from '@/lib/text';

export type Medal = NonNullable<RankingEntry['medal']>;

/** The medal of rank `index + 1`. */
export const MEDALS = ['gold', 'silver', 'bronze'] as const;

const MIN_STREAK = 2;

export interface RankedScore extends RankingEntry {
    member: Member;
    reactions: Reaction[];
}

export interface MemberStreak {
    member: Member;
    streak: number;
}

/** One column of the medal area; it has no scores while the medal is open. */
export interface MedalSlot {
    key: string;
    medal: Medal;
    scores: RankedScore[];
}

export function getDisplayName(member: Member, viewerId: string): string {
    return member.userId === viewerId ? 'You' : member.name;
}

/** Formats "You, Maya and 3 others", with the viewer first. */
export function formatMemberNames(
    members: Member[],
    viewerId: string,
    maxNameCount?: number
): string {
    const otherNames = members
        .filter((member) => member.userId !== viewerId)
        .map((member) => member.name);
    const includesViewer = otherNames.length < members.length;
    return formatNames(
        includesViewer ? ['You', ...otherNames] : otherNames,
        maxNameCount
    );
}

export function selectMembers(members: Member[], userIds: string[]): Member[] {
    return members.filter((member) => userIds.includes(member.userId));
}

/** Returns "🔥×3", or null for a streak too short to show. */
export function formatStreak(streak: number): string | null {
    return streak >= MIN_STREAK ? `🔥×${streak}` : null;
}

export function describeStreak(streak: number): string | null {
    return streak >= MIN_STREAK ? `${streak}-day streak` : null;
}

export function listRankedScores({
    ranking,
    members,
    reactions,
}: Leaderboard): RankedScore[] {
    return ranking.flatMap((entry) =>
        selectMembers(members, [entry.userId]).map((member) => ({
            ...entry,
            member,
            reactions: reactions.filter(
                (reaction) => reaction.targetId === entry.scoreId
            ),
        }))
    );
}

/** Lists the members without a score, the longest pending streak first. */
export function listUnplayedMembers({
    members,
    ranking,
    pendingStreaks,
}: Leaderboard): MemberStreak[] {
    return members
        .filter(
            ({ userId }) => !ranking.some((entry) => entry.userId === userId)
        )
        .map((member) => ({
            member,
            streak:
                pendingStreaks.find(({ userId }) => userId === member.userId)
                    ?.streak ?? 0,
        }))
        .sort((first, second) => second.streak - first.streak);
}

/**
 * Returns at most three slots, left to right. Each medalist has a slot, except
 * that a tie which extends past the third position shares one.
 */
export function createMedalSlots(scores: RankedScore[]): MedalSlot[] {
    const medalistCount = scores.filter((score) => score.medal).length;
    const slots = MEDALS.flatMap((medal, index): MedalSlot[] => {
        const tiedScores = scores.filter((score) => score.medal === medal);
        if (index >= medalistCount) {
            return [{ key: medal, medal, scores: [] }];
        }
        if (index + tiedScores.length > MEDALS.length) {
            return [{ key: medal, medal, scores: tiedScores }];
        }
        return tiedScores.map((score) => ({
            key: score.userId,
            medal,
            scores: [score],
        }));
    });
    const [first, second, ...rest] = slots;
    // As on a podium, silver stands to the left of a sole gold.
    return first && second?.medal === 'silver'
        ? [second, first, ...rest]
        : slots;
}

/** Formats the week that starts on `monday`: "Jan 4 – 10", "Dec 28 – Jan 3". */
export function formatWeekRange(monday: string): string {
    const start = dayjs(monday);
    const end = start.add(6, 'day');
    const endFormat = end.isSame(start, 'month') ? 'D' : 'MMM D';
    return `${start.format('MMM D')} – ${end.format(endFormat)}`;
}
