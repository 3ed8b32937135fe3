import { describe, expect, it } from 'vitest';

import {
    getNameError,
    isValidEmail,
    normalizeEmail,
    normalizeName,
} from './userInput';

describe('email addresses', () => {
    it('ignores case, surrounding spaces and zero-width characters', () => {
        expect(normalizeEmail(' \u200BAda@Example.COM\n')).toBe(
            'ada@example.com'
        );
    });

    it.each(["o'neil+games@mail.example.co.uk", 'zoë@bücher.example'])(
        'accepts %s',
        (email) => {
            expect(isValidEmail(email)).toBe(true);
        }
    );

    it.each(['ada', 'ada@example', 'a@x.com,b@y.com', 'a b@example.com'])(
        'rejects %s',
        (email) => {
            expect(isValidEmail(email)).toBe(false);
        }
    );
});

describe('names', () => {
    it('collapses whitespace and line breaks', () => {
        expect(normalizeName('  Book \n club ')).toBe('Book club');
    });

    it('counts an emoji as one character', () => {
        expect(getNameError('🦊'.repeat(30), 30)).toBeNull();
    });

    it('names the limit of a name that is too long', () => {
        expect(getNameError('a'.repeat(31), 30)).toBe(
            'Use 30 characters or fewer.'
        );
    });

    it('rejects a name of invisible characters', () => {
        expect(getNameError('\u200B\u3164', 30)).toBe('Enter a name.');
    });
});
