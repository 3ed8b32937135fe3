import { createStyles, radius, spacing } from '@/theme';

export const useBubbleStyles = createStyles(({ colors }) => ({
    bubble: {
        flexShrink: 1,
        minWidth: 44,
        paddingHorizontal: spacing.md + 2,
        paddingVertical: spacing.sm + 1,
        borderRadius: radius.card,
        borderCurve: 'continuous',
    },
    incoming: { backgroundColor: colors.card },
    own: { backgroundColor: colors.primary },
    hidden: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
    },
    incomingTail: { borderBottomLeftRadius: radius.small / 2 },
    ownTail: { borderBottomRightRadius: radius.small / 2 },
}));
