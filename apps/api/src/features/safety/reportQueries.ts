import { getOnlyRow, type Queryable } from '@/database/database';
import type { ReportInput } from '@/features/safety/schemas';

export interface Report {
    id: string;
    reporterId: string;
    reportedUserId: string;
    reportedUserName: string;
    boardId: string;
    boardName: string;
    messageId: string | null;
    messageText: string | null;
    reason: ReportInput['reason'];
    details: string;
    createdAt: string;
}

/** Copies the current names and message text, and returns the report's id. */
export async function insertReport(
    transaction: Queryable,
    reporterId: string,
    input: ReportInput,
    createdAt: Date
): Promise<string> {
    const rows = await transaction.query<{ id: string }>(
        `INSERT INTO reports (
            reporter_id, reported_user_id, reported_user_name, board_id,
            board_name, message_id, message_text, reason, details, created_at
        )
        VALUES (
            $1, $2, (SELECT name FROM users WHERE id = $2),
            $3, (SELECT name FROM boards WHERE id = $3),
            $4, (SELECT text FROM messages WHERE id = $4),
            $5, $6, $7
        )
        RETURNING id`,
        [
            reporterId,
            input.userId,
            input.boardId,
            input.messageId,
            input.reason,
            input.details ?? '',
            createdAt,
        ]
    );
    return getOnlyRow(rows).id;
}

export async function findReport(
    database: Queryable,
    reportId: string
): Promise<Report | undefined> {
    const [report] = await database.query<Report>(
        `SELECT id, reporter_id AS "reporterId",
            reported_user_id AS "reportedUserId",
            reported_user_name AS "reportedUserName",
            board_id AS "boardId", board_name AS "boardName",
            message_id AS "messageId", message_text AS "messageText",
            reason, details, created_at AS "createdAt"
        FROM reports WHERE id = $1`,
        [reportId]
    );
    return report;
}
