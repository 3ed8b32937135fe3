import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/api/services';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useHasClipboardText } from '@/hooks/useHasClipboardText';
import { palette, sizes } from '@/theme';

interface PasteButtonProps extends Pick<
    ButtonProps,
    'label' | 'variant' | 'size'
> {
    /** Receives an empty string for an empty or refused clipboard. */
    onPaste: (text: string) => void;
}

/** Reads the clipboard when pressed, through the iOS control where it exists. */
export function PasteButton({
    onPaste,
    size = 'large',
    ...buttonProps
}: PasteButtonProps): ReactNode {
    const { clipboard } = useServices().adapters;
    const hasText = useHasClipboardText();

    // iOS disables its control while there is no text, and explains nothing.
    if (clipboard.SystemPasteButton && hasText) {
        return (
            <clipboard.SystemPasteButton
                acceptedContentTypes={['plain-text', 'url']}
                backgroundColor={palette.primary}
                foregroundColor={palette.onPrimary}
                cornerStyle="capsule"
                onPress={(content) =>
                    onPaste(content.type === 'text' ? content.text : '')
                }
                style={styles[size]}
            />
        );
    }
    return (
        <Button
            {...buttonProps}
            size={size}
            icon="content-paste"
            onPress={() => void clipboard.readText().then(onPaste)}
        />
    );
}

// The system control has no intrinsic size.
const styles = StyleSheet.create({
    large: { height: sizes.control },
    small: { height: sizes.touchTarget, width: 112 },
});
