import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface HeadingProps {
    title: string;
    description?: string;
    variant?: 'largeTitle' | 'title';
}

/** A centered title with one explaining sentence. */
export function Heading({
    title,
    description,
    variant = 'largeTitle',
}: HeadingProps): ReactNode {
    return (
        <View style={styles.heading}>
            <Text variant={variant} role="heading" isCentered>
                {title}
            </Text>
            {description !== undefined && (
                <Text variant="callout" color="secondaryText" isCentered>
                    {description}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        alignSelf: 'stretch',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
    },
});
