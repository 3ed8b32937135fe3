import type { Mention } from '@daymedal/domain';
import { find } from 'linkifyjs';

const EMOJI_ELEMENT =
    /\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}])*/u
        .source;
const FLAG_OR_KEYCAP = /\p{Regional_Indicator}{2}|[#*\d]\uFE0F?\u20E3/u.source;
const UP_TO_THREE_EMOJIS = new RegExp(
    `^(?:(?:${FLAG_OR_KEYCAP}|${EMOJI_ELEMENT}(?:\\u200D${EMOJI_ELEMENT})*) ?){1,3}$`,
    'u'
);

export type TextSegment =
    | { type: 'plain' | 'mention'; text: string }
    | { type: 'link'; text: string; url: string };

export function isEmojiOnly(text: string): boolean {
    return UP_TO_THREE_EMOJIS.test(text);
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
