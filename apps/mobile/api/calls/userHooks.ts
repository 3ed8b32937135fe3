import {
    focusManager,
    useMutation,
    type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { type Services, useServices } from '@/api/services';
import type { User, UserChanges } from '@/api/types';
import type { PickedPhoto } from '@/platform/photos';
import { setUser, useUserStore } from '@/stores/sessionStore';
import { presentInfoToast } from '@/toast';

/** Leaderboards and chats hold their own copies of the name and icon. */
function applySavedUser({ queryClient }: Services, user: User): void {
    setUser(user);
    void queryClient.invalidateQueries({ queryKey: queryKeys.boards() });
}

/** The caller shows the error. */
export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
    const services = useServices();
    return useMutation({
        // Quick taps on a switch must reach the server in order.
        scope: { id: 'updateUser' },
        mutationFn: async (changes) =>
            (await services.api.updateMe(null, changes)).data,
        onSuccess: (user) => applySavedUser(services, user),
    });
}

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export function useUploadPhoto(
    onProgress: (fraction: number) => void
): UseMutationResult<User, Error, PickedPhoto> {
    const services = useServices();
    return useMutation({
        async mutationFn({ jpegBase64 }) {
            onProgress(0);
            const bytes = Uint8Array.from(atob(jpegBase64), (character) =>
                character.charCodeAt(0)
            );
            // The generated uploadPhoto types its body as a string, which
            // would be sent as UTF-8; an ArrayBuffer is sent unchanged.
            const { data } = await services.api.put<User>(
                '/me/photo',
                bytes.buffer,
                {
                    // Android refuses a body without a Content-Type.
                    headers: { 'Content-Type': 'image/jpeg' },
                    onUploadProgress: ({ progress = 0 }) =>
                        onProgress(progress),
                }
            );
            return data;
        },
        onSuccess: (user) => applySavedUser(services, user),
    });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
    const { api, session } = useServices();
    return useMutation({
        async mutationFn() {
            await session.endAfter(() => api.deleteMe());
            presentInfoToast('Your account has been deleted.');
        },
    });
}

/** Picks up changes made on another phone; a failure keeps the stored user. */
export async function refreshUser({ api }: Services): Promise<void> {
    const storedUser = useUserStore.getState().user;
    const response = await api.getMe().catch(() => null);
    // A save or a sign-out during the request is newer than its answer.
    if (response && useUserStore.getState().user === storedUser) {
        setUser(response.data);
    }
}

export function useUserRefreshOnForeground(): void {
    const services = useServices();
    useEffect(
        () =>
            focusManager.subscribe((isFocused) => {
                if (isFocused) {
                    void refreshUser(services);
                }
            }),
        [services]
    );
}
