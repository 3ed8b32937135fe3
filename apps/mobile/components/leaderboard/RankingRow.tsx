import { describeScore, formatScore, type GameId } from '@daymedal/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RankBadge } from '@/components/leaderboard/RankBadge';
import type { ScoreSelection } from '@/components/leaderboard/ScoreSheet';
import { StreakLabel } from '@/components/leaderboard/StreakLabel';
import { Avatar } from '@/components/profile/Avatar';
import { ReactionSummary } from '@/components/reactions/ReactionChips';
import { ScoreDrawing } from '@/components/scores/ScoreDrawing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeReactions } from '@/lib/reactions';
import {
    describeStreak,
    getDisplayName,
    type RankedScore,
} from '@/lib/standings';
import { formatOrdinal } from '@/lib/text';
import { createStyles, spacing } from '@/theme';

export const RANKING_AVATAR_SIZE = 38;
/** With less width than this beside the score, the drawing goes under the name. */
const MIN_SINGLE_LINE_WIDTH = 255;
const SCORE_CHARACTER_WIDTH = 12;
const MAX_SCORE_FONT_SCALE = 1.3;

interface RankingRowProps {
    score: RankedScore;
    gameId: GameId;
    viewerId: string;
    /** The length of the ranking's longest formatted score, which aligns the drawings. */
    maxScoreLength: number;
    /** For a streak that the medal area has no room for. */
    isStreakShown: boolean;
    onSelect: (selection: ScoreSelection) => void;
}

function describeRow({ score, gameId, viewerId }: RankingRowProps): string {
    return [
        score.solved && formatOrdinal(score.rank),
        getDisplayName(score.member, viewerId),
        describeScore(gameId, score.value, score.solved),
        describeStreak(score.streak),
        score.isLate && 'Late',
        describeReactions(score.reactions),
    ]
        .filter(Boolean)
        .join(', ');
}

function RankingRowView(props: RankingRowProps): ReactNode {
    const { score, gameId, viewerId, maxScoreLength, onSelect } = props;
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const scoreWidth = maxScoreLength * SCORE_CHARACTER_WIDTH;
    const isSingleLine =
        width / fontScale - scoreWidth >= MIN_SINGLE_LINE_WIDTH;
    const drawing = (
        <ScoreDrawing
            gameId={gameId}
            rawText={score.rawText}
            postedAt={score.postedAt}
            size="small"
        />
    );

    return (
        <Touchable
            feedback="highlight"
            aria-label={describeRow(props)}
            longPressLabel="React"
            onPress={() => onSelect({ score, isQuickReaction: false })}
            onLongPress={() => onSelect({ score, isQuickReaction: true })}
            style={[styles.row, score.userId === viewerId && styles.ownRow]}
        >
            <RankBadge
                rank={score.solved ? score.rank : null}
                medal={score.medal}
            />
            <Avatar profile={score.member} size={RANKING_AVATAR_SIZE} />
            <View style={styles.labels}>
                <Text
                    variant="bodyStrong"
                    numberOfLines={1}
                    style={isSingleLine ? styles.name : styles.fullWidthName}
                >
                    {getDisplayName(score.member, viewerId)}
                </Text>
                {!isSingleLine && drawing}
                {props.isStreakShown && <StreakLabel streak={score.streak} />}
                {score.isLate && (
                    <Text variant="caption" color="secondaryText">
                        Late
                    </Text>
                )}
                <ReactionSummary
                    reactions={score.reactions}
                    userId={viewerId}
                />
            </View>
            {isSingleLine && drawing}
            <Text
                variant="heading"
                color={score.solved ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
                isTabular
                style={[styles.score, isSingleLine && { minWidth: scoreWidth }]}
            >
                {formatScore(gameId, score.value, score.solved)}
            </Text>
        </Touchable>
    );
}

/**
 * Compares props by value: React Query shares array items by index, so a new
 * score gives every entry below it a new identity.
 */
export const RankingRow = memo(
    RankingRowView,
    (previous, next) => replaceEqualDeep(previous, next) === previous
);

const useStyles = createStyles(({ colors }) => ({
    row: {
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm + 2,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md + 2,
        backgroundColor: colors.card,
    },
    ownRow: { backgroundColor: colors.tint },
    labels: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        rowGap: spacing.xs,
    },
    name: { flexShrink: 1 },
    fullWidthName: { width: '100%' },
    score: { textAlign: 'right' },
}));
