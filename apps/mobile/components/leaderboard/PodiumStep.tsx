import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member } from '@/api/types';
import { AvatarStack } from '@/components/leaderboard/AvatarStack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatMemberNames, type Medal, MEDALS } from '@/lib/standings';
import { formatCount, formatOrdinal } from '@/lib/text';
import { createStyles, palette, radius, spacing } from '@/theme';

const STEP_HEIGHTS = { gold: 102, silver: 80, bronze: 58 };
/** Any larger, and the text would make the three steps equally high. */
const MAX_FONT_SCALE = 1.3;

interface PodiumStepProps {
    medal: Medal;
    /** Empty for a rank that a tie skipped, or that nobody has reached. */
    members: Member[];
    winCount: number;
    viewerId: string;
    onPressMembers: () => void;
    onPressWins: () => void;
}

export function PodiumStep({
    medal,
    members,
    winCount,
    viewerId,
    onPressMembers,
    onPressWins,
}: PodiumStepProps): ReactNode {
    const styles = useStyles();
    if (members.length === 0) {
        return <View style={[styles.column, styles.step, styles.emptyStep]} />;
    }
    const names = formatMemberNames(members, viewerId);
    const rank = formatOrdinal(MEDALS.indexOf(medal) + 1);

    return (
        <View style={styles.column}>
            <Touchable
                aria-label={`${rank} of the week: ${names}, ${formatCount(winCount, 'win')}`}
                onPress={onPressMembers}
                style={styles.members}
            >
                <AvatarStack
                    members={members}
                    size={members.length > 1 ? 46 : 52}
                    maxCircleCount={2}
                />
                <Text
                    variant="calloutStrong"
                    numberOfLines={members.length === 2 ? 2 : 1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    isCentered
                    style={styles.name}
                >
                    {members.length > 2 ? `${members.length} tied` : names}
                </Text>
            </Touchable>
            <Touchable
                aria-hidden
                onPress={onPressWins}
                style={[
                    styles.step,
                    {
                        minHeight: STEP_HEIGHTS[medal],
                        backgroundColor: palette.medal[medal],
                    },
                ]}
            >
                <Text
                    variant="title"
                    color="onMedal"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {winCount}
                </Text>
                <Text
                    variant="caption"
                    color="onMedal"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {winCount === 1 ? 'win' : 'wins'}
                </Text>
            </Touchable>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    column: { flex: 1, gap: spacing.sm },
    members: { alignItems: 'center', gap: 2 },
    name: { alignSelf: 'stretch' },
    step: {
        alignItems: 'center',
        paddingTop: spacing.xs + 2,
        borderTopLeftRadius: radius.small,
        borderTopRightRadius: radius.small,
    },
    emptyStep: { height: spacing.xl, backgroundColor: colors.fill },
}));
