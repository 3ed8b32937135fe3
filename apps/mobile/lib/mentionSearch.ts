import type { Member } from '@/api/types';
import type { Draft, TextRange } from '@/lib/drafts';

/** An `@` after a Latin letter or a digit belongs to an email address. */
const MENTION_QUERY = /(?<![A-Za-z0-9])[@＠]([^\s@＠][^\n@＠]{0,59})?$/;
const WORD_START = /^.|(?<![\p{L}\p{N}\p{M}])\S/gu;

export interface MentionSuggestion {
    member: Member;
    /** The part of the name that the query matches. */
    match: TextRange;
}

/** Removes differences of case, accent, width and apostrophe style. */
function normalizeForSearch(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replaceAll('’', "'")
        .toLowerCase();
}

function findNameMatch(name: string, query: string): TextRange | undefined {
    const start = Array.from(
        name.matchAll(WORD_START),
        ({ index }) => index
    ).find((index) => normalizeForSearch(name.slice(index)).startsWith(query));
    if (start === undefined) {
        return undefined;
    }
    let end = start;
    for (const character of name.slice(start)) {
        if (normalizeForSearch(name.slice(start, end)).length < query.length) {
            end += character.length;
        }
    }
    return { start, end };
}

/** Returns the range from the `@` to the caret while a mention is typed. */
export function findMentionQuery(
    { text, mentions }: Draft,
    caretIndex: number
): TextRange | undefined {
    const start = MENTION_QUERY.exec(text.slice(0, caretIndex))?.index;
    if (start === undefined) {
        return undefined;
    }
    const isInsideMention = mentions.some(
        (mention) =>
            start >= mention.start && start < mention.start + mention.length
    );
    return isInsideMention ? undefined : { start, end: caretIndex };
}

/** Matches the start of any word of a name; first words rank first. */
export function searchMembers(
    members: Member[],
    query: string
): MentionSuggestion[] {
    const normalizedQuery = normalizeForSearch(query);
    return members
        .flatMap((member) => {
            const match = findNameMatch(member.name, normalizedQuery);
            return match ? [{ member, match }] : [];
        })
        .sort((first, second) => first.match.start - second.match.start);
}
