import * as Clipboard from 'expo-clipboard';
import type { ComponentType } from 'react';

export interface ClipboardAdapter {
    /** Prompts on iOS; a refusal reads as an empty string. */
    readText(): Promise<string>;
    /** Never prompts. */
    hasText(): Promise<boolean>;
    copyText(text: string): Promise<unknown>;
    /** The iOS control that pastes without a prompt, where it exists. */
    SystemPasteButton: ComponentType<Clipboard.ClipboardPasteButtonProps> | null;
}

export const phoneClipboard: ClipboardAdapter = {
    readText: () => Clipboard.getStringAsync(),
    hasText: Clipboard.hasStringAsync,
    copyText: (text) => Clipboard.setStringAsync(text),
    SystemPasteButton: Clipboard.isPasteButtonAvailable
        ? Clipboard.ClipboardPasteButton
        : null,
};
