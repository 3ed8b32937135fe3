import { GAMES, type Refusal, type RefusalReason } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { createStyles, radius, spacing } from '@/theme';

const STEPS = [
    'Finish today’s puzzle',
    'Tap Share or Copy in the game',
    'Come back and paste',
];

export const REFUSAL_HEADINGS: Record<
    RefusalReason,
    { icon: IconName; title: string }
> = {
    otherMode: { icon: 'swap-horizontal', title: 'Not the daily puzzle' },
    incomplete: { icon: 'content-cut', title: 'Part of the result is missing' },
    invalidValue: { icon: 'help', title: 'That result doesn’t add up' },
    futureDay: { icon: 'calendar-clock', title: 'Too early for that puzzle' },
    tooLong: { icon: 'text-long', title: 'That’s too much text' },
};

function SupportedGames(): ReactNode {
    const styles = useStyles();
    return (
        <View
            accessible
            role="img"
            aria-label={`Works with ${GAMES.map((game) => game.name).join(', ')}`}
            style={styles.games}
        >
            <Text variant="caption" color="secondaryText">
                Works with
            </Text>
            <View style={styles.tiles}>
                {GAMES.map(({ id }) => (
                    <GameTile key={id} gameId={id} size={40} />
                ))}
            </View>
        </View>
    );
}

/** Says why a text holds no score, and how to get one. */
export function UnreadableText({
    refusals,
    isShared,
}: {
    refusals: Refusal[];
    isShared: boolean;
}): ReactNode {
    const styles = useStyles();
    const steps = (
        <RowGroup style={styles.steps}>
            {STEPS.map((step, index) => (
                <Row
                    key={step}
                    title={step}
                    leading={
                        <View style={styles.stepNumber}>
                            <Text
                                variant="captionStrong"
                                color="link"
                                maxFontSizeMultiplier={1.3}
                            >
                                {index + 1}
                            </Text>
                        </View>
                    }
                />
            ))}
        </RowGroup>
    );

    const [firstRefusal] = refusals;
    if (firstRefusal) {
        return (
            <StatusView
                {...REFUSAL_HEADINGS[firstRefusal.reason]}
                description={refusals.map(({ message }) => message).join('\n')}
            >
                {steps}
            </StatusView>
        );
    }
    return (
        <StatusView
            icon="clipboard-search-outline"
            title={
                isShared
                    ? 'Couldn’t read a score from that share.'
                    : "Couldn't read a score from the clipboard."
            }
            description={
                isShared
                    ? 'Some games share only a link. Copy the result in the game instead.'
                    : undefined
            }
        >
            {steps}
            <SupportedGames />
        </StatusView>
    );
}

const useStyles = createStyles(({ colors }) => ({
    steps: { alignSelf: 'stretch' },
    stepNumber: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: colors.tint,
    },
    games: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
    tiles: {
        maxWidth: 288,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        gap: spacing.sm,
    },
}));
