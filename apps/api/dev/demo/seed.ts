import type { GameId } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import {
    type DemoCallers,
    type DemoDay,
    generateActions,
    runAction,
} from '@/dev/demo/actions';
import { DEMO_GAMES, type DemoBoard, type DemoGame } from '@/dev/demo/games';
import {
    createProgressTable,
    type DemoProgress,
    findProgress,
    saveProgress,
} from '@/dev/demo/progress';
import { createRandom } from '@/dev/demo/random';
import { DEMO_USERS, getDemoEmail } from '@/dev/demo/users';
import { ApiError, type ErrorCode } from '@/errors';
import { changeReadPosition } from '@/features/activities/service';
import {
    authenticateSession,
    startSession,
} from '@/features/auth/sessionService';
import { createBoard, joinBoard } from '@/features/boards/service';
import { changeMembership } from '@/features/memberships/service';
import { upsertUser } from '@/features/users/queries';
import { changeUser } from '@/features/users/service';
import { getCurrentPuzzle } from '@/timeZones';

const DAY_COUNT = 21;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** The developer has posted that day, or has changed a board's members. */
const IGNORED_ERROR_CODES: ErrorCode[] = [
    'scoreAlreadyPosted',
    'boardNotFound',
    'reactionScoreNotFound',
    'messageHidden',
];

function ignoreDeveloperConflict(error: unknown): void {
    if (!(
        error instanceof ApiError && IGNORED_ERROR_CODES.includes(error.code)
    )) {
        throw error;
    }
}

function withTime(context: ServiceContext, timeMs: number): ServiceContext {
    return { ...context, clock: { getNow: () => new Date(timeMs) } };
}

async function signInDemoUsers(
    context: ServiceContext,
    timeZone: string
): Promise<DemoCallers> {
    const entries: [string, Caller][] = [];
    for (const profile of DEMO_USERS) {
        const user = await upsertUser(
            context.database,
            getDemoEmail(profile.name),
            context.clock.getNow()
        );
        const { token } = await startSession(context, user);
        const caller = await authenticateSession(context, token, timeZone);
        if (user.name === '') {
            await changeUser(context, caller, profile);
        }
        entries.push([profile.name, caller]);
    }
    return Object.fromEntries(entries) as DemoCallers;
}

async function createDemoBoard(
    context: ServiceContext,
    callers: DemoCallers,
    gameId: GameId,
    { name, members: [creator, ...joiners], isMutedByAlex }: DemoBoard
): Promise<string> {
    const { id, code } = await createBoard(context, callers[creator], {
        gameId,
        name,
    });
    for (const joiner of joiners) {
        await joinBoard(context, callers[joiner], { code, ipAddress: 'demo' });
    }
    await changeMembership(context, callers.Alex, id, { muted: isMutedByAlex });
    return id;
}

async function createDemoBoards(
    context: ServiceContext,
    callers: DemoCallers,
    { gameId, boards: [firstBoard, ...otherBoards] }: DemoGame
): Promise<DemoProgress['boardIds']> {
    return Promise.all([
        createDemoBoard(context, callers, gameId, firstBoard),
        ...otherBoards.map((board) =>
            createDemoBoard(context, callers, gameId, board)
        ),
    ]);
}

async function markBoardsRead(
    context: ServiceContext,
    readers: Caller[],
    boardIds: string[]
): Promise<void> {
    for (const reader of readers) {
        for (const boardId of boardIds) {
            for (const channel of ['scores', 'messages'] as const) {
                await changeReadPosition(context, reader, boardId, {
                    channel,
                    sequence: Infinity,
                }).catch(ignoreDeveloperConflict);
            }
        }
    }
}

/** Spreads the day's actions evenly from `startMs` to `endMs`. */
async function seedDay(
    context: ServiceContext,
    day: DemoDay,
    daysAgo: number,
    [startMs, endMs]: [number, number]
): Promise<void> {
    const actions = day.game.recentDays[daysAgo] ?? generateActions(day);
    const intervalMs = (endMs - startMs) / actions.length;
    for (const [index, action] of actions.entries()) {
        await runAction(
            withTime(context, startMs + (index + 1) * intervalMs),
            day,
            action
        ).catch(ignoreDeveloperConflict);
    }
}

/** Today's actions end before now, and earlier for each game further down. */
function getRangeOfToday(
    releaseMs: number,
    nowMs: number,
    gameIndex: number
): [number, number] {
    const stepMs = Math.min(25 * MINUTE_MS, (nowMs - releaseMs) / 10);
    const endMs = nowMs - (gameIndex + 0.1) * stepMs;
    return [endMs - 3 * stepMs, endMs];
}

async function seedGame(
    context: ServiceContext,
    callers: DemoCallers,
    game: DemoGame,
    gameIndex: number
): Promise<void> {
    const { gameId } = game;
    const now = context.clock.getNow();
    const today = getCurrentPuzzle(gameId, callers.Alex.timeZone, now);
    const { boardIds, lastPuzzleDay } = (await findProgress(
        context.database,
        gameId
    )) ?? {
        boardIds: await createDemoBoards(
            withTime(context, now.getTime() - DAY_COUNT * DAY_MS),
            callers,
            game
        ),
        lastPuzzleDay: today.puzzleDay - DAY_COUNT,
    };

    const missingDayCount = Math.min(
        today.puzzleDay - lastPuzzleDay,
        DAY_COUNT
    );
    for (let daysAgo = missingDayCount - 1; daysAgo >= 0; daysAgo -= 1) {
        const puzzleDay = today.puzzleDay - daysAgo;
        const releaseMs = today.releasedAt.getTime() - daysAgo * DAY_MS;
        if (daysAgo === 0) {
            await markBoardsRead(context, Object.values(callers), boardIds);
        }
        await seedDay(
            context,
            {
                game,
                boardId: boardIds[0],
                puzzleDay,
                callers,
                random: createRandom(`${gameId} ${puzzleDay}`),
                scoreIds: new Map(),
                messageIds: new Map(),
            },
            daysAgo,
            daysAgo === 0
                ? getRangeOfToday(releaseMs, now.getTime(), gameIndex)
                : [releaseMs + 8 * HOUR_MS, releaseMs + 18 * HOUR_MS]
        );
        if (daysAgo === 0 && !game.isUnreadForAlex) {
            await markBoardsRead(context, [callers.Alex], boardIds);
        }
        await saveProgress(context.database, gameId, {
            boardIds,
            lastPuzzleDay: puzzleDay,
        });
    }
}

/**
 * Writes three weeks of demo data up to today in `timeZone`, through the real
 * services. A later call adds only the days since the previous one.
 */
export async function seedDemoData(
    context: ServiceContext,
    timeZone: string
): Promise<void> {
    await createProgressTable(context.database);
    const callers = await signInDemoUsers(context, timeZone);
    await Promise.all(
        DEMO_GAMES.map((game, index) => seedGame(context, callers, game, index))
    );
}
