import { classifyPasskeyError } from '@/lib/passkeyErrors';

describe('classifyPasskeyError', () => {
    it.each([
        [{ code: 'ERR_USER_CANCELLED' }, 'cancelled'],
        [{ code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
        [{ message: 'DomError: NotAllowedError - Cancelled' }, 'cancelled'],
        [{ code: 'Passkey Get', message: 'NoCredentials' }, 'noCredentials'],
        [{ message: 'DomError: InvalidStateError - x' }, 'unavailable'],
        [{ code: 'ERR_BIOMETRIC' }, 'unavailable'],
        [{ message: 'NotConfigured' }, 'unavailable'],
    ])('reads %j as %s', (fields, expected) => {
        const error = Object.assign(new Error(), fields);

        expect(classifyPasskeyError(error)).toBe(expected);
    });
});
