import type { GameId } from '@daymedal/domain';

import type { Queryable } from '@/database/database';

/** How far the demo data of one game is written, so that a restart resumes. */
export interface DemoProgress {
    boardIds: [string, ...string[]];
    lastPuzzleDay: number;
}

export async function createProgressTable(database: Queryable): Promise<void> {
    await database.query(
        `CREATE TABLE IF NOT EXISTS demo_progress (
            game_id text PRIMARY KEY,
            board_ids uuid[] NOT NULL,
            last_puzzle_day integer NOT NULL
        )`
    );
}

export async function findProgress(
    database: Queryable,
    gameId: GameId
): Promise<DemoProgress | undefined> {
    const [progress] = await database.query<DemoProgress>(
        `SELECT board_ids AS "boardIds", last_puzzle_day AS "lastPuzzleDay"
        FROM demo_progress WHERE game_id = $1`,
        [gameId]
    );
    return progress;
}

export async function saveProgress(
    database: Queryable,
    gameId: GameId,
    progress: DemoProgress
): Promise<void> {
    await database.query(
        `INSERT INTO demo_progress VALUES ($1, $2, $3)
        ON CONFLICT (game_id) DO UPDATE SET last_puzzle_day = $3`,
        [gameId, progress.boardIds, progress.lastPuzzleDay]
    );
}
