import type { Caller, ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { ApiError } from '@/errors';
import { findUser, lockUserRow, updateUser } from '@/features/users/queries';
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
    caller: Caller
): Promise<User> {
    const user = await findUser(context.database, caller.userId);
    if (!user) {
        throw new ApiError('sessionRequired');
    }
    return user;
}

export async function changeUser(
    context: ServiceContext,
    caller: Caller,
    changes: UserChanges
): Promise<User> {
    await updateUser(context.database, caller.userId, changes);
    return getUser(context, caller);
}
