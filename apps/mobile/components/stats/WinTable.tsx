import type { GameId } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GameGradientCard } from '@/components/games/GameCard';
import { AvatarStack } from '@/components/leaderboard/AvatarStack';
import { WinRow } from '@/components/stats/WinRow';
import { RowGroup } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { formatMemberNames } from '@/lib/standings';
import { formatCount } from '@/lib/text';
import type { WinEntry } from '@/lib/winTables';
import { palette, spacing } from '@/theme';

const LEADER_AVATAR_SIZE = 72;

interface WinTableProps {
    gameId: GameId;
    dateRange: string;
    /** In rank order; at least one has a win. */
    entries: WinEntry[];
    onSelectMember: (userId: string) => void;
}

export function WinTable({
    gameId,
    dateRange,
    entries,
    onSelectMember,
}: WinTableProps): ReactNode {
    const { id: viewerId } = useUser();
    const maxWinCount = Math.max(...entries.map(({ winCount }) => winCount));
    const leaders = entries
        .filter(({ winCount }) => winCount === maxWinCount)
        .map(({ member }) => member);
    const wins = formatCount(maxWinCount, 'win');

    return (
        <>
            <GameGradientCard gameId={gameId} style={styles.leaders}>
                <Text variant="bodyStrong" isCentered>
                    {dateRange}
                </Text>
                <AvatarStack
                    members={leaders}
                    size={LEADER_AVATAR_SIZE}
                    maxCircleCount={3}
                    borderColor={palette.medal.gold}
                />
                <Heading
                    variant="title"
                    title={formatMemberNames(leaders, viewerId)}
                    description={
                        leaders.length > 1
                            ? `Tied on top with ${wins} each`
                            : `On top with ${wins}`
                    }
                />
            </GameGradientCard>
            <Section title="Days won" detail="A shared gold counts">
                <RowGroup>
                    {entries.map((entry) => (
                        <WinRow
                            key={entry.userId}
                            entry={entry}
                            maxWinCount={maxWinCount}
                            isTied={entries.some(
                                (other) =>
                                    other !== entry && other.rank === entry.rank
                            )}
                            viewerId={viewerId}
                            onPress={() => onSelectMember(entry.userId)}
                        />
                    ))}
                </RowGroup>
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    leaders: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
