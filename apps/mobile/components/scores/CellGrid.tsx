import type { CellColor } from '@daymedal/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Reveal } from '@/components/scores/Reveal';
import { useTheme } from '@/theme';

const METRICS = {
    small: { maxCellSize: 6, gap: 1, maxHeight: 41 },
    large: { maxCellSize: 34, gap: 4, maxHeight: 196 },
};

interface CellGridProps {
    rows: CellColor[][];
    size: keyof typeof METRICS;
    isAnimated: boolean;
}

export function CellGrid({ rows, size, isAnimated }: CellGridProps): ReactNode {
    const { colors } = useTheme();
    const { maxCellSize, gap, maxHeight } = METRICS[size];
    const cellSize = Math.max(
        1,
        Math.min(maxCellSize, Math.floor((maxHeight + gap) / rows.length) - gap)
    );
    const cellStyle = {
        width: cellSize,
        height: cellSize,
        borderRadius: cellSize * 0.22,
    };

    return (
        <View style={{ gap }}>
            {rows.map((row, rowIndex) => (
                <View key={rowIndex} style={[styles.row, { gap }]}>
                    {row.map((color, columnIndex) => (
                        <Reveal
                            key={columnIndex}
                            isAnimated={isAnimated}
                            index={rowIndex + columnIndex}
                            style={[
                                cellStyle,
                                {
                                    backgroundColor:
                                        color === 'empty'
                                            ? colors.outline
                                            : colors.cell[color],
                                },
                            ]}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
