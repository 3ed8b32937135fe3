import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SHARE_TEXT_CASES } from '../tests/shareTextCases';
import {
    createInviteMessage,
    formatInviteCode,
    INVITE_CODE_LETTERS,
    normalizeInviteCodeInput,
    parseInviteCode,
} from './inviteCode';

const OPTIONS = { seed: 20_270_110, numRuns: 500 };
const LINK = 'https://daymedal.example/join/KQTM-4827';
const MESSAGE = `Join Team 2027 on Daymedal: ${LINK} (code KQTM-4827)`;

const PASTED_FORMS = [
    'KQTM-4827',
    'kqtm4827',
    ' kqtm 4827\n',
    'KQTM – 4827',
    'KQTMー4827',
    'ＫＱＴＭ－４８２７',
    'KQTM-٤٨٢٧',
    '\u200EKQTM\u200B-4827',
    '“KQTM-4827”.',
    LINK,
    `${LINK}/?utm_source=chat`,
    LINK.toLowerCase(),
    'daymedal://join/KQTM-4827',
    'daymedal://join/KQTM%2D4827',
    MESSAGE,
];

const codeCharacters = fc.stringMatching(
    new RegExp(`^[${INVITE_CODE_LETTERS}]{4}[0-9]{4}$`)
);

describe('parseInviteCode', () => {
    it.each([
        ...PASTED_FORMS,
        'K Q T M 4 8 2 7',
        'KQTM 4827 🎉',
        'kqtm 4827?',
        'try KQTM - 4827 tonight',
        'the code is kqtm 4827, see you',
        'Join Team 2027 with KQTM-4827!',
        'Join TEAM-2027 (code KQTM-4827) by year-2028',
        `${LINK} is for TEAM-2027`,
    ])('reads %j', (text) => {
        expect(parseInviteCode(text)).toBe('KQTM-4827');
    });

    it('replaces look-alikes among the digits only', () => {
        expect(parseInviteCode('llkq-oIl7')).toBe('LLKQ-0117');
    });

    it.each([
        '',
        'KQTM-482',
        'KQTM-48271',
        'KQT-48271',
        '4827-KQTM',
        `${LINK}1`,
        'see you next year 2027',
        'HAPPY NEW YEAR 2027',
        'Wordle 2029 3/6',
        'Mini 10:47',
        'https://example.com/news-2027',
        'mail anna1990@example.com',
    ])('gives null for %j', (text) => {
        expect(parseInviteCode(text)).toBeNull();
    });

    it('finds no code in any puzzle result', () => {
        expect(
            SHARE_TEXT_CASES.filter(
                ({ text }) => parseInviteCode(text) !== null
            )
        ).toEqual([]);
    });

    it('reads the code of an invite message whatever the board is named', () => {
        const boardName = fc.oneof(
            fc.string({ unit: 'binary' }),
            fc.constantFrom('code ABCD-1234', '/join/ABCD-1234')
        );

        fc.assert(
            fc.property(codeCharacters, boardName, (characters, name) => {
                const code = formatInviteCode(characters);
                const message = createInviteMessage({
                    boardName: name,
                    gameId: 'wordle',
                    inviteUrl: `https://daymedal.example/join/${code}`,
                    code,
                });

                expect(parseInviteCode(message)).toBe(code);
            }),
            OPTIONS
        );
    });
});

describe('normalizeInviteCodeInput', () => {
    it.each([
        ['', ''],
        ['k', 'K'],
        ['kqtm-', 'KQTM'],
        ['kqtm-o', 'KQTM0'],
        ['kq!é t', 'KQT'],
        ['KQTM-48271', 'KQTM4827'],
        ['KTM-4827', 'KTM4827'],
        ['KQTM4-827', 'KQTM4827'],
        ['1234-56789', '12345678'],
    ])('keeps %j as %j', (text, expected) => {
        expect(normalizeInviteCodeInput(text)).toBe(expected);
    });

    it.each(PASTED_FORMS)('reads %j wherever it is pasted', (form) => {
        const texts = [
            form,
            `AB${form}`,
            `A${form}B`,
            `ABCD-1${form}2`,
            `ABCD-1234${form}`,
        ];

        expect(texts.map((text) => normalizeInviteCodeInput(text))).toEqual(
            Array(5).fill('KQTM4827')
        );
    });

    it('deletes the fourth character when backspace removes the trailing dash', () => {
        expect(normalizeInviteCodeInput('KQTM', 'KQTM')).toBe('KQT');
    });

    it('takes a code that is pasted before the previous one', () => {
        expect(normalizeInviteCodeInput('KQTM-4827ABCD-1234', 'ABCD1234')).toBe(
            'KQTM4827'
        );
    });

    it.each([
        ['KXQTM-4827', 'KXTM4827'],
        ['KQTM-49827', 'KQTM4927'],
        ['KQTM-48279', 'KQTM4827'],
    ])(
        'overwrites one character when a full field becomes %s',
        (text, expected) => {
            expect(normalizeInviteCodeInput(text, 'KQTM4827')).toBe(expected);
        }
    );

    it('keeps the previous characters when a paste holds no code', () => {
        expect(normalizeInviteCodeInput('KQWordle 2029 3/6', 'KQ')).toBe('KQ');
    });

    it('gives at most 8 letters and digits, which formatting leaves unchanged', () => {
        fc.assert(
            fc.property(
                fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
                (text) => {
                    const characters = normalizeInviteCodeInput(text);

                    expect(characters).toMatch(/^[A-Z0-9]{0,8}$/);
                    expect(
                        normalizeInviteCodeInput(formatInviteCode(characters))
                    ).toBe(characters);
                }
            ),
            OPTIONS
        );
    });

    it('gives any code that is typed one lower-case key at a time', () => {
        fc.assert(
            fc.property(codeCharacters, (characters) => {
                const typedCharacters = Array.from(
                    characters.toLowerCase()
                ).reduce(
                    (previous, key) =>
                        normalizeInviteCodeInput(
                            formatInviteCode(previous) + key,
                            previous
                        ),
                    ''
                );

                expect(typedCharacters).toBe(characters);
            }),
            OPTIONS
        );
    });
});

describe('formatInviteCode', () => {
    it.each([
        ['KQT', 'KQT'],
        ['KQTM', 'KQTM-'],
        ['KQTM4', 'KQTM-4'],
        ['KQTM4827', 'KQTM-4827'],
    ])('formats %s as %s', (characters, expected) => {
        expect(formatInviteCode(characters)).toBe(expected);
    });
});

describe('createInviteMessage', () => {
    it('names the board and the game, with the link and the code', () => {
        expect(
            createInviteMessage({
                boardName: 'Family',
                gameId: 'wordle',
                inviteUrl: LINK,
                code: 'KQTM-4827',
            })
        ).toBe(
            'Join Family on Daymedal and play Wordle with us: https://daymedal.example/join/KQTM-4827 (code KQTM-4827)'
        );
    });
});
