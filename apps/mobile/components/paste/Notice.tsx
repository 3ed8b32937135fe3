import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName, spacing, useTheme } from '@/theme';

const TONES = {
    neutral: { background: 'card', foreground: 'secondaryText' },
    accent: { background: 'tint', foreground: 'link' },
    danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface NoticeProps {
    icon: IconName;
    title: string;
    description?: string;
    tone?: keyof typeof TONES;
}

/** A notice without a card of its own. */
export function NoticeRow({
    icon,
    title,
    description,
    tone = 'neutral',
}: NoticeProps): ReactNode {
    const { colors } = useTheme();
    const { background, foreground } = TONES[tone];
    return (
        <View
            accessible
            style={[styles.notice, { backgroundColor: colors[background] }]}
        >
            <Icon name={icon} size={24} color={foreground} />
            <View style={styles.labels}>
                <Text variant="calloutStrong">{title}</Text>
                {description !== undefined && (
                    <Text variant="caption" color="secondaryText">
                        {description}
                    </Text>
                )}
            </View>
        </View>
    );
}

export function Notice(props: NoticeProps): ReactNode {
    return (
        <Card>
            <NoticeRow {...props} />
        </Card>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    labels: { flex: 1 },
});
