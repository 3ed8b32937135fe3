import type { Caller, ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import { deletePhoto } from '@/features/photos/queries';
import {
    findUser,
    listUserBoards,
    lockUserRow,
    updateUser,
} from '@/features/users/queries';
import type { User, UserChanges } from '@/features/users/schemas';

/**
 * Serializes a user's posts, joins and deletion. To avoid deadlocks, a
 * transaction locks at most one user, and then its boards in id order.
 */
export async function lockUser(
    transaction: Queryable,
    userId: string
): Promise<void> {
    if (!(await lockUserRow(transaction, userId))) {
        throw new ApiError('sessionRequired');
    }
}

export async function getUser(
    context: ServiceContext,
    caller: Pick<Caller, 'userId'>
): Promise<User> {
    const user = await findUser(context.database, caller.userId);
    if (!user) {
        throw new ApiError('sessionRequired');
    }
    return user;
}

export async function publishProfileChanged(
    context: ServiceContext,
    userId: string
): Promise<void> {
    const boards = await listUserBoards(context.database, userId);
    for (const { boardId, memberIds } of boards) {
        context.realtime.publishToUsers(memberIds, 'board:changed', {
            boardId,
            change: 'settings',
        });
    }
}

/** Choosing an icon removes the photo. */
export async function changeUser(
    context: ServiceContext,
    caller: Caller,
    changes: UserChanges
): Promise<User> {
    const { userId } = caller;
    await context.database.runTransaction(async (transaction) => {
        await updateUser(transaction, userId, changes);
        if (changes.iconId !== undefined) {
            await deletePhoto(transaction, userId);
        }
    });
    if ((changes.name ?? changes.iconId ?? changes.iconColor) !== undefined) {
        await publishProfileChanged(context, userId);
    }
    return getUser(context, caller);
}
