/** SQL expressions, never user input. */
interface HiddenConditionOperands {
    /** Alias of a `messages` row. */
    message: string;
    /** Alias of the viewer's `memberships` row for the message's board. */
    viewer: string;
    gameId: string;
    /** The viewer's current puzzle day. */
    viewerDay: string;
}

/**
 * Builds the SQL condition "this message is hidden from this viewer". History,
 * both message events, Home's latest line, reactions and pushes all use it.
 *
 * The lookups are scalar subqueries, each one probe of a unique index, because
 * the planner may run an EXISTS by hashing its whole table.
 */
export function buildHiddenCondition({
    message,
    viewer,
    gameId,
    viewerDay,
}: HiddenConditionOperands): string {
    function buildPlayedCondition(alias: string, puzzleDay: string): string {
        return `((
            SELECT true FROM scores AS played
            WHERE played.user_id = ${alias}.user_id
                AND played.game_id = ${gameId}
                AND played.puzzle_day = ${puzzleDay}
        ) IS NOT NULL)`;
    }

    function buildAuthorAheadCondition(puzzleDay: string): string {
        return `(NOT ${buildPlayedCondition(viewer, puzzleDay)}
            AND ${buildPlayedCondition(message, puzzleDay)})`;
    }

    return `(
        ${message}.user_id <> ${viewer}.user_id
        AND ${message}.puzzle_day >= ${viewer}.joined_puzzle_day
        AND (
            ${buildAuthorAheadCondition(`${message}.puzzle_day`)}
            OR (${message}.puzzle_day > ${viewerDay}
                AND ${buildAuthorAheadCondition(viewerDay)})
        )
        AND (
            SELECT true FROM peeks
            WHERE peeks.board_id = ${viewer}.board_id
                AND peeks.user_id = ${viewer}.user_id
                AND peeks.puzzle_day = ${message}.puzzle_day
        ) IS NULL
    )`;
}
