import { expect, it } from 'vitest';

import { normalizeText } from './normalizeText';

it.each([
    ['line breaks', 'a \r\n\r\n b\rc\u2028d', 'a\nb\nc\nd'],
    ['spaces', ' a\u00A0\u202F\tb\u3000c ', 'a b c'],
    ['invisible characters', '\uFEFFa\u200B\u200F\u2068b⬛\uFE0F', 'ab⬛'],
    ['NUL', 'a\u0000b', 'ab'],
    ['lone surrogates', 'a\uDFE9🟩\uD83Db', 'a🟩b'],
    ['digits of other scripts', '٢۰२๙', '2029'],
    ['full-width characters', 'Ｗｏｒｄｌｅ ３／６', 'Wordle 3/6'],
    ['keycaps', '50,0001\uFE0F\u20E3', '50,000①'],
    [
        'known shortcodes',
        ':fish::unknown::six: 1:04:07',
        '🐟:unknown:⑥ 1:04:07',
    ],
    ['quote markers', '> a\n>\n> > b', 'a\nb'],
])('normalizes %s', (_kind, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
});
