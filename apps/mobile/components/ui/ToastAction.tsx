import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui/Button';

export interface ToastActionProps {
    label: string;
    onClick: () => void;
}

export function ToastAction({
    toastId,
    label,
    onClick,
}: ToastActionProps & { toastId: string }): ReactNode {
    function handlePress(): void {
        toast.dismiss(toastId);
        onClick();
    }

    return <Button label={label} size="small" onPress={handlePress} />;
}
