import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PasskeyOffer } from '@/hooks/usePasskeyOffer';
import { createStyles, radius, sizes, spacing } from '@/theme';

export function PasskeyOfferCard({
    isAdding,
    onAdd,
    onDismiss,
}: PasskeyOffer): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <View style={styles.tile}>
                <Icon name="account-key-outline" color="link" />
            </View>
            <View style={styles.body}>
                <Text variant="calloutStrong">Skip the code next time</Text>
                <Text variant="caption" color="secondaryText">
                    Sign in with your face, fingerprint or screen lock.
                </Text>
                <Button
                    label="Add a passkey"
                    variant="tinted"
                    size="small"
                    isLoading={isAdding}
                    onPress={onAdd}
                    style={styles.action}
                />
            </View>
            <IconButton
                icon="close"
                label="Dismiss passkey offer"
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
        paddingBottom: spacing.sm,
    },
    tile: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.small,
        backgroundColor: colors.tint,
    },
    body: { flex: 1, paddingLeft: spacing.md },
    action: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
