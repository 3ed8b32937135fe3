import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetControls } from '@/hooks/useSheet';
import { spacing } from '@/theme';

export interface MenuAction {
    title: string;
    icon: IconName;
    isDestructive?: boolean;
    /** Runs after the sheet has closed. */
    onSelect: () => void;
}

interface MenuSheetProps {
    sheet: SheetControls;
    header?: ReactNode;
    actions: MenuAction[];
}

export function MenuSheet({
    sheet,
    header,
    actions,
}: MenuSheetProps): ReactNode {
    return (
        <Sheet sheet={sheet}>
            {header}
            <RowGroup style={styles.rows}>
                {actions.map(({ onSelect, ...rowProps }) => (
                    <Row
                        key={rowProps.title}
                        {...rowProps}
                        onPress={() => sheet.close(onSelect)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.lg, borderRadius: 0 },
});
