import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, radius, spacing } from '@/theme';

export const NOTICE_TILE_SIZE = 44;

export function NoticeTile({
    icon,
    isDanger = false,
}: {
    icon: IconName;
    isDanger?: boolean;
}): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.tile, isDanger && styles.dangerTile]}>
            <Icon name={icon} color={isDanger ? 'danger' : 'link'} />
        </View>
    );
}

interface NoticeCardProps {
    /** A square of `NOTICE_TILE_SIZE`. */
    tile: ReactNode;
    title: string;
    description: string;
    /** A small button below the text. */
    action?: ReactNode;
    dismissButton?: ReactNode;
}

export function NoticeCard({
    tile,
    title,
    description,
    action,
    dismissButton,
}: NoticeCardProps): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            {tile}
            <View style={styles.body}>
                <View accessible aria-live="polite">
                    <Text variant="calloutStrong">{title}</Text>
                    <Text variant="caption" color="secondaryText">
                        {description}
                    </Text>
                </View>
                {action ? <View style={styles.action}>{action}</View> : null}
            </View>
            {dismissButton}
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
        width: NOTICE_TILE_SIZE,
        height: NOTICE_TILE_SIZE,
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
