import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import notices from '@/assets/licenses/notices.json';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** Each license text is taller than the screen. */
const INITIAL_NOTICE_COUNT = 2;

/** `npm run generate:licenses` writes the notices. */
export function LicensesScreen(): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <FlatList
            data={notices}
            initialNumToRender={INITIAL_NOTICE_COUNT}
            contentContainerStyle={[
                styles.content,
                { paddingBottom: spacing.xl + insets.bottom },
            ]}
            renderItem={({ item: { names, text } }) => (
                <Card style={styles.notice}>
                    <Text variant="bodyStrong" role="heading">
                        {names.join(', ')}
                    </Text>
                    <Text variant="caption" color="secondaryText">
                        {text}
                    </Text>
                </Card>
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        gap: spacing.lg,
        paddingTop: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    notice: { gap: spacing.sm, padding: spacing.lg },
});
