import { isValidEmail, normalizeEmail } from '@daymedal/domain';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestSignInCode } from '@/api/calls/authHooks';
import { useSignInWithPasskey } from '@/api/calls/passkeyHooks';
import { getErrorMessage } from '@/api/errors';
import mark from '@/assets/brand/mark.png';
import { PendingInviteCard } from '@/components/invites/PendingInviteCard';
import { SharedScoresNotice } from '@/components/paste/SharedScoresNotice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { playHaptic } from '@/haptics';
import { usePendingInvite } from '@/hooks/usePendingInvite';
import { PASSKEY_FAILURE_MESSAGES } from '@/lib/passkeyErrors';
import type { ScreenProps } from '@/navigation/routes';
import { useUserStore } from '@/stores/sessionStore';
import { sizes, spacing } from '@/theme';

const MARK_SIZE = 76;
const MAX_FOOTNOTE_WIDTH = 320;
/** Keeps an error and the button below the field above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.control * 2 + spacing.xl;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
    const expiredUser = useUserStore((state) => state.user);
    const [emailText, setEmailText] = useState(expiredUser?.email ?? '');
    const [emailError, setEmailError] = useState<string | null>(null);
    const codeRequest = useRequestSignInCode();
    const passkeySignIn = useSignInWithPasskey();
    const pendingInvite = usePendingInvite();

    function showEmailError(message: string): void {
        playHaptic('error');
        setEmailError(message);
    }

    function requestCode(): void {
        const email = normalizeEmail(emailText);
        passkeySignIn.reset();
        if (!isValidEmail(email)) {
            showEmailError('Enter a valid email address.');
        } else if (!codeRequest.isPending) {
            setEmailError(null);
            codeRequest.mutate(email, {
                onSuccess: () => navigation.navigate('VerifyCode', { email }),
                onError: (error) => showEmailError(getErrorMessage(error)),
            });
        }
    }

    return (
        <Screen
            hasHeader={false}
            bottomOffset={KEYBOARD_CLEARANCE}
            contentContainerStyle={styles.content}
        >
            <View style={styles.topSpacer} />
            <Image source={mark} style={styles.mark} />
            <View style={styles.intro}>
                <Text variant="hero" role="heading">
                    {'Who won\ntoday?'}
                </Text>
                <Text color="secondaryText">
                    Daymedal keeps your daily puzzle scores, and your friends’,
                    in one place.
                </Text>
            </View>
            {pendingInvite && <PendingInviteCard {...pendingInvite} />}
            <SharedScoresNotice />
            <View style={styles.form}>
                <TextField
                    label="Email address"
                    placeholder="you@example.com"
                    value={emailText}
                    error={emailError}
                    onChangeText={(text) => {
                        setEmailText(text);
                        setEmailError(null);
                    }}
                    onSubmitEditing={requestCode}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                />
                <Button
                    label="Email me a code"
                    isLoading={codeRequest.isPending}
                    onPress={requestCode}
                />
                <Button
                    label="Use a passkey"
                    icon="account-key-outline"
                    variant="tinted"
                    isLoading={passkeySignIn.isPending}
                    onPress={() => passkeySignIn.mutate()}
                />
                <ErrorText
                    message={
                        passkeySignIn.error
                            ? getErrorMessage(passkeySignIn.error)
                            : passkeySignIn.data &&
                              PASSKEY_FAILURE_MESSAGES[passkeySignIn.data]
                    }
                />
            </View>
            <View style={styles.footnote}>
                <Text variant="caption" color="secondaryText" isCentered>
                    No ads. No tracking. Only your groups see you. Independent
                    of the games’ publishers.
                </Text>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 0, paddingHorizontal: spacing.xl },
    topSpacer: { flexGrow: 1 },
    mark: { width: MARK_SIZE, height: MARK_SIZE },
    intro: { gap: spacing.sm, paddingVertical: spacing.xs },
    form: { gap: spacing.md },
    footnote: {
        flexGrow: 2,
        justifyContent: 'flex-end',
        maxWidth: MAX_FOOTNOTE_WIDTH,
        alignSelf: 'center',
    },
});
