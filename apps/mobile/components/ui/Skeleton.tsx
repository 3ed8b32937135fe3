import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { createStyles, radius, spacing } from '@/theme';

interface SkeletonProps {
    height: number;
    width?: DimensionValue;
    borderRadius?: number;
}

export function Skeleton({
    height,
    width = '100%',
    borderRadius = radius.card,
}: SkeletonProps): ReactNode {
    const styles = useStyles();
    return <View style={[styles.block, { width, height, borderRadius }]} />;
}

export function SkeletonRows({
    rowCount,
    leadingSize = 40,
}: {
    rowCount: number;
    /** Null for rows without an avatar or tile. */
    leadingSize?: number | null;
}): ReactNode {
    const styles = useStyles();
    return (
        <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    {leadingSize !== null && (
                        <Skeleton
                            width={leadingSize}
                            height={leadingSize}
                            borderRadius={radius.medium}
                        />
                    )}
                    <View style={styles.lines}>
                        <Skeleton width="45%" height={14} />
                        <Skeleton width="75%" height={12} />
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

const useStyles = createStyles(({ colors }) => ({
    block: { backgroundColor: colors.fill },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
    },
    lines: { flex: 1, gap: spacing.sm },
}));
