import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { findMembership } from '@/features/memberships/queries';
import { lockMembership } from '@/features/memberships/service';
import { requireMessage } from '@/features/messages/service';
import { enqueueReportMail } from '@/features/safety/jobs';
import { insertReport } from '@/features/safety/reportQueries';
import type { ReportInput } from '@/features/safety/schemas';

export async function createReport(
    context: ServiceContext,
    caller: Caller,
    input: ReportInput
): Promise<void> {
    const { boardId, userId, messageId } = input;
    if (userId === caller.userId) {
        throw new ApiError('invalidRequest', 'You can’t report yourself.');
    }
    await context.rateLimiters.consume(
        'reportsPerUser',
        caller.userId,
        'tooManyReports'
    );
    await context.database.runTransaction(async (transaction) => {
        await lockMembership(transaction, boardId, caller.userId);
        if (!(await findMembership(transaction, boardId, userId))) {
            throw new ApiError('memberNotFound');
        }
        if (messageId) {
            const message = await requireMessage(transaction, messageId);
            if (message.boardId !== boardId || message.userId !== userId) {
                throw new ApiError('messageNotFound');
            }
        }
        const reportId = await insertReport(
            transaction,
            caller.userId,
            input,
            context.clock.getNow()
        );
        await enqueueReportMail(transaction, reportId);
    });
}
