import { createHmac } from 'node:crypto';

/**
 * Hashes a guessable `value` (a code, an address) with the server's `secret`,
 * so that a copy of the database alone cannot be searched for it.
 */
export function hashWithSecret(secret: string, value: string): Buffer {
    return createHmac('sha256', secret).update(value).digest();
}
