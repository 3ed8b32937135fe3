import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import {
    ToastAction,
    type ToastActionProps,
} from '@/components/ui/ToastAction';
import { playHaptic } from '@/haptics';

interface ToastOptions {
    description?: string;
    action?: ToastActionProps;
}

/** A toast with an action stays long enough to be read and reached. */
const ACTION_TOAST_DURATION_MS = 8000;

function presentToast(
    variant: 'info' | 'success' | 'error',
    message: string,
    { description, action }: ToastOptions = {}
): void {
    const id = randomUUID();
    toast[variant](message, {
        id,
        description,
        duration: action && ACTION_TOAST_DURATION_MS,
        // This slot is beside the text; the library's `action` adds a row.
        close: action && createElement(ToastAction, { ...action, toastId: id }),
    });
    // A toast is a live region, which only Android announces.
    if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibilityWithOptions(
            [message, description].filter(Boolean).join('\n'),
            { queue: true }
        );
    }
}

export function presentInfoToast(
    message: string,
    options?: ToastOptions
): void {
    presentToast('info', message, options);
}

export function presentSuccessToast(
    message: string,
    options?: ToastOptions
): void {
    playHaptic('success');
    presentToast('success', message, options);
}

export function presentErrorToast(
    message: string,
    options?: ToastOptions
): void {
    playHaptic('error');
    presentToast('error', message, options);
}

export function dismissToasts(): void {
    toast.dismiss();
}

export function presentStorageErrorToast(): void {
    presentErrorToast('Couldn’t save that on this phone.', {
        description: 'Free some storage and try again.',
    });
}
