import {
    formatScore,
    type GameId,
    getGame,
    getPuzzleDate,
    getWeekStartDay,
    RECENT_DAY_COUNT,
} from '@daymedal/domain';
import dayjs from 'dayjs';

import type { MemberStats } from '@/api/types';
import { type Medal, MEDALS } from '@/lib/standings';
import { formatCount } from '@/lib/text';

const DAYS_PER_WEEK = 7;

type RecentStats = Pick<MemberStats, 'currentPuzzleDay' | 'recentScores'>;

export type DayResult = Medal | 'played' | 'missed';

export interface CalendarDay {
    dayOfMonth: number;
    result: DayResult;
    isToday: boolean;
}

/** Labels a bucket of one value as that score: "3/6", "1 mistake". */
export function labelDistribution(
    gameId: GameId,
    distribution: MemberStats['distribution']
): MemberStats['distribution'] {
    const buckets = getGame(gameId).distributionBuckets;
    return distribution.map(({ label, count }, index) => ({
        label:
            Number(label) === buckets[index]?.maximumValue
                ? formatScore(gameId, Number(label), true)
                : label,
        count,
    }));
}

/** Screen readers skip or misread the symbols of a bucket's label. */
function describeBucketLabel(label: string): string {
    return label
        .replace(/^X$/, 'not solved')
        .replace('<', 'under ')
        .replace('+', ' and up')
        .replace('–', ' to ')
        .replace('/', ' of ');
}

export function describeDistribution(
    distribution: MemberStats['distribution']
): string {
    const descriptions = distribution
        .filter(({ count }) => count > 0)
        .map(
            ({ label, count }) =>
                `${describeBucketLabel(label)} on ${formatCount(count, 'day')}`
        );
    return `Scores: ${descriptions.join(', ')}`;
}

/** Returns weeks from Monday to Sunday, with null outside the last 30 days. */
export function createCalendarWeeks(
    gameId: GameId,
    { currentPuzzleDay, recentScores }: RecentStats
): (CalendarDay | null)[][] {
    const firstDay = currentPuzzleDay - RECENT_DAY_COUNT + 1;
    const firstMonday = getWeekStartDay(gameId, firstDay);
    const weekCount = Math.ceil(
        (currentPuzzleDay - firstMonday + 1) / DAYS_PER_WEEK
    );

    function createDay(puzzleDay: number): CalendarDay | null {
        if (puzzleDay < firstDay || puzzleDay > currentPuzzleDay) {
            return null;
        }
        const score = recentScores.find((item) => item.puzzleDay === puzzleDay);
        return {
            dayOfMonth: dayjs(getPuzzleDate(gameId, puzzleDay)).date(),
            result: score ? (score.medal ?? 'played') : 'missed',
            isToday: puzzleDay === currentPuzzleDay,
        };
    }

    return Array.from({ length: weekCount }, (_week, weekIndex) =>
        Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
            createDay(firstMonday + weekIndex * DAYS_PER_WEEK + dayIndex)
        )
    );
}

/** Formats the last 30 days as "Dec 12 – Jan 10". */
export function formatRecentRange(
    gameId: GameId,
    currentPuzzleDay: number
): string {
    return [currentPuzzleDay - RECENT_DAY_COUNT + 1, currentPuzzleDay]
        .map((day) => dayjs(getPuzzleDate(gameId, day)).format('MMM D'))
        .join(' – ');
}

export function describeRecentScores(
    recentScores: MemberStats['recentScores']
): string {
    const medalCounts = MEDALS.map(
        (medal) =>
            `${recentScores.filter((score) => score.medal === medal).length} ${medal}`
    );
    return `Played ${recentScores.length} of the last ${RECENT_DAY_COUNT} days: ${medalCounts.join(', ')}`;
}

export function describeLead(
    memberName: string,
    { memberWinCount, viewerWinCount }: NonNullable<MemberStats['headToHead']>
): string {
    const lead = viewerWinCount - memberWinCount;
    if (lead === 0) {
        return 'All square';
    }
    return lead > 0 ? `You lead by ${lead}` : `${memberName} leads by ${-lead}`;
}
