import { toast } from 'sonner-native';

import { playHaptic } from '@/haptics';

interface ToastOptions {
    description?: string;
    action?: { label: string; onClick: () => void };
}

export function showToast(message: string, options?: ToastOptions): void {
    toast.info(message, options);
}

export function showSuccessToast(
    message: string,
    options?: ToastOptions
): void {
    playHaptic('success');
    toast.success(message, options);
}

export function showErrorToast(message: string, options?: ToastOptions): void {
    playHaptic('error');
    toast.error(message, options);
}

export function showStorageErrorToast(): void {
    showErrorToast('Couldn’t save that on this phone.', {
        description: 'Free some storage and try again.',
    });
}
