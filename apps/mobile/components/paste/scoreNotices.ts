import { LATE_DAY_COUNT } from '@daymedal/domain';

import type { NoticeProps } from '@/components/paste/Notice';
import {
    ALREADY_POSTED_MESSAGE,
    describeWaiting,
    type PastedScore,
} from '@/lib/scoreStatus';
import { formatCount } from '@/lib/text';

function getPreviewNotice({
    puzzleDay,
    currentPuzzleDay,
}: PastedScore): NoticeProps | null {
    if (puzzleDay === currentPuzzleDay) {
        return null;
    }
    return {
        icon: 'calendar-blank-outline',
        title: 'This isn’t today’s puzzle',
        description:
            currentPuzzleDay - puzzleDay >= LATE_DAY_COUNT
                ? 'It counts for its own day, marked Late.'
                : 'It counts for its own day.',
    };
}

/** Says where `entry` stands, or returns null when the preview says it all. */
export function getScoreNotice(
    entry: PastedScore,
    isOnline: boolean
): NoticeProps | null {
    const { status } = entry;
    switch (status.kind) {
        case 'ready':
        case 'posting':
            return getPreviewNotice(entry);
        case 'posted': {
            const boardCount = status.score.placements.length;
            return {
                icon: 'check-circle',
                tone: 'accent',
                title:
                    boardCount > 0
                        ? `Posted to ${formatCount(boardCount, 'leaderboard')}`
                        : 'Score saved',
                description: status.score.isLate
                    ? 'It counts for its own day, marked Late.'
                    : undefined,
            };
        }
        case 'alreadyPosted':
            return {
                icon: 'check-all',
                title: ALREADY_POSTED_MESSAGE,
                description: 'Your first score for this puzzle counts.',
            };
        case 'waiting':
            return {
                icon: 'clock-outline',
                tone: 'accent',
                title: 'Saved on this phone',
                description: `${describeWaiting(isOnline)}.`,
            };
        case 'failed':
            return {
                icon: 'alert-circle',
                tone: 'danger',
                title: 'Couldn’t post this score',
                description: status.message,
            };
    }
}
