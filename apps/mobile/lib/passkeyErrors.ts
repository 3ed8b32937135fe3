/** On iOS, react-native-passkeys refuses without Face ID or Touch ID. */
export const PASSKEY_REQUIREMENTS =
    'face or fingerprint unlock and a password manager';

export const PASSKEY_FAILURE_MESSAGES = {
    cancelled: null,
    noCredentials:
        'There’s no Daymedal passkey on this phone. Sign in with your email, then add one in Settings.',
    unavailable: `Passkeys aren’t working on this phone. Turn on ${PASSKEY_REQUIREMENTS}, or use your email.`,
};

export type PasskeyFailure = keyof typeof PASSKEY_FAILURE_MESSAGES;

/**
 * react-native-passkeys has no common error codes: iOS names the cause in
 * `code`, Android in `message`, and a WebAuthn DOMException in `name`.
 */
export function classifyPasskeyError(
    error: Error & { code?: string | number }
): PasskeyFailure {
    const description = `${error.name} ${error.code} ${error.message}`;
    if (/USER_?CANCELLED|NotAllowedError/i.test(description)) {
        return 'cancelled';
    }
    return description.includes('NoCredentials')
        ? 'noCredentials'
        : 'unavailable';
}
