import { formatNumber } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member, MemberStats } from '@/api/types';
import { Avatar } from '@/components/profile/Avatar';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { describeLead } from '@/lib/memberStats';
import { formatCount } from '@/lib/text';
import { createStyles, radius, spacing } from '@/theme';

const AVATAR_SIZE = 38;
const MAX_COUNT_FONT_SCALE = 1.2;

interface HeadToHeadProps {
    member: Member;
    record: NonNullable<MemberStats['headToHead']>;
}

function RecordChart({ member, record }: HeadToHeadProps): ReactNode {
    const styles = useStyles();
    const viewer = useUser();
    const { memberWinCount, viewerWinCount, tieCount } = record;
    const lead = describeLead(member.name, record);
    const ties = formatCount(tieCount, 'tie');
    const segments = [
        ['memberSegment', memberWinCount],
        ['tieSegment', tieCount],
        ['viewerSegment', viewerWinCount],
    ] as const;

    return (
        <Card
            accessible
            role="img"
            aria-label={`${lead}. ${member.name} did better on ${formatCount(memberWinCount, 'day')}, you on ${viewerWinCount}, with ${ties}.`}
            style={styles.card}
        >
            <View style={styles.counts}>
                <Avatar profile={member} size={AVATAR_SIZE} />
                <Text
                    variant="title"
                    maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
                >
                    {formatNumber(memberWinCount)}
                </Text>
                <Text
                    variant="caption"
                    color="secondaryText"
                    isCentered
                    style={styles.ties}
                >
                    {ties}
                </Text>
                <Text
                    variant="title"
                    color="link"
                    maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
                >
                    {formatNumber(viewerWinCount)}
                </Text>
                <Avatar profile={viewer} size={AVATAR_SIZE} />
            </View>
            <View style={styles.bar}>
                {segments
                    .filter(([, count]) => count > 0)
                    .map(([name, count]) => (
                        <View
                            key={name}
                            style={[styles[name], { flexGrow: count }]}
                        />
                    ))}
            </View>
            <Text variant="calloutStrong" isCentered>
                {lead}
            </Text>
        </Card>
    );
}

export function HeadToHead({ member, record }: HeadToHeadProps): ReactNode {
    const styles = useStyles();
    const dayCount =
        record.memberWinCount + record.viewerWinCount + record.tieCount;
    return dayCount > 0 ? (
        <Section
            title="Against you"
            detail={`${formatCount(dayCount, 'day')} you both played`}
        >
            <RecordChart member={member} record={record} />
        </Section>
    ) : (
        <Section title="Against you">
            <Card style={styles.card}>
                <Text variant="callout" color="secondaryText" isCentered>
                    Your record starts on the first day you both play.
                </Text>
            </Card>
        </Section>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: { gap: spacing.md, padding: spacing.lg },
    counts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    ties: { flex: 1 },
    bar: {
        flexDirection: 'row',
        height: spacing.md,
        gap: 2,
        borderRadius: radius.full,
        overflow: 'hidden',
    },
    memberSegment: { backgroundColor: colors.secondaryText },
    tieSegment: { backgroundColor: colors.outline },
    viewerSegment: { backgroundColor: colors.link },
}));
