import { GAME_IDS } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import { formatPreview } from '@/features/home/preview';
import { getHomeRows } from '@/features/home/queries';
import type { Home } from '@/features/home/schemas';
import { getCurrentPuzzle } from '@/timeZones';

export async function getHome(
    { database, clock }: ServiceContext,
    { userId, timeZone }: Caller
): Promise<Home> {
    const now = clock.getNow();
    const puzzles = GAME_IDS.map((gameId) => ({
        gameId,
        ...getCurrentPuzzle(gameId, timeZone, now),
    }));
    const { boards, statuses } = await getHomeRows(database, userId, {
        gameIds: GAME_IDS,
        puzzleDays: puzzles.map((puzzle) => puzzle.puzzleDay),
    });
    return {
        boards: boards.map((board) => ({
            id: board.id,
            gameId: board.gameId,
            name: board.name,
            muted: board.muted,
            isUnread: board.isUnread,
            lastActivityAt: board.lastActivityAt,
            lastActivityPreview: formatPreview(
                board.gameId,
                board,
                getCurrentPuzzle(board.gameId, timeZone, now).puzzleDay
            ),
        })),
        games: puzzles.map(({ gameId, puzzleDay, nextRolloverAt }) => {
            const status = statuses.find((row) => row.gameId === gameId);
            return {
                gameId,
                puzzleDay,
                nextRolloverAt: nextRolloverAt.toISOString(),
                hasPlayed: status?.hasPlayed ?? false,
                friendsPlayedCount: status?.friendsPlayedCount ?? 0,
            };
        }),
    };
}
