import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { RetryButtons } from '@/components/paste/RetryButtons';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatPendingScoreTitle } from '@/lib/scores';
import { describeWaiting } from '@/lib/scoreStatus';
import {
    type PendingScore,
    removePendingPost,
    retryPendingPost,
    usePendingScores,
} from '@/stores/pendingPostsStore';
import { spacing, useTheme } from '@/theme';

function PendingScoreRow({ score }: { score: PendingScore }): ReactNode {
    const { colors } = useTheme();
    const isOnline = useIsOnline();
    const title = formatPendingScoreTitle(score);
    const rowProps = {
        title,
        leading: <GameTile gameId={score.gameId} size={36} />,
        isEmphasized: true,
    };

    // A score that the server keeps failing on blocks chat, so it offers Discard too.
    if (score.errorMessage !== undefined) {
        return (
            <>
                <Row
                    {...rowProps}
                    subtitle={
                        score.state === 'failed'
                            ? `Not posted. ${score.errorMessage}`
                            : 'Daymedal couldn’t take it yet. Trying again shortly.'
                    }
                    trailing={<Icon name="alert-circle" color="danger" />}
                />
                <RetryButtons
                    scoreTitle={title}
                    size="small"
                    onRetry={() => retryPendingPost(score.id)}
                    onDiscard={() => removePendingPost(score.id)}
                    style={styles.buttons}
                />
            </>
        );
    }
    return score.state === 'sending' && isOnline ? (
        <Row
            {...rowProps}
            subtitle="Posting…"
            trailing={<ActivityIndicator color={colors.secondaryText} />}
        />
    ) : (
        <Row
            {...rowProps}
            subtitle={isOnline ? 'Waiting to post' : describeWaiting(isOnline)}
            trailing={<Icon name="clock-outline" color="secondaryText" />}
        />
    );
}

/** The scores that have not reached the server; nothing when there are none. */
export function PendingScores(): ReactNode {
    const scores = usePendingScores();
    if (scores.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {scores.map((score) => (
                <PendingScoreRow key={score.id} score={score} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    buttons: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
