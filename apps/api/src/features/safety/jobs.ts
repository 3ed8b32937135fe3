import { z } from 'zod';

import type { ServiceContext } from '@/context';
import type { Queryable } from '@/database/database';
import { createReportMail } from '@/features/safety/reportMail';
import { findReport } from '@/features/safety/reportQueries';
import { insertJob } from '@/jobs/queries';

/** The last attempt starts after about three days. */
const MAX_ATTEMPT_COUNT = 22;

const reportMailJobSchema = z.object({ reportId: z.string() });

export function enqueueReportMail(
    transaction: Queryable,
    reportId: string
): Promise<void> {
    return insertJob(transaction, {
        taskName: 'sendReportMail',
        payload: { reportId },
        maxAttemptCount: MAX_ATTEMPT_COUNT,
    });
}

/** Sends nothing if an account deletion has removed the report meanwhile. */
export async function runReportMailJob(
    context: ServiceContext,
    payload: unknown
): Promise<void> {
    const { reportId } = reportMailJobSchema.parse(payload);
    const report = await findReport(context.database, reportId);
    if (report) {
        await context.mailer.send(
            createReportMail(context.settings.operatorEmail, report)
        );
    }
}
