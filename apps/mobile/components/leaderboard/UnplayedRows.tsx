import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarStack } from '@/components/leaderboard/AvatarStack';
import type { MemberList } from '@/components/leaderboard/MemberListSheet';
import { StreakLabel } from '@/components/leaderboard/StreakLabel';
import { Separator } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
    formatMemberNames,
    formatStreak,
    type MemberStreak,
} from '@/lib/standings';
import { createStyles, sizes, spacing } from '@/theme';

const MAX_STREAK_ROW_COUNT = 3;

interface UnplayedRowsProps {
    entries: MemberStreak[];
    viewerId: string;
    isPastDay: boolean;
    onSelectMembers: (list: MemberList) => void;
}

/** Gives the longest pending streaks a row each, and everybody else one row. */
function groupEntries(entries: MemberStreak[]): MemberStreak[][] {
    const streakEntries = entries
        .filter(({ streak }) => formatStreak(streak))
        .slice(0, MAX_STREAK_ROW_COUNT);
    return [
        ...streakEntries.map((entry) => [entry]),
        entries.filter((entry) => !streakEntries.includes(entry)),
    ].filter((group) => group.length > 0);
}

function UnplayedRow({
    entries,
    viewerId,
    isPastDay,
    onSelectMembers,
}: UnplayedRowsProps): ReactNode {
    const styles = useStyles();
    const members = entries.map(({ member }) => member);
    const soleEntry = entries.length === 1 ? entries[0] : undefined;
    const isSingular = soleEntry && soleEntry.member.userId !== viewerId;
    const openDayVerb = isSingular ? 'hasn’t played' : 'haven’t played';

    return (
        <Touchable
            feedback="highlight"
            onPress={() =>
                onSelectMembers({
                    title: isPastDay ? 'Didn’t play' : 'Still to play',
                    entries,
                    areStreaksPending: true,
                })
            }
            style={styles.row}
        >
            <View style={styles.avatars}>
                <AvatarStack
                    members={members.slice(0, 3)}
                    size={30}
                    maxCircleCount={3}
                />
            </View>
            <Text variant="callout" color="secondaryText" style={styles.names}>
                {formatMemberNames(members, viewerId)}{' '}
                {isPastDay ? 'didn’t play' : openDayVerb}
            </Text>
            {soleEntry && <StreakLabel streak={soleEntry.streak} isPending />}
        </Touchable>
    );
}

export function UnplayedRows({
    entries,
    ...rowProps
}: UnplayedRowsProps): ReactNode {
    return groupEntries(entries).map((group, index) => (
        <Fragment key={group[0]?.member.userId}>
            {index > 0 && <Separator />}
            <UnplayedRow entries={group} {...rowProps} />
        </Fragment>
    ));
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        minHeight: sizes.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        // Opaque, because it slides across the row of a new score.
        backgroundColor: colors.card,
    },
    avatars: { opacity: 0.6 },
    names: { flex: 1 },
}));
