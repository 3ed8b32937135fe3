import { useState } from 'react';

import { useUpdateUser, useUploadPhoto } from '@/api/calls/userHooks';
import { getErrorMessage } from '@/api/errors';
import { useServices } from '@/api/services';
import type { ProfileColor, User } from '@/api/types';
import { playHaptic } from '@/haptics';
import { useUser } from '@/hooks/useUser';
import type { PickedPhoto } from '@/platform/photos';

/** The icons that are on screen without scrolling. */
const SUGGESTED_ICON_COUNT = 10;

export interface IconForm {
    /** `iconId` is null while a photo is chosen. */
    profile: Pick<User, 'iconId' | 'iconColor' | 'photoUrl'>;
    pickedPhoto: PickedPhoto | null;
    isPickingPhoto: boolean;
    isPhotoAccessDenied: boolean;
    /** From 0 to 1 during an upload, otherwise null. */
    uploadProgress: number | null;
    error: string | null;
    hasChanges: boolean;
    isSaving: boolean;
    isSaved: boolean;
    selectIcon: (iconId: number) => void;
    selectColor: (iconColor: ProfileColor) => void;
    pickPhoto: () => Promise<void>;
    submit: () => void;
}

export function useIconForm(): IconForm {
    const { adapters } = useServices();
    const user = useUser();
    const [iconId, setIconId] = useState(
        () => user.iconId ?? Math.floor(Math.random() * SUGGESTED_ICON_COUNT)
    );
    const [iconColor, setIconColor] = useState(user.iconColor);
    const [photoUrl, setPhotoUrl] = useState(user.photoUrl);
    const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
    const [isPickingPhoto, setIsPickingPhoto] = useState(false);
    const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
    const [uploadProgress, setUploadProgress] = useState(0);
    const [error, setError] = useState<string | null>(null);
    const [isSaved, setIsSaved] = useState(false);
    const update = useUpdateUser();
    const upload = useUploadPhoto(setUploadProgress);
    const isIconChanged =
        photoUrl !== user.photoUrl ||
        iconId !== user.iconId ||
        iconColor !== user.iconColor;
    const hasChanges = pickedPhoto !== null || (!photoUrl && isIconChanged);

    function showError(message: string): void {
        playHaptic('error');
        setError(message);
    }

    function switchToIcon(): void {
        playHaptic('selection');
        setPhotoUrl(null);
        setPickedPhoto(null);
        setError(null);
    }

    function selectIcon(nextIconId: number): void {
        switchToIcon();
        setIconId(nextIconId);
    }

    return {
        profile: {
            iconId: photoUrl || pickedPhoto ? null : iconId,
            iconColor,
            photoUrl,
        },
        pickedPhoto,
        isPickingPhoto,
        isPhotoAccessDenied,
        uploadProgress: upload.isPending ? uploadProgress : null,
        error,
        hasChanges,
        isSaving: update.isPending || upload.isPending,
        isSaved,
        selectIcon,
        selectColor(nextIconColor) {
            switchToIcon();
            setIconColor(nextIconColor);
        },
        async pickPhoto() {
            setError(null);
            setIsPickingPhoto(true);
            const result = await adapters.photos.pickPhoto().catch(() => null);
            setIsPickingPhoto(false);
            setIsPhotoAccessDenied(result === 'denied');
            if (result === null) {
                showError('Couldn’t read that photo. Pick another.');
            } else if (typeof result !== 'string') {
                setPickedPhoto(result);
            }
        },
        submit() {
            const callbacks = {
                onSuccess: () => setIsSaved(true),
                onError: (cause: Error) => showError(getErrorMessage(cause)),
            };
            setError(null);
            if (pickedPhoto) {
                upload.mutate(pickedPhoto, callbacks);
            } else if (hasChanges) {
                update.mutate({ iconId, iconColor }, callbacks);
            } else {
                setIsSaved(true);
            }
        },
    };
}
