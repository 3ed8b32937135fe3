import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetControls } from '@/hooks/useSheet';
import { spacing } from '@/theme';

interface ConfirmSheetProps {
    sheet: SheetControls;
    title: string;
    description: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    /** Runs after the sheet has closed. */
    onConfirm: () => void;
}

export function ConfirmSheet({
    sheet,
    title,
    description,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
}: ConfirmSheetProps): ReactNode {
    return (
        <Sheet sheet={sheet}>
            <Heading variant="title" title={title} description={description} />
            <View style={styles.buttons}>
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'danger' : 'primary'}
                    onPress={() => sheet.close(onConfirm)}
                />
                <Button
                    label={cancelLabel}
                    variant="plain"
                    onPress={() => sheet.close()}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });
