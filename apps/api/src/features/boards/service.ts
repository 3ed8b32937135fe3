import { type GameId, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import {
    type BoardRow,
    findBoardByCode,
    getBoardRow,
    insertBoard,
    updateBoard,
} from '@/features/boards/queries';
import type { Board } from '@/features/boards/schemas';
import { generateUnusedCode, getInviteUrl } from '@/features/invites/codes';
import { lookUpInvite } from '@/features/invites/service';
import { findMembership, lockBoardRow } from '@/features/memberships/queries';
import {
    addMembership,
    lockMembership,
    publishBoardChanged,
    requireCreatorRole,
} from '@/features/memberships/service';
import { lockUser } from '@/features/users/service';

function toBoard(context: ServiceContext, row: BoardRow): Board {
    return { ...row, inviteUrl: getInviteUrl(context.settings, row.code) };
}

export async function createBoard(
    context: ServiceContext,
    caller: Caller,
    input: { gameId: GameId; name: string }
): Promise<Board> {
    const now = context.clock.getNow();
    const board = await context.database.runTransaction(async (transaction) => {
        await lockUser(transaction, caller.userId);
        const boardId = await insertBoard(transaction, {
            ...input,
            creatorId: caller.userId,
            code: await generateUnusedCode(transaction),
            createdAt: now,
        });
        await addMembership(transaction, caller, {
            boardId,
            gameId: input.gameId,
            activityKind: 'create',
            now,
        });
        return getBoardRow(transaction, boardId);
    });
    await publishBoardChanged(context, {
        boardId: board.id,
        change: 'members',
    });
    return toBoard(context, board);
}

export async function joinBoard(
    context: ServiceContext,
    caller: Caller,
    input: { code: string; ipAddress: string }
): Promise<Board> {
    const { id: boardId, code } = await lookUpInvite(
        context,
        input.code,
        input.ipAddress
    );
    const board = await context.database.runTransaction(async (transaction) => {
        await lockUser(transaction, caller.userId);
        await lockBoardRow(transaction, boardId);
        // The code and the members can have changed before the lock was taken.
        const lockedBoard = await findBoardByCode(transaction, code);
        if (lockedBoard?.id !== boardId) {
            throw new ApiError('inviteNotFound');
        }
        if (await findMembership(transaction, boardId, caller.userId)) {
            throw new ApiError('alreadyMember');
        }
        if (lockedBoard.memberCount >= MAX_MEMBERS_PER_BOARD) {
            throw new ApiError('boardFull');
        }
        await addMembership(transaction, caller, {
            boardId,
            gameId: lockedBoard.gameId,
            activityKind: 'join',
            now: context.clock.getNow(),
        });
        return getBoardRow(transaction, boardId);
    });
    await publishBoardChanged(context, { boardId, change: 'members' });
    return toBoard(context, board);
}

async function changeBoardSettings(
    context: ServiceContext,
    caller: Caller,
    boardId: string,
    changes: { name?: string; code?: string }
): Promise<Board> {
    const board = await context.database.runTransaction(async (transaction) => {
        requireCreatorRole(
            await lockMembership(transaction, boardId, caller.userId)
        );
        await updateBoard(transaction, boardId, changes);
        return getBoardRow(transaction, boardId);
    });
    await publishBoardChanged(context, { boardId, change: 'settings' });
    return toBoard(context, board);
}

export function renameBoard(
    context: ServiceContext,
    caller: Caller,
    boardId: string,
    name: string
): Promise<Board> {
    return changeBoardSettings(context, caller, boardId, { name });
}

export async function replaceInviteCode(
    context: ServiceContext,
    caller: Caller,
    boardId: string
): Promise<Board> {
    const code = await generateUnusedCode(context.database);
    return changeBoardSettings(context, caller, boardId, { code });
}
