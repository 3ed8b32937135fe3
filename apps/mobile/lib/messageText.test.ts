import { isEmojiOnly, splitMessageText } from '@/lib/messageText';

describe('splitMessageText', () => {
    it('separates mentions and links, without the final period', () => {
        const mentions = [{ userId: 'maya', start: 0, length: 5 }];

        expect(splitMessageText('@Maya see example.com/a.', mentions)).toEqual([
            { type: 'mention', text: '@Maya' },
            { type: 'plain', text: ' see ' },
            {
                type: 'link',
                text: 'example.com/a',
                url: 'https://example.com/a',
            },
            { type: 'plain', text: '.' },
        ]);
    });

    it('lowers the case of a capitalized scheme', () => {
        expect(splitMessageText('Http://example.com/A', [])).toEqual([
            {
                type: 'link',
                text: 'Http://example.com/A',
                url: 'http://example.com/A',
            },
        ]);
    });

    it.each([
        'javascript:alert(1)',
        'ftp://example.com',
        'file:///notes.txt',
        'mailto:maya@example.com',
        'maya@example.com',
    ])('leaves %s as plain text', (text) => {
        expect(splitMessageText(text, [])).toEqual([{ type: 'plain', text }]);
    });

    it('finds no link inside a mentioned name', () => {
        const mentions = [{ userId: 'will', start: 0, length: 10 }];

        expect(splitMessageText('@will.i.am', mentions)).toEqual([
            { type: 'mention', text: '@will.i.am' },
        ]);
    });
});

describe('isEmojiOnly', () => {
    it.each(['🎉', '❤️ 🔥', '👍🏽👨‍👩‍👧‍👦🇳🇿', '1️⃣'])('accepts %s', (text) => {
        expect(isEmojiOnly(text)).toBe(true);
    });

    it.each(['', '3', 'Yes 🎉', '🟩🟩🟩🟩🟩'])('rejects %j', (text) => {
        expect(isEmojiOnly(text)).toBe(false);
    });
});
