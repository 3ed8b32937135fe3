import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@daymedal/domain';

import type { Mail } from '@/mail/mailer';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTER =
    'If you didn’t ask for this code, you can ignore this email. Nobody can sign in without it.';

export function createSignInMail(email: string, code: string): Mail {
    return {
        to: email,
        subject: `${code} is your Daymedal code`,
        text: `Your Daymedal sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTER}\n`,
        html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:32px 16px;background:#F3F3F5;color:#17171A;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <div style="max-width:420px;margin:0 auto;padding:32px;border-radius:20px;background:#FFFFFF">
    <p style="margin:0;font-size:17px;font-weight:700;color:#2C5FE0">Daymedal</p>
    <h1 style="margin:16px 0;font-size:24px">Your sign-in code</h1>
    <p style="margin:0;padding:16px;border-radius:12px;background:#E6EDFE;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
    <p style="margin:16px 0;font-size:17px;line-height:22px">${INSTRUCTION}</p>
    <p style="margin:0;font-size:13px;line-height:18px;color:#62636B">${FOOTER}</p>
  </div>
</body>
</html>`,
    };
}
