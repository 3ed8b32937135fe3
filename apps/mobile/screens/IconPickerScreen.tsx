import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/api/services';
import { IconPicker } from '@/components/profile/IconPicker';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIconForm } from '@/hooks/useIconForm';
import type { ScreenProps } from '@/navigation/routes';

export function IconPickerScreen({
    navigation,
    route,
}: ScreenProps<'SetupIcon' | 'EditIcon'>): ReactNode {
    const { adapters } = useServices();
    const form = useIconForm();
    // In Setup, the saved icon makes the navigator switch to Home.
    const isEditing = route.name === 'EditIcon';
    const discardGuard = useDiscardGuard(
        isEditing && form.hasChanges && !form.isSaved
    );

    // In an effect, so that the guard above is off before the screen closes.
    useEffect(() => {
        if (isEditing && form.isSaved) {
            navigation.goBack();
        }
    }, [isEditing, form.isSaved, navigation]);

    return (
        <>
            <IconPicker
                form={form}
                onOpenSystemSettings={() => adapters.links.openSystemSettings()}
            />
            <DiscardSheet
                guard={discardGuard}
                title="Discard your new icon?"
                description="It hasn’t been saved."
            />
        </>
    );
}
