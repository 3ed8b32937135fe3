import type { Reaction } from '@daymedal/domain';

import { getOnlyRow, type Queryable } from '@/database/database';
import { buildIsoTimestamp, buildJsonArray } from '@/database/json';
import type { Leaderboard, RankingEntry } from '@/features/standings/schemas';
import { MEMBER_COLUMNS } from '@/features/users/queries';

const MAX_UNREAD_MESSAGE_COUNT = 100;

/** The part of a leaderboard that is the same on every puzzle day. */
export interface BoardOverview extends Pick<
    Leaderboard,
    | 'id'
    | 'gameId'
    | 'name'
    | 'creatorId'
    | 'code'
    | 'muted'
    | 'members'
    | 'unreadMessageCount'
    | 'activitySequence'
> {
    earliestScoreDay: number | null;
    latestScoreDay: number | null;
}

export interface Win {
    puzzleDay: number;
    userId: string;
}

export interface DayStandings {
    ranking: Omit<RankingEntry, 'streak'>[];
    /** The day's wins, and the previous day's of members yet to play. */
    streaks: (Win & { streak: number })[];
    weekWins: Win[];
    reactions: Reaction[];
    hasPlayedToday: boolean;
}

function buildNotBlockedCondition(authorId: string): string {
    return `NOT EXISTS (
        SELECT FROM blocks
        WHERE blocks.user_id = $2 AND blocks.blocked_user_id = ${authorId}
    )`;
}

const SELECT_MEMBERS = `SELECT ${MEMBER_COLUMNS}
    FROM memberships JOIN users ON users.id = memberships.user_id
    WHERE memberships.board_id = $1
    ORDER BY memberships.join_order`;

/**
 * The limit is a parameter so that the plan stops early. With a constant one,
 * the planner expects fewer rows than that and sorts every unread message.
 */
const SELECT_UNREAD_MESSAGES = `SELECT FROM messages
    WHERE messages.board_id = $1
        AND messages.sequence > viewer.messages_read_sequence
        AND messages.user_id <> $2
        AND ${buildNotBlockedCondition('messages.user_id')}
    ORDER BY messages.sequence
    LIMIT $3`;

const SELECT_BOARD_OVERVIEW = `SELECT boards.id, boards.game_id AS "gameId",
        boards.name, boards.creator_id AS "creatorId", boards.code,
        boards.activity_sequence AS "activitySequence", viewer.muted,
        ${buildJsonArray(SELECT_MEMBERS)} AS members,
        (SELECT count(*) FROM (${SELECT_UNREAD_MESSAGES}) AS unread)
            AS "unreadMessageCount",
        (SELECT min(puzzle_day) FROM board_scores WHERE board_id = $1)
            AS "earliestScoreDay",
        (SELECT max(puzzle_day) FROM board_scores WHERE board_id = $1)
            AS "latestScoreDay"
    FROM memberships AS viewer JOIN boards ON boards.id = viewer.board_id
    WHERE viewer.board_id = $1 AND viewer.user_id = $2`;

/** Returns undefined unless `viewerId` is a member. */
export async function findBoardOverview(
    database: Queryable,
    boardId: string,
    viewerId: string
): Promise<BoardOverview | undefined> {
    const [overview] = await database.query<BoardOverview>(
        SELECT_BOARD_OVERVIEW,
        [boardId, viewerId, MAX_UNREAD_MESSAGE_COUNT]
    );
    return overview;
}

const SELECT_RANKING = `SELECT scores.id AS "scoreId", scores.user_id AS "userId",
        ranked.rank, ranked.medal, scores.value, scores.solved,
        scores.raw_text AS "rawText", scores.is_late AS "isLate",
        ${buildIsoTimestamp('scores.posted_at')} AS "postedAt"
    FROM rank_scores($1, $3) AS ranked
    JOIN scores ON scores.id = ranked.score_id
    ORDER BY ranked.rank, scores.posted_at, scores.id`;

/** Reads a winner's wins backward and stops at the first gap. */
const SELECT_STREAKS = `SELECT last_win.puzzle_day AS "puzzleDay",
        last_win.user_id AS "userId",
        last_win.puzzle_day + 1 - (
            SELECT puzzle_day FROM (
                SELECT puzzle_day,
                    lead(puzzle_day) OVER (ORDER BY puzzle_day DESC) AS previous_day
                FROM wins
                WHERE board_id = $1 AND user_id = last_win.user_id
                    AND puzzle_day <= last_win.puzzle_day
            ) AS earlier_wins
            WHERE previous_day IS DISTINCT FROM puzzle_day - 1
            ORDER BY puzzle_day DESC
            LIMIT 1
        ) AS streak
    FROM wins AS last_win
    WHERE last_win.board_id = $1 AND last_win.puzzle_day BETWEEN $3 - 1 AND $3
        AND (last_win.puzzle_day = $3 OR last_win.user_id <> ALL(ARRAY(
            SELECT user_id FROM board_scores WHERE board_id = $1 AND puzzle_day = $3
        )))`;

const SELECT_WEEK_WINS = `SELECT puzzle_day AS "puzzleDay", user_id AS "userId"
    FROM wins
    WHERE board_id = $1 AND puzzle_day BETWEEN $4 AND $4 + 6`;

const SELECT_REACTIONS = `SELECT id, board_id AS "boardId", user_id AS "userId",
        'score' AS "targetType", score_id AS "targetId", emoji, sequence
    FROM reactions
    WHERE board_id = $1
        AND score_id = ANY(ARRAY(
            SELECT score_id FROM board_scores
            WHERE board_id = $1 AND puzzle_day = $3
        ))
        AND ${buildNotBlockedCondition('reactions.user_id')}
    ORDER BY sequence`;

const SELECT_DAY_STANDINGS = `SELECT
    ${buildJsonArray(SELECT_RANKING)} AS ranking,
    ${buildJsonArray(SELECT_STREAKS)} AS streaks,
    ${buildJsonArray(SELECT_WEEK_WINS)} AS "weekWins",
    ${buildJsonArray(SELECT_REACTIONS)} AS reactions,
    EXISTS (
        SELECT FROM scores WHERE user_id = $2 AND game_id = $5 AND puzzle_day = $6
    ) AS "hasPlayedToday"`;

export async function getDayStandings(
    database: Queryable,
    board: BoardOverview,
    view: {
        viewerId: string;
        puzzleDay: number;
        weekStartDay: number;
        currentPuzzleDay: number;
    }
): Promise<DayStandings> {
    return getOnlyRow(
        await database.query<DayStandings>(SELECT_DAY_STANDINGS, [
            board.id,
            view.viewerId,
            view.puzzleDay,
            view.weekStartDay,
            board.gameId,
            view.currentPuzzleDay,
        ])
    );
}
