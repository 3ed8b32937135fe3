import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Accepts mail on loopback. `beforeReply` can delay or refuse a delivery. */
export async function startSmtpServer() {
    const mails: { to: string; source: string }[] = [];
    const hooks = { beforeReply: () => Promise.resolve() };
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onData(stream, session, reply) {
            void text(stream)
                .then((source) =>
                    mails.push({
                        to: session.envelope.rcptTo[0].address,
                        source,
                    })
                )
                .then(() => hooks.beforeReply())
                .then(() => reply(), reply);
        },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        hooks,
        findSignInCode: (email: string) =>
            mails
                .findLast((mail) => mail.to === email)
                ?.source.match(/^Subject: (\d{6})/m)?.[1],
        close: () => new Promise<void>((resolve) => server.close(resolve)),
    };
}
