import type { GameId } from './games';
import type { ReactionEmoji, ReactionTargetType } from './reactions';

/** A range of the message text in UTF-16 code units, including the `@`. */
export interface Mention {
    userId: string;
    start: number;
    length: number;
}

export interface ReactionInput {
    boardId: string;
    targetType: ReactionTargetType;
    targetId: string;
    emoji: ReactionEmoji;
}

export interface Reaction extends ReactionInput {
    id: string;
    userId: string;
    sequence: number;
}

/** When `isHidden`, only the author and the time carry information. */
export interface Message {
    id: string;
    boardId: string;
    userId: string;
    /** Position in the board's activity; orders messages and read positions. */
    sequence: number;
    puzzleDay: number;
    isHidden: boolean;
    text: string | null;
    mentions: Mention[];
    reactions: Reaction[];
    createdAt: string;
    editedAt: string | null;
}

export interface MessageContent {
    id: string;
    text: string;
    mentions: Mention[];
}

/** The payload and the acknowledged result of each event that the app emits. */
export interface ClientRequests {
    'board:join': { payload: { boardId: string }; result: null };
    'board:leave': { payload: { boardId: string }; result: null };
    'message:send': {
        payload: MessageContent & { boardId: string };
        result: Message;
    };
    'message:edit': { payload: MessageContent; result: Message };
    'reaction:add': { payload: ReactionInput; result: Reaction };
}

/** `status` is the HTTP status that the same error has over REST. */
export type Acknowledgement<Result> =
    | { ok: true; data: Result }
    | { ok: false; error: { status: number; code: string; message: string } };

/** Events for sockets that joined the board with `board:join`. */
export interface BoardEvents {
    'message:new': Message;
    'message:edited': Message;
    'message:deleted': { id: string; boardId: string };
    'score:new': {
        id: string;
        userId: string;
        gameId: GameId;
        puzzleDay: number;
    };
    'reaction:new': Reaction;
    'reaction:removed': Omit<Reaction, 'emoji' | 'sequence'>;
}

/** Events for every socket of a user. */
export interface UserEvents {
    /**
     * `activity`: a score, message, reaction or read state changed.
     * `settings`: the name, the code or a member's profile changed.
     * `visibility`: the set of messages that this user may read changed.
     * `members`: somebody joined or left, together with their content.
     */
    'board:changed': {
        boardId: string;
        change: 'activity' | 'settings' | 'visibility' | 'members';
    };
    'board:removed': { boardId: string; reason: 'left' | 'removed' };
}

export type ServerEvents = BoardEvents & UserEvents;
