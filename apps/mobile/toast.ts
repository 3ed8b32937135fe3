import { toast } from 'sonner-native';

import { playHaptic } from '@/haptics';

interface ToastOptions {
    description?: string;
    action?: { label: string; onClick: () => void };
}

/** A toast with an action stays long enough to be read and reached. */
const ACTION_TOAST_DURATION_MS = 8000;

function addDuration(
    options?: ToastOptions
): ToastOptions & { duration?: number } {
    return options?.action
        ? { ...options, duration: ACTION_TOAST_DURATION_MS }
        : { ...options };
}

export function showToast(message: string, options?: ToastOptions): void {
    toast.info(message, addDuration(options));
}

export function showSuccessToast(
    message: string,
    options?: ToastOptions
): void {
    playHaptic('success');
    toast.success(message, addDuration(options));
}

export function showErrorToast(message: string, options?: ToastOptions): void {
    playHaptic('error');
    toast.error(message, addDuration(options));
}

export function showStorageErrorToast(): void {
    showErrorToast('Couldn’t save that on this phone.', {
        description: 'Free some storage and try again.',
    });
}
