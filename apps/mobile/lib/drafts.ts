import {
    countCodePoints,
    isBlank,
    MAX_MESSAGE_LENGTH,
    type Mention,
} from '@daymedal/domain';

/** A message being written; `mentions` are ordered by `start`. */
export interface Draft {
    text: string;
    mentions: Mention[];
}

export interface TextRange {
    start: number;
    end: number;
}

export const EMPTY_DRAFT: Draft = { text: '', mentions: [] };

/** Moves the mentions after `range` and drops those that it overlaps. */
function replaceRange(
    { text, mentions }: Draft,
    { start, end }: TextRange,
    replacement: string
): Draft {
    const offset = replacement.length - (end - start);
    return {
        text: text.slice(0, start) + replacement + text.slice(end),
        mentions: mentions.flatMap((mention) => {
            if (mention.start >= end) {
                return [{ ...mention, start: mention.start + offset }];
            }
            return mention.start + mention.length <= start ? [mention] : [];
        }),
    };
}

function countCommonUnits(
    first: string,
    second: string,
    side: 'prefix' | 'suffix'
): number {
    const maxCount = Math.min(first.length, second.length);
    let count = 0;
    while (count < maxCount) {
        const index = side === 'prefix' ? count : -1 - count;
        if (first.at(index) !== second.at(index)) {
            break;
        }
        count += 1;
    }
    return count;
}

/**
 * Infers the edit that produced `text`, which is all that a text input reports.
 * Repeated text allows several positions for the same edit: the one that keeps
 * the most mentions is chosen, and among equals the one at `selectionStart`.
 */
export function applyTextChange(
    draft: Draft,
    text: string,
    selectionStart: number
): { draft: Draft; caretIndex: number } {
    const prefixLength = countCommonUnits(draft.text, text, 'prefix');
    const suffixLength = countCommonUnits(draft.text, text, 'suffix');
    const keptLength = Math.min(
        prefixLength + suffixLength,
        draft.text.length,
        text.length
    );
    const minStart = keptLength - suffixLength;

    function applyEditAt(start: number): { draft: Draft; caretIndex: number } {
        const end = start + draft.text.length - keptLength;
        const caretIndex = start + text.length - keptLength;
        const replacement = text.slice(start, caretIndex);
        return {
            draft: replaceRange(draft, { start, end }, replacement),
            caretIndex,
        };
    }

    const nearestStart = Math.min(
        Math.max(selectionStart, minStart),
        prefixLength
    );
    return [nearestStart, minStart, prefixLength]
        .map(applyEditAt)
        .reduce((best, candidate) =>
            candidate.draft.mentions.length > best.draft.mentions.length
                ? candidate
                : best
        );
}

/** Replaces `range` with the mention and one following space. */
export function insertMention(
    draft: Draft,
    range: TextRange,
    { userId, name }: { userId: string; name: string }
): { draft: Draft; caretIndex: number } {
    const label = `@${name}`;
    const separator = draft.text[range.end] === ' ' ? '' : ' ';
    const { text, mentions } = replaceRange(draft, range, label + separator);
    const mention = { userId, start: range.start, length: label.length };
    return {
        draft: {
            text,
            mentions: [...mentions, mention].sort(
                (first, second) => first.start - second.start
            ),
        },
        caretIndex: range.start + label.length + 1,
    };
}

export function areDraftsEqual(first: Draft, second: Draft): boolean {
    return (
        first.text === second.text &&
        JSON.stringify(first.mentions) === JSON.stringify(second.mentions)
    );
}

/** Whether the server accepts the text of a trimmed `draft`. */
export function canSendDraft({ text }: Draft): boolean {
    return !isBlank(text) && countCodePoints(text) <= MAX_MESSAGE_LENGTH;
}

export function trimDraft({ text, mentions }: Draft): Draft {
    const offset = text.length - text.trimStart().length;
    return {
        text: text.trim(),
        mentions: mentions.map((mention) => ({
            ...mention,
            start: mention.start - offset,
        })),
    };
}
