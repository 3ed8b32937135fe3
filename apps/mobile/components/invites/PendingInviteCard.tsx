import { MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GameTile } from '@/components/games/GameTile';
import { formatInviteSummary } from '@/components/invites/InvitePreviewCard';
import { PasteButton } from '@/components/paste/PasteButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PendingInvite } from '@/hooks/usePendingInvite';
import { JOIN_PROBLEMS } from '@/lib/joinProblems';
import { createStyles, radius, spacing } from '@/theme';

const TILE_SIZE = 44;

function getLabels({
    code,
    preview,
    isNotFound,
}: PendingInvite): [title: string, description: string] {
    if (code === null) {
        return ['Were you invited?', 'Paste the invite link you copied.'];
    }
    if (isNotFound) {
        return [
            JOIN_PROBLEMS.inviteNotFound.title,
            `Check ${code} with the friend who sent it.`,
        ];
    }
    if (!preview) {
        return [
            `Invite ${code} is saved`,
            'You’ll join once you’re signed in.',
        ];
    }
    const { title, description } = JOIN_PROBLEMS.boardFull;
    return [
        `You’re invited to ${preview.name}`,
        preview.memberCount >= MAX_MEMBERS_PER_BOARD
            ? `${title}. ${description}`
            : `${formatInviteSummary(preview)}. Sign in to join.`,
    ];
}

/** Shows on Sign-in the invite that is applied after Setup. */
export function PendingInviteCard(props: PendingInvite): ReactNode {
    const { code, preview, isNotFound, onPaste, onDismiss } = props;
    const styles = useStyles();
    const [title, description] = getLabels(props);

    return (
        <Card style={styles.card}>
            {preview && !isNotFound ? (
                <GameTile gameId={preview.gameId} size={TILE_SIZE} />
            ) : (
                <View style={[styles.tile, isNotFound && styles.dangerTile]}>
                    <Icon
                        name={isNotFound ? 'link-variant-off' : 'link-variant'}
                        color={isNotFound ? 'danger' : 'link'}
                    />
                </View>
            )}
            <View style={styles.body}>
                <View accessible aria-live="polite">
                    <Text variant="calloutStrong">{title}</Text>
                    <Text variant="caption" color="secondaryText">
                        {description}
                    </Text>
                </View>
                {code === null && (
                    <View style={styles.action}>
                        <PasteButton
                            label="Paste invite"
                            variant="tinted"
                            size="small"
                            onPaste={onPaste}
                        />
                    </View>
                )}
            </View>
            <IconButton
                icon="close"
                label="Dismiss invite"
                color="secondaryText"
                onPress={onDismiss}
            />
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: {
        flexDirection: 'row',
        padding: spacing.md,
        paddingRight: spacing.xs,
    },
    tile: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.small,
        backgroundColor: colors.tint,
    },
    dangerTile: { backgroundColor: colors.dangerTint },
    body: {
        flex: 1,
        justifyContent: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.md,
    },
    action: { alignItems: 'flex-start' },
}));
