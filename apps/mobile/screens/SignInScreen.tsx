import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignInIntro } from '@/components/auth/SignInIntro';
import { PendingInviteCard } from '@/components/invites/PendingInviteCard';
import { SharedScoresNotice } from '@/components/paste/SharedScoresNotice';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { usePendingInvite } from '@/hooks/usePendingInvite';
import { useSignInForm } from '@/hooks/useSignInForm';
import type { ScreenProps } from '@/navigation/routes';
import { useSharedScoresStore } from '@/stores/sharedScoresStore';
import { sizes, spacing } from '@/theme';

const MAX_FOOTNOTE_WIDTH = 320;
/** In a shorter window, a card would push the form off the screen. */
const MIN_FULL_INTRO_HEIGHT = 780;
/** Keeps an error and the button below the field above the keyboard. */
const KEYBOARD_OFFSET = sizes.control * 2 + spacing.xl;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
    const form = useSignInForm((email) =>
        navigation.navigate('VerifyCode', { email })
    );
    const pendingInvite = usePendingInvite();
    const hasSharedScores = useSharedScoresStore(
        (state) => state.scores.length > 0
    );
    const hasCard = pendingInvite !== null || hasSharedScores;
    const { height } = useWindowDimensions();

    return (
        <Screen
            hasHeader={false}
            bottomOffset={KEYBOARD_OFFSET}
            contentContainerStyle={styles.content}
        >
            <View style={styles.topSpacer} />
            <SignInIntro
                isCompact={hasCard && height < MIN_FULL_INTRO_HEIGHT}
            />
            {pendingInvite && <PendingInviteCard {...pendingInvite} />}
            <SharedScoresNotice />
            <View style={styles.form}>
                <TextField
                    label="Email address"
                    placeholder="you@example.com"
                    value={form.emailText}
                    error={form.emailError}
                    onChangeText={form.changeEmail}
                    onSubmitEditing={form.requestCode}
                    inputMode="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="send"
                />
                {form.isRateLimited && (
                    <Button
                        label="I already have a code"
                        variant="tinted"
                        onPress={form.enterExistingCode}
                    />
                )}
                <Button
                    label="Email me a code"
                    isLoading={form.isRequestingCode}
                    onPress={form.requestCode}
                />
                {/* Above the button, which can be the last thing in view. */}
                <ErrorText message={form.passkeyError} />
                <Button
                    label="Use a passkey"
                    icon="account-key-outline"
                    variant="tinted"
                    isLoading={form.isUsingPasskey}
                    onPress={form.signInWithPasskey}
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
    form: { gap: spacing.md },
    footnote: {
        flexGrow: 2,
        justifyContent: 'flex-end',
        maxWidth: MAX_FOOTNOTE_WIDTH,
        alignSelf: 'center',
    },
});
