import { parseInstallReferrer, parseInviteLink } from '@/lib/inviteLinks';

describe('parseInviteLink', () => {
    it.each([
        'https://daymedal.example/join/KQTM-4827',
        'https://daymedal.example/join/kqtm4827/?utm_source=chat#top',
        'https://daymedal.example/join/KQTM-4827).',
        'https://daymedal.example/join/KQTM%2D4827',
        'daymedal://join/KQTM-4827',
        'daymedal:///join/KQTM-4827',
    ])('reads the code of %s', (url) => {
        expect(parseInviteLink(url)).toEqual({ code: 'KQTM-4827' });
    });

    it('gives no code for a link that was cut short', () => {
        expect(parseInviteLink('daymedal://join/KQTM-48')).toEqual({
            code: null,
        });
    });

    it.each([
        '',
        'daymedal://',
        'daymedal://dataUrl=daymedalShareKey#text',
        'daymedal://dataUrl=https://daymedal.example/join/KQTM-4827',
        'exp+daymedal://expo-development-client/?url=http://192.168.1.2:8081/join/KQTM-4827',
        'https://daymedal.example/privacy?next=/join/KQTM-4827',
    ])('ignores %j', (url) => {
        expect(parseInviteLink(url)).toBeNull();
    });
});

describe('parseInstallReferrer', () => {
    it.each([
        ['invite=KQTM-4827', 'KQTM-4827'],
        ['utm_source=chat&invite=kqtm4827', 'KQTM-4827'],
        ['utm_source=google-play&utm_campaign=sale-2027', null],
        ['', null],
    ])('reads %j as %j', (referrer, expected) => {
        expect(parseInstallReferrer(referrer)).toBe(expected);
    });
});
