import type { ServiceContext } from '@/context';
import { runNotificationJob } from '@/features/notifications/jobs';
import { runReportMailJob } from '@/features/safety/jobs';
import { deleteExpiredRows } from '@/jobs/cleanup';

/** A task that rejects is retried, so it must be safe to run twice. */
export type Task = (context: ServiceContext, payload: unknown) => Promise<void>;

export const tasks: Record<string, Task> = {
    sendNotification: runNotificationJob,
    sendReportMail: runReportMailJob,
    deleteExpiredRows,
};

export const CRONTAB = '0 * * * * deleteExpiredRows ?max=1';
