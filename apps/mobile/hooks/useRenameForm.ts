import {
    countCodePoints,
    getNameError,
    MAX_BOARD_NAME_LENGTH,
    normalizeName,
} from '@daymedal/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useRenameBoard } from '@/api/calls/leaderboardHooks';
import { getErrorMessage } from '@/api/errors';
import { presentSuccessToast } from '@/toast';

export interface RenameForm {
    name: string;
    /** Of the name as it would be saved. */
    nameLength: number;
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
    const normalizedName = normalizeName(name);
    const isChanged = normalizedName !== savedName;

    function save(): void {
        const nameError = getNameError(normalizedName, MAX_BOARD_NAME_LENGTH);
        setError(nameError);
        if (nameError || !isChanged || renameBoard.isPending) {
            return;
        }
        renameBoard.mutate(normalizedName, {
            onSuccess() {
                // Text typed during the request stays, as an unsaved change.
                setDraft((current) => (current === name ? null : current));
                Keyboard.dismiss();
                presentSuccessToast('Name saved');
            },
            onError: (failure) => setError(getErrorMessage(failure)),
        });
    }

    return {
        name,
        nameLength: countCodePoints(normalizedName),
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
