import type { Caller, ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import {
    advanceReadPositions,
    insertActivity,
} from '@/features/activities/queries';
import { enqueueNotification } from '@/features/notifications/jobs';
import {
    parsePuzzleResult,
    resolveShareTime,
} from '@/features/scores/puzzleResult';
import {
    addScoreToBoards,
    type BoardPlacement,
    findScore,
    insertScore,
    listPlacements,
    lockGameBoards,
} from '@/features/scores/queries';
import type { PostedScore, Score, ScoreInput } from '@/features/scores/schemas';
import { lockUser } from '@/features/users/service';

/** After a conflict, returns the score that the same request saved earlier. */
async function requireRetriedScore(
    transaction: Queryable,
    scoreId: string,
    userId: string
): Promise<Score> {
    const score = await findScore(transaction, scoreId);
    if (!score) {
        throw new ApiError('scoreAlreadyPosted');
    }
    if (score.userId !== userId) {
        throw new ApiError('scoreIdInUse');
    }
    return score;
}

async function distributeScore(
    transaction: Queryable,
    { id: scoreId, userId, gameId, postedAt }: Score
): Promise<void> {
    const boardIds = await addScoreToBoards(
        transaction,
        scoreId,
        await lockGameBoards(transaction, userId, gameId)
    );
    if (boardIds.length === 0) {
        return;
    }
    await insertActivity(transaction, boardIds, {
        kind: 'score',
        channel: 'scores',
        userId,
        scoreId,
        createdAt: new Date(postedAt),
    });
    await advanceReadPositions(transaction, userId, boardIds);
    await enqueueNotification(transaction, { type: 'score', scoreId });
}

function publishScore(
    { realtime }: ServiceContext,
    { id, userId, gameId, puzzleDay }: Score,
    placements: BoardPlacement[]
): void {
    realtime.publishToBoards(
        placements.flatMap(({ boardId, memberIds }) =>
            memberIds.map((memberId) => ({ boardId, userId: memberId }))
        ),
        'score:new',
        { id, userId, gameId, puzzleDay }
    );
    for (const { boardId, memberIds } of placements) {
        realtime.publishToUsers(memberIds, 'board:changed', {
            boardId,
            change: 'activity',
        });
        // Posting reveals the day's messages to the author of the score.
        realtime.publishToUsers([userId], 'board:changed', {
            boardId,
            change: 'visibility',
        });
    }
}

export async function postScore(
    context: ServiceContext,
    { userId, timeZone }: Caller,
    input: ScoreInput
): Promise<PostedScore> {
    const { database } = context;
    const now = context.clock.getNow();
    const sharedAt = resolveShareTime(new Date(input.sharedAt), now);
    const result = parsePuzzleResult(input.rawText, sharedAt, timeZone);

    const { score, isNew } = await database.runTransaction(
        async (transaction) => {
            await lockUser(transaction, userId);
            const newScore = await insertScore(transaction, {
                ...result,
                id: input.id,
                userId,
                postedAt: now,
            });
            if (newScore) {
                await distributeScore(transaction, newScore);
                return { score: newScore, isNew: true };
            }
            return {
                score: await requireRetriedScore(transaction, input.id, userId),
                isNew: false,
            };
        }
    );

    const placements = await listPlacements(database, score.id);
    if (isNew) {
        publishScore(context, score, placements);
    }
    return { ...score, placements };
}
