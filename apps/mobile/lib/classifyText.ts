import {
    type ParsedScore,
    parseInviteCode,
    parseShareText,
    type Refusal,
} from '@daymedal/domain';

export type TextContent =
    | { kind: 'scores'; scores: ParsedScore[]; refusals: Refusal[] }
    | { kind: 'invite'; code: string }
    | { kind: 'unreadable'; refusals: Refusal[] };

/** Decides what pasted or shared `text` holds. */
export function classifyText(text: string, receivedAt: Date): TextContent {
    const { scores, refusals } = parseShareText(text, receivedAt);
    if (scores.length > 0) {
        return { kind: 'scores', scores, refusals };
    }
    // An invite names its game and board, which can read as a damaged result.
    const code =
        refusals[0]?.reason === 'tooLong' ? null : parseInviteCode(text);
    return code ? { kind: 'invite', code } : { kind: 'unreadable', refusals };
}
