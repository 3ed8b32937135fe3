import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/theme';

interface RetryButtonsProps {
    /** Names the failed score for screen readers. */
    scoreTitle: string;
    size: 'large' | 'small';
    onRetry: () => void;
    onDiscard: () => void;
    style?: StyleProp<ViewStyle>;
}

export function RetryButtons({
    scoreTitle,
    size,
    onRetry,
    onDiscard,
    style,
}: RetryButtonsProps): ReactNode {
    return (
        <View style={[styles.buttons, style]}>
            <Button
                label="Discard"
                accessibilityLabel={`Discard ${scoreTitle}`}
                variant="danger"
                size={size}
                onPress={onDiscard}
                style={styles.button}
            />
            <Button
                label="Retry"
                accessibilityLabel={`Retry ${scoreTitle}`}
                variant={size === 'large' ? 'primary' : 'tinted'}
                size={size}
                onPress={onRetry}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1 },
});
