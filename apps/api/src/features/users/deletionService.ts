import type { ServiceContext } from '@/context';
import { deleteSignInCodeByEmail } from '@/features/auth/queries';
import { removeMembership } from '@/features/memberships/service';
import { deleteNotificationJobs } from '@/features/notifications/queries';
import {
    deleteUser,
    listUserBoards,
    lockUserBoards,
} from '@/features/users/queries';
import { lockUser } from '@/features/users/service';
import { hashWithSecret } from '@/hashing';

export async function deleteAccount(
    context: ServiceContext,
    userId: string
): Promise<void> {
    const formerBoards = await context.database.runTransaction(
        async (transaction) => {
            await lockUser(transaction, userId);
            await lockUserBoards(transaction, userId);
            await deleteNotificationJobs(transaction, userId);
            const boards = await listUserBoards(transaction, userId);
            for (const { boardId } of boards) {
                await removeMembership(transaction, boardId, userId);
            }
            const email = await deleteUser(transaction, userId);
            await deleteSignInCodeByEmail(
                transaction,
                hashWithSecret(context.settings.authSecret, email)
            );
            return boards;
        }
    );
    context.realtime.disconnectUser(userId);
    for (const { boardId, memberIds } of formerBoards) {
        context.realtime.publishToUsers(memberIds, 'board:changed', {
            boardId,
            change: 'members',
        });
    }
}
