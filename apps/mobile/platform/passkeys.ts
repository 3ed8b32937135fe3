import { create, get } from 'react-native-passkeys';

import type {
    PasskeyAssertion,
    PasskeyRegistration,
    PasskeyRegistrationOptions,
    PasskeySignInOptions,
} from '@/api/types';
import { classifyPasskeyError, type PasskeyFailure } from '@/lib/passkeyErrors';

export interface PasskeysAdapter {
    createCredential(
        options: PasskeyRegistrationOptions
    ): Promise<PasskeyRegistration | PasskeyFailure>;
    getAssertion(
        options: PasskeySignInOptions
    ): Promise<PasskeyAssertion | PasskeyFailure>;
}

export const phonePasskeys: PasskeysAdapter = {
    createCredential: (options) =>
        create(options).then(
            (credential) => credential ?? 'cancelled',
            classifyPasskeyError
        ),
    getAssertion: (options) =>
        get(options).then(
            (assertion) => assertion ?? 'cancelled',
            classifyPasskeyError
        ),
};
