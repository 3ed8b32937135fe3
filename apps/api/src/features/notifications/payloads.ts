import { formatScore, getGame, getPuzzleDate } from '@daymedal/domain';
import dayjs from 'dayjs';

import type {
    MessageRecipient,
    ReactionRecipient,
    ScoreRecipient,
} from '@/features/notifications/queries';
import type { PushPayload } from '@/push/pushGateway';

/** In code points. APNs and FCM refuse a payload over 4,096 bytes. */
const MAX_PREVIEW_LENGTH = 180;

function createPreview(text: string): string {
    const codePoints = Array.from(text);
    return codePoints.length > MAX_PREVIEW_LENGTH
        ? `${codePoints.slice(0, MAX_PREVIEW_LENGTH).join('')}…`
        : text;
}

/** Names the score's date unless that is the recipient's `currentDay`. */
export function createScorePayload(
    recipient: ScoreRecipient,
    currentDay: number
): PushPayload {
    const { actorName, boardId, gameId, puzzleDay, value, solved } = recipient;
    const date = dayjs(getPuzzleDate(gameId, puzzleDay)).format('MMM D');
    const puzzleName =
        getGame(gameId).name + (puzzleDay === currentDay ? '' : ` for ${date}`);
    return {
        title: recipient.boardName,
        body: `${actorName} played ${puzzleName}: ${formatScore(gameId, value, solved)}`,
        data: { screen: 'leaderboard', boardId, puzzleDay },
    };
}

export function createMessagePayload(
    recipient: MessageRecipient,
    isReadable: boolean
): PushPayload {
    const { actorName, boardId } = recipient;
    // A hidden message shows its author only, so not whom it mentions either.
    const action = isReadable && recipient.isMentioned ? ' mentioned you' : '';
    const preview = isReadable
        ? createPreview(recipient.text)
        : 'Hidden until you play';
    return {
        title: recipient.boardName,
        body: `${actorName}${action}: ${preview}`,
        data: { screen: 'chat', boardId },
    };
}

export function createReactionPayload(
    recipient: ReactionRecipient
): PushPayload {
    const { actorName, boardId, emoji, puzzleDay } = recipient;
    const targetType = puzzleDay === null ? 'message' : 'score';
    return {
        title: recipient.boardName,
        body: `${actorName} reacted ${emoji} to your ${targetType}`,
        data:
            puzzleDay === null
                ? { screen: 'chat', boardId }
                : { screen: 'leaderboard', boardId, puzzleDay },
    };
}
