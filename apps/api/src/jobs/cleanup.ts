import type { ServiceContext } from '@/context';
import { deleteExpiredCredentials } from '@/features/auth/queries';
import { deleteExpiredPushDeliveries } from '@/features/notifications/queries';
import { deleteExpiredChallenges } from '@/features/passkeys/queries';
import { deleteFailedJobs } from '@/jobs/queries';

export async function deleteExpiredRows(
    context: ServiceContext
): Promise<void> {
    const { database } = context;
    const now = context.clock.getNow();
    await deleteExpiredCredentials(database, now);
    await deleteExpiredChallenges(database, now);
    await deleteExpiredPushDeliveries(database, now);
    await deleteFailedJobs(database);
    await context.rateLimiters.deleteExpired();
}
