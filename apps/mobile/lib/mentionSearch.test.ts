import { findMentionQuery, searchMembers } from '@/lib/mentionSearch';
import { createMember } from '@/tests/support/fixtures';

describe('findMentionQuery', () => {
    it.each([
        ['@', 0],
        ['Your turn @Mary A', 10],
        ['(@ma', 1],
        ['你好＠小', 2],
    ])('finds the query in %j', (text, start) => {
        expect(findMentionQuery({ text, mentions: [] }, text.length)).toEqual({
            start,
            end: text.length,
        });
    });

    it.each(['maya@example', 'Meet @ noon', '@Maya\nhello', 'Hello'])(
        'finds no query in %j',
        (text) => {
            expect(
                findMentionQuery({ text, mentions: [] }, text.length)
            ).toBeUndefined();
        }
    );

    it('ends the query at the caret', () => {
        expect(
            findMentionQuery({ text: '@ma later', mentions: [] }, 3)
        ).toEqual({ start: 0, end: 3 });
    });

    it('finds no query in a mention that was already picked', () => {
        const mentions = [{ userId: 'mary', start: 0, length: 5 }];

        expect(
            findMentionQuery({ text: '@Mary ', mentions }, 6)
        ).toBeUndefined();
    });
});

describe('searchMembers', () => {
    const members = ['Mary Ann', 'Ana', 'Zoë', '🦊 Fox', 'O’Neil'].map((name) =>
        createMember(name)
    );

    it.each([
        ['', ['Mary Ann', 'Ana', 'Zoë', '🦊 Fox', 'O’Neil']],
        ['an', ['Ana', 'Mary Ann']],
        ['MARY a', ['Mary Ann']],
        ['zoe', ['Zoë']],
        ['fox', ['🦊 Fox']],
        ['🦊', ['🦊 Fox']],
        ["o'n", ['O’Neil']],
        ['ary', []],
    ])('matches %j to %j', (query, expectedNames) => {
        expect(
            searchMembers(members, query).map(({ member }) => member.name)
        ).toEqual(expectedNames);
    });

    it('returns the matched range of the name', () => {
        expect(searchMembers(members, 'fo')[0].match).toEqual({
            start: 3,
            end: 5,
        });
    });
});
