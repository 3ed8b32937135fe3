import type { Report } from '@/features/safety/reportQueries';
import type { Mail } from '@/mail/mailer';

/** Prefixes every line, so that users' text cannot pass for a field. */
function quoteText(text: string): string {
    return text
        .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
        .map((line) => `> ${line}`)
        .join('\n');
}

/** Plain text only, and no text of a user in a header. */
export function createReportMail(operatorEmail: string, report: Report): Mail {
    const sections = [
        `Report: ${report.id}\nReason: ${report.reason}\nTime: ${report.createdAt}\nReported by user: ${report.reporterId}`,
        `Reported user: ${report.reportedUserId}\n${quoteText(report.reportedUserName)}`,
        `Leaderboard: ${report.boardId}\n${quoteText(report.boardName)}`,
        report.messageText &&
            `Message: ${report.messageId}\n${quoteText(report.messageText)}`,
        report.details && `Details:\n${quoteText(report.details)}`,
        'Lines that start with ">" were written by users.',
    ];
    return {
        to: operatorEmail,
        subject: `Daymedal report: ${report.reason}`,
        text: `${sections.filter(Boolean).join('\n\n')}\n`,
    };
}
