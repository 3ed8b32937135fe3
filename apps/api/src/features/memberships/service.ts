import type { UserEvents } from '@daymedal/domain';

import type { ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import {
    findMembership,
    listMemberIds,
    lockBoardRow,
    type Membership,
} from '@/features/memberships/queries';

/** A board that the user is not in is indistinguishable from a missing one. */
export async function requireMembership(
    database: Queryable,
    boardId: string,
    userId: string
): Promise<Membership> {
    const membership = await findMembership(database, boardId, userId);
    if (!membership) {
        throw new ApiError('boardNotFound');
    }
    return membership;
}

/**
 * Locks the board, then checks membership. Every write to a board's members or
 * content holds this lock, so the result stays true until the commit.
 */
export async function lockMembership(
    transaction: Queryable,
    boardId: string,
    userId: string
): Promise<Membership> {
    await lockBoardRow(transaction, boardId);
    return requireMembership(transaction, boardId, userId);
}

export async function publishBoardChanged(
    context: ServiceContext,
    event: UserEvents['board:changed']
): Promise<void> {
    const memberIds = await listMemberIds(context.database, event.boardId);
    context.realtime.publishToUsers(memberIds, 'board:changed', event);
}
