import type { GameId } from '@daymedal/domain';

import { getOnlyRow, type Queryable } from '@/database/database';
import { buildIsoTimestamp, buildJsonArray } from '@/database/json';
import type { Channel } from '@/features/activities/schemas';
import {
    BLOCKED_USER_IDS,
    buildFirstUnreadSequence,
} from '@/features/activities/unread';
import { buildHiddenCondition } from '@/features/messages/visibility';

/** Longer than a row of Home can show. */
export const MAX_PREVIEW_TEXT_LENGTH = 120;

/** Two parallel arrays: the user's current puzzle day of each game. */
export interface CurrentPuzzleDays {
    gameIds: readonly GameId[];
    puzzleDays: number[];
}

export type LatestActivity = {
    /** Null for the viewer's own activity. */
    authorName: string | null;
} & (
    | { kind: 'create' | 'join' }
    | { kind: 'score'; value: number; solved: boolean; puzzleDay: number }
    /** `text` is null when hidden, and cut one character past the limit. */
    | { kind: 'message'; text: string | null }
    | { kind: 'reaction'; emoji: string; channel: Channel }
);

export type BoardSummaryRow = LatestActivity & {
    id: string;
    gameId: GameId;
    name: string;
    muted: boolean;
    isUnread: boolean;
    lastActivityAt: string;
};

export interface GameStatusRow {
    gameId: GameId;
    hasPlayed: boolean;
    friendsPlayedCount: number;
}

export interface HomeRows {
    boards: BoardSummaryRow[];
    statuses: GameStatusRow[];
}

/** Never empty: the viewer's own joining is an activity. */
const LATEST_ACTIVITY_SQL = `
    (
        SELECT * FROM activities
        WHERE board_id = viewer.board_id AND kind <> 'reaction'
            AND (kind <> 'message' OR user_id <> ALL(${BLOCKED_USER_IDS}))
        ORDER BY sequence DESC LIMIT 1
    ) UNION ALL (
        SELECT * FROM activities
        WHERE board_id = viewer.board_id AND kind = 'reaction'
            AND target_user_id = $1 AND user_id <> $1
            AND user_id <> ALL(${BLOCKED_USER_IDS})
        ORDER BY sequence DESC LIMIT 1
    )
    ORDER BY sequence DESC LIMIT 1`;

const IS_MESSAGE_HIDDEN = buildHiddenCondition({
    message: 'messages',
    viewer: 'viewer',
    gameId: 'boards.game_id',
    viewerDay: '($3::integer[])[array_position($2::text[], boards.game_id)]',
});

/** A hidden message is listed as a placeholder, but without its reactions. */
const IS_CHAT_ACTIVITY_SHOWN = `(kind = 'message' OR NOT (
    SELECT ${IS_MESSAGE_HIDDEN} FROM messages
    WHERE messages.id = (
        SELECT message_id FROM reactions WHERE id = activities.reaction_id
    )
))`;

const BOARD_SUMMARIES_SQL = `
    SELECT boards.id, boards.game_id AS "gameId", boards.name, viewer.muted,
        viewer.manual_unread
            OR ${buildFirstUnreadSequence('scores')} IS NOT NULL
            OR ${buildFirstUnreadSequence('messages', IS_CHAT_ACTIVITY_SHOWN)} IS NOT NULL
            AS "isUnread",
        ${buildIsoTimestamp('latest.created_at')} AS "lastActivityAt",
        latest.kind, users.name AS "authorName", scores.value, scores.solved,
        scores.puzzle_day AS "puzzleDay",
        CASE WHEN latest.kind = 'message' AND NOT ${IS_MESSAGE_HIDDEN}
            THEN left(
                regexp_replace(messages.text, '^\\s+', ''),
                ${MAX_PREVIEW_TEXT_LENGTH + 1}
            )
        END AS text,
        reactions.emoji, latest.channel
    FROM memberships AS viewer
    JOIN boards ON boards.id = viewer.board_id
    CROSS JOIN LATERAL (${LATEST_ACTIVITY_SQL}) AS latest
    LEFT JOIN users ON users.id = nullif(latest.user_id, $1)
    LEFT JOIN scores ON scores.id = latest.score_id
    LEFT JOIN messages ON messages.id = latest.message_id
    LEFT JOIN reactions ON reactions.id = latest.reaction_id
    WHERE viewer.user_id = $1
    ORDER BY latest.created_at DESC, boards.id`;

/**
 * Omits a game that neither the user nor a co-member has played. The user's
 * score is a scalar subquery because a join scans the user's whole history.
 */
const GAME_STATUSES_SQL = `
    WITH played AS (
        SELECT game_id FROM unnest($2::text[], $3::integer[])
            AS today (game_id, puzzle_day)
        WHERE (
            SELECT true FROM scores
            WHERE user_id = $1 AND game_id = today.game_id
                AND puzzle_day = today.puzzle_day
        )
    )
    SELECT game_id AS "gameId", true AS "hasPlayed",
        0 AS "friendsPlayedCount"
    FROM played
    UNION ALL
    SELECT boards.game_id, false, count(DISTINCT board_scores.user_id)
    FROM memberships
    JOIN boards ON boards.id = memberships.board_id
    JOIN board_scores ON board_scores.board_id = boards.id
        AND board_scores.puzzle_day = $3[array_position($2, boards.game_id)]
    WHERE memberships.user_id = $1
        AND boards.game_id NOT IN (SELECT game_id FROM played)
    GROUP BY boards.game_id`;

const HOME_SQL = `SELECT ${buildJsonArray(BOARD_SUMMARIES_SQL)} AS boards,
    ${buildJsonArray(GAME_STATUSES_SQL)} AS statuses`;

export async function getHomeRows(
    database: Queryable,
    userId: string,
    { gameIds, puzzleDays }: CurrentPuzzleDays
): Promise<HomeRows> {
    return getOnlyRow(
        await database.query<HomeRows>(HOME_SQL, [userId, gameIds, puzzleDays])
    );
}
