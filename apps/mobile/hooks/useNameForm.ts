import {
    countCodePoints,
    getNameError,
    MAX_USER_NAME_LENGTH,
    normalizeName,
} from '@daymedal/domain';
import { useState } from 'react';

import { useUpdateUser } from '@/api/calls/userHooks';
import { getErrorMessage } from '@/api/errors';
import { playHaptic } from '@/haptics';
import { useUser } from '@/hooks/useUser';

export interface NameForm {
    text: string;
    characterCount: number;
    error: string | null;
    hasChanges: boolean;
    isSaving: boolean;
    changeText: (text: string) => void;
    submit: () => void;
}

export function useNameForm(onSaved: () => void): NameForm {
    const user = useUser();
    const update = useUpdateUser();
    const [text, setText] = useState(user.name);
    const [submitError, setSubmitError] = useState<string | null>(null);
    const name = normalizeName(text);
    const nameError = getNameError(name, MAX_USER_NAME_LENGTH);
    const characterCount = countCodePoints(name);

    function showError(message: string): void {
        playHaptic('error');
        setSubmitError(message);
    }

    return {
        text,
        characterCount,
        error: characterCount > MAX_USER_NAME_LENGTH ? nameError : submitError,
        hasChanges: name !== user.name,
        isSaving: update.isPending,
        changeText(nextText) {
            setText(nextText);
            setSubmitError(null);
        },
        submit() {
            if (nameError) {
                showError(nameError);
            } else if (name === user.name) {
                onSaved();
            } else {
                setSubmitError(null);
                update.mutate(
                    { name },
                    {
                        onSuccess: onSaved,
                        onError: (error) => showError(getErrorMessage(error)),
                    }
                );
            }
        },
    };
}
