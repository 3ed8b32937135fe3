import type { Mention } from '@daymedal/domain';
import { find } from 'linkifyjs';

/** A flag, a keycap, or pictographs with their modifiers and joiners. */
const EMOJI =
    /\p{Regional_Indicator}{2}|[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;
const MAX_LARGE_EMOJI_COUNT = 3;

export type TextSegment =
    | { type: 'plain' | 'mention'; text: string }
    | { type: 'link'; text: string; url: string };

/** A longer run of emoji, such as a pasted result grid, does not count. */
export function isEmojiOnly(text: string): boolean {
    const emojiCount = text.match(EMOJI)?.length ?? 0;
    return (
        emojiCount > 0 &&
        emojiCount <= MAX_LARGE_EMOJI_COUNT &&
        text.replace(EMOJI, '').trim() === ''
    );
}

function splitLinks(text: string): TextSegment[] {
    const links = find(text, 'url', { defaultProtocol: 'https' }).filter(
        ({ href }) => /^https?:\/\//i.test(href)
    );
    const segments: TextSegment[] = [];
    let index = 0;
    for (const { start, end, value, href } of links) {
        // Android resolves only a lower-case scheme.
        const url = href.replace(/^https?/i, (scheme) => scheme.toLowerCase());
        segments.push(
            { type: 'plain', text: text.slice(index, start) },
            { type: 'link', text: value, url }
        );
        index = end;
    }
    return [...segments, { type: 'plain', text: text.slice(index) }];
}

/** `mentions` must be ordered by `start`. Only http and https URLs are links. */
export function splitMessageText(
    text: string,
    mentions: Mention[]
): TextSegment[] {
    const segments: TextSegment[] = [];
    let index = 0;
    for (const { start, length } of mentions) {
        segments.push(...splitLinks(text.slice(index, start)), {
            type: 'mention',
            text: text.slice(start, start + length),
        });
        index = start + length;
    }
    return [...segments, ...splitLinks(text.slice(index))].filter(
        (segment) => segment.text !== ''
    );
}
