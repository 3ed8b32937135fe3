import { readSignInCode } from '@/lib/signInCode';

describe('readSignInCode', () => {
    it.each([
        ['a typed digit', '12', '123', '123'],
        ['a deleted digit', '123456', '12345', '12345'],
        ['a typed letter', '123456', '123456a', '123456'],
        ['a code with a space', '', '123 456', '123456'],
        ['a code with a dash', '', ' 123–456\n', '123456'],
        ['digits spaced one by one', '', '1 2 3 4 5 6', '123456'],
        ['full-width digits', '', '１２３４５６', '123456'],
        ['Arabic digits', '12', '12٣٤', '1234'],
        ['Persian digits', '', '۰۱۲۷۸۹', '012789'],
        ['a sentence', '', 'Valid for 10 minutes: 012345.', '012345'],
        ['a paste after typed digits', '98', '98123456', '123456'],
        ['a paste after a complete code', '111111', '111111222 333', '222333'],
        ['autofill over its first digits', '12', '123456', '123456'],
        ['a digit after a complete code', '111111', '1111112', '2'],
    ])('reads %s', (_name, previousCode, text, expected) => {
        expect(readSignInCode(previousCode, text)).toBe(expected);
    });
});
