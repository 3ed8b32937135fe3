import type { Mail, Mailer } from '@/mail/mailer';

export interface RecordingMailer extends Mailer {
    sentMails: Mail[];
    findSignInCode(email: string): string | undefined;
}

export function createRecordingMailer(
    onSend?: (mail: Mail) => void
): RecordingMailer {
    const sentMails: Mail[] = [];
    return {
        sentMails,
        send(mail) {
            sentMails.push(mail);
            onSend?.(mail);
            return Promise.resolve();
        },
        findSignInCode: (email) =>
            sentMails
                .findLast((mail) => mail.to === email)
                ?.subject.match(/\d{6}/)?.[0],
    };
}
