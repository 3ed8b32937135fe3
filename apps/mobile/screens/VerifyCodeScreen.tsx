import {
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@daymedal/domain';
import { type ReactNode, useState } from 'react';

import {
    useRequestSignInCode,
    useVerifySignInCode,
} from '@/api/calls/authHooks';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { SignInCodeField } from '@/components/auth/SignInCodeField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/haptics';
import { useCooldown } from '@/hooks/useCooldown';
import { readSignInCode } from '@/lib/signInCode';
import type { ScreenProps } from '@/navigation/routes';
import { presentSuccessToast } from '@/toast';

const RESEND_COOLDOWN_SECONDS = 30;

export function VerifyCodeScreen({
    route,
}: ScreenProps<'VerifyCode'>): ReactNode {
    const { email } = route.params;
    const [code, setCode] = useState('');
    const verification = useVerifySignInCode(email);
    const codeRequest = useRequestSignInCode();
    const { remainingSeconds, restart } = useCooldown(RESEND_COOLDOWN_SECONDS);
    const error = verification.error ?? codeRequest.error;
    const isCodeRefused = hasErrorCode(error, 'signInCodeInvalid');

    function verifyCode(completeCode: string): void {
        codeRequest.reset();
        verification.mutate(completeCode, {
            onError: () => playHaptic('error'),
        });
    }

    function changeCode(text: string): void {
        const nextCode = readSignInCode(code, text);
        // Each request uses up one of the code's tries.
        if (verification.isPending || nextCode === code) {
            return;
        }
        setCode(nextCode);
        if (nextCode.length === SIGN_IN_CODE_LENGTH) {
            verifyCode(nextCode);
        } else {
            verification.reset();
        }
    }

    function resendCode(): void {
        verification.reset();
        codeRequest.mutate(email, {
            onSuccess() {
                setCode('');
                restart();
                presentSuccessToast('New code sent');
            },
        });
    }

    return (
        <Screen
            footer={
                <Button
                    label="Sign in"
                    isDisabled={
                        code.length < SIGN_IN_CODE_LENGTH || isCodeRefused
                    }
                    isLoading={verification.isPending}
                    onPress={() => verifyCode(code)}
                />
            }
        >
            <Heading
                title="Check your email"
                description={`We sent a code to ${email}.\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
            />
            <SignInCodeField
                code={code}
                isInvalid={isCodeRefused}
                onChangeText={changeCode}
            />
            <ErrorText message={error && getErrorMessage(error)} />
            {isCodeRefused && (
                <Text variant="caption" color="secondaryText" isCentered>
                    Use the code in the latest email. After five wrong tries you
                    need a new one.
                </Text>
            )}
            <Button
                label={
                    remainingSeconds > 0
                        ? `Send a new code in ${remainingSeconds}s`
                        : 'Send a new code'
                }
                variant="plain"
                size="small"
                isDisabled={remainingSeconds > 0}
                isLoading={codeRequest.isPending}
                onPress={resendCode}
            />
        </Screen>
    );
}
