import type { ReactNode } from 'react';

import { useServices } from '@/api/services';
import { IconPicker } from '@/components/profile/IconPicker';
import { useIconForm } from '@/hooks/useIconForm';
import type { ScreenProps } from '@/navigation/routes';

export function IconPickerScreen({
    navigation,
    route,
}: ScreenProps<'SetupIcon' | 'EditIcon'>): ReactNode {
    const { adapters } = useServices();
    // In Setup, the saved icon makes the navigator switch to Home.
    const form = useIconForm(
        route.name === 'EditIcon' ? () => navigation.goBack() : undefined
    );
    return (
        <IconPicker
            form={form}
            onOpenSystemSettings={() => adapters.links.openSystemSettings()}
        />
    );
}
