import { isValidEmail, normalizeEmail } from '@daymedal/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useRequestSignInCode } from '@/api/calls/authHooks';
import { useSignInWithPasskey } from '@/api/calls/passkeyHooks';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { playHaptic } from '@/haptics';
import { PASSKEY_FAILURE_MESSAGES } from '@/lib/passkeyErrors';
import { useUserStore } from '@/stores/sessionStore';

interface SignInForm {
    emailText: string;
    emailError: string | null;
    passkeyError: string | null;
    isRequestingCode: boolean;
    /** No new code can be sent, but the latest one may still be valid. */
    isRateLimited: boolean;
    isUsingPasskey: boolean;
    changeEmail: (text: string) => void;
    requestCode: () => void;
    enterExistingCode: () => void;
    signInWithPasskey: () => void;
}

export function useSignInForm(
    openCodeScreen: (email: string) => void
): SignInForm {
    const expiredUser = useUserStore((state) => state.user);
    const [emailText, setEmailText] = useState(expiredUser?.email ?? '');
    const [emailError, setEmailError] = useState<string | null>(null);
    const [passkeyError, setPasskeyError] = useState<string | null>(null);
    const codeRequest = useRequestSignInCode();
    const passkeySignIn = useSignInWithPasskey();
    const email = normalizeEmail(emailText);

    function clearErrors(): void {
        setEmailError(null);
        setPasskeyError(null);
    }

    function showEmailError(message: string): void {
        playHaptic('error');
        setEmailError(message);
    }

    function showPasskeyError(message: string | null): void {
        if (message) {
            playHaptic('error');
            setPasskeyError(message);
        }
    }

    return {
        emailText,
        emailError,
        passkeyError,
        isRequestingCode: codeRequest.isPending,
        isRateLimited:
            codeRequest.variables === email &&
            hasErrorCode(codeRequest.error, 'tooManySignInCodes'),
        isUsingPasskey: passkeySignIn.isPending,
        changeEmail(text) {
            setEmailText(text);
            clearErrors();
        },
        requestCode() {
            clearErrors();
            if (!isValidEmail(email)) {
                showEmailError('Enter a valid email address.');
            } else if (!codeRequest.isPending) {
                codeRequest.mutate(email, {
                    onSuccess: () => openCodeScreen(email),
                    onError: (error) => showEmailError(getErrorMessage(error)),
                });
            }
        },
        enterExistingCode: () => openCodeScreen(email),
        signInWithPasskey() {
            clearErrors();
            // It would cover the passkey's error.
            Keyboard.dismiss();
            passkeySignIn.mutate(undefined, {
                onSuccess: (failure) =>
                    showPasskeyError(
                        failure && PASSKEY_FAILURE_MESSAGES[failure]
                    ),
                onError: (error) => showPasskeyError(getErrorMessage(error)),
            });
        },
    };
}
