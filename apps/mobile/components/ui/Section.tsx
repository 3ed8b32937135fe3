import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

interface SectionProps {
    title: string;
    /** Secondary text at the end of the title's line. */
    detail?: string;
    children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <Text variant="heading" role="heading">
                    {title}
                </Text>
                {detail !== undefined && (
                    <Text variant="caption" color="secondaryText">
                        {detail}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm, paddingTop: spacing.xs },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        paddingHorizontal: spacing.xs,
    },
});
