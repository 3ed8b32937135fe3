import {
    describeScore,
    formatScore,
    type GameId,
    getPuzzleDate,
    type ReactionEmoji,
} from '@daymedal/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Leaderboard } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { ReactionPicker } from '@/components/reactions/ReactionPicker';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SheetState } from '@/hooks/useSheet';
import { formatTime } from '@/lib/dates';
import { findUserReaction, groupReactions } from '@/lib/reactions';
import {
    formatMemberNames,
    formatStreak,
    getDisplayName,
    listRankedScores,
    type RankedScore,
    selectMembers,
} from '@/lib/standings';
import { createStyles, radius, spacing } from '@/theme';

export interface ScoreSelection {
    score: RankedScore;
    /** Shows the reaction picker alone, and closes after one choice. */
    isQuickReaction: boolean;
}

/** Formats "Posted 9:38 AM · 🔥×3", with the date if it is not the puzzle's. */
function formatPostedLine(
    score: RankedScore,
    gameId: GameId,
    puzzleDay: number
): string {
    const postedAt = dayjs(score.postedAt);
    const date = postedAt.isSame(getPuzzleDate(gameId, puzzleDay), 'day')
        ? ''
        : postedAt.format('MMM D, ');
    return [
        `Posted ${date}${formatTime(score.postedAt)}`,
        score.isLate && 'Late',
        formatStreak(score.streak),
    ]
        .filter(Boolean)
        .join(' · ');
}

interface ScoreSheetProps {
    sheet: SheetState<ScoreSelection>;
    leaderboard: Leaderboard;
    viewerId: string;
    onReact: (score: RankedScore, emoji: ReactionEmoji) => void;
    onSelectMember: (userId: string) => void;
}

export function ScoreSheet({
    sheet,
    leaderboard,
    viewerId,
    onReact,
    onSelectMember,
}: ScoreSheetProps): ReactNode {
    const styles = useStyles();
    if (!sheet.subject) {
        return null;
    }
    const { gameId, puzzleDay, members } = leaderboard;
    const { score: selectedScore, isQuickReaction } = sheet.subject;
    // The score leaves the ranking when its author leaves, or at rollover.
    const rankedScore = listRankedScores(leaderboard).find(
        ({ scoreId }) => scoreId === selectedScore.scoreId
    );
    const score = rankedScore ?? selectedScore;
    const name = getDisplayName(score.member, viewerId);

    function selectEmoji(emoji: ReactionEmoji): void {
        onReact(score, emoji);
        if (isQuickReaction) {
            sheet.close();
        }
    }

    return (
        <Sheet sheet={sheet}>
            <View style={styles.header}>
                <Touchable
                    accessibilityHint="Opens their stats"
                    onPress={() =>
                        sheet.close(() => onSelectMember(score.userId))
                    }
                    style={styles.author}
                >
                    <Avatar profile={score.member} size={48} />
                    <View style={styles.labels}>
                        <View style={styles.nameLine}>
                            <Text
                                variant="bodyStrong"
                                numberOfLines={2}
                                style={styles.name}
                            >
                                {name}
                            </Text>
                            <Icon
                                name="chevron-right"
                                size={18}
                                color="secondaryText"
                            />
                        </View>
                        <Text variant="caption" color="secondaryText">
                            {formatPostedLine(score, gameId, puzzleDay)}
                        </Text>
                    </View>
                </Touchable>
                <Text
                    variant="largeTitle"
                    aria-label={describeScore(
                        gameId,
                        score.value,
                        score.solved
                    )}
                    maxFontSizeMultiplier={1}
                >
                    {formatScore(gameId, score.value, score.solved)}
                </Text>
            </View>
            {!isQuickReaction && (
                <View style={styles.rawText}>
                    <Text selectable isCentered>
                        {score.rawText}
                    </Text>
                </View>
            )}
            {rankedScore && (
                <ReactionPicker
                    selectedEmoji={
                        findUserReaction(score.reactions, viewerId)?.emoji
                    }
                    onSelect={selectEmoji}
                />
            )}
            {!isQuickReaction && (
                <View style={styles.reactions}>
                    {groupReactions(score.reactions).map(
                        ({ emoji, userIds }) => (
                            <Text
                                key={emoji}
                                variant="callout"
                                color="secondaryText"
                            >
                                {emoji}{' '}
                                {formatMemberNames(
                                    selectMembers(members, userIds),
                                    viewerId,
                                    Infinity
                                )}
                            </Text>
                        )
                    )}
                    {score.reactions.length === 0 && (
                        <Text variant="callout" color="secondaryText">
                            No reactions yet
                        </Text>
                    )}
                </View>
            )}
        </Sheet>
    );
}

const useStyles = createStyles(({ colors }) => ({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    author: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    labels: { flex: 1 },
    nameLine: { flexDirection: 'row', alignItems: 'center' },
    name: { flexShrink: 1, minWidth: 0 },
    rawText: {
        padding: spacing.lg,
        borderRadius: radius.medium,
        backgroundColor: colors.fill,
    },
    reactions: { gap: spacing.xs },
}));
