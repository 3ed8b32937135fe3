import {
    getNameError,
    MAX_BOARD_NAME_LENGTH,
    normalizeName,
} from '@daymedal/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useRenameBoard } from '@/api/calls/leaderboardHooks';
import { getErrorMessage } from '@/api/errors';
import { showSuccessToast } from '@/toast';

export interface RenameForm {
    name: string;
    error: string | null;
    isChanged: boolean;
    isSaving: boolean;
    setName: (name: string) => void;
    save: () => void;
}

export function useRenameForm(boardId: string, savedName: string): RenameForm {
    const renameBoard = useRenameBoard(boardId);
    // Null follows `savedName`, which the user's other phone can change.
    const [draft, setDraft] = useState<string | null>(null);
    const [error, setError] = useState<string | null>(null);
    const name = draft ?? savedName;
    const isChanged = normalizeName(name) !== savedName;

    function save(): void {
        const normalizedName = normalizeName(name);
        const nameError = getNameError(normalizedName, MAX_BOARD_NAME_LENGTH);
        setError(nameError);
        if (nameError || !isChanged || renameBoard.isPending) {
            return;
        }
        renameBoard.mutate(normalizedName, {
            onSuccess() {
                setDraft(null);
                Keyboard.dismiss();
                showSuccessToast('Name saved.');
            },
            onError: (failure) => setError(getErrorMessage(failure)),
        });
    }

    return {
        name,
        error,
        isChanged,
        isSaving: renameBoard.isPending,
        setName(nextName) {
            setDraft(nextName);
            setError(null);
        },
        save,
    };
}
