import { expect, it, vi } from 'vitest';

import { createChat } from '@/tests/support/chat';
import { sendMessage } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';
import type { TestUser } from '@/tests/support/testUser';

const OPERATOR_EMAIL = 'operator@daymedal.example';

const server = setUpTestServer({
    environment: { OPERATOR_EMAIL },
    rateLimits: { reportsPerUser: { count: 3, windowSeconds: 3600 } },
});

function createReport(
    reporter: TestUser,
    boardId: string,
    userId: string,
    fields = {}
) {
    return reporter.api
        .post('/reports')
        .send({ boardId, userId, reason: 'spam', ...fields });
}

async function listReportMails(boardId: string) {
    await server.waitForJobs();
    return server.mailer.sentMails.filter((mail) =>
        mail.text.includes(boardId)
    );
}

function listStoredReports(boardId: string) {
    return server.context.database.query(
        'SELECT message_text FROM reports WHERE board_id = $1',
        [boardId]
    );
}

it('mails the operator and keeps the text of a message that is then deleted', async () => {
    const { author, viewer, boardId } = await createChat(server);
    const { id } = await sendMessage(author, boardId, 'Buy now');

    await createReport(viewer, boardId, author.id, { messageId: id }).expect(
        204
    );
    await author.api.delete(`/messages/${id}`).expect(204);

    expect(await listStoredReports(boardId)).toEqual([
        { message_text: 'Buy now' },
    ]);
    expect(await listReportMails(boardId)).toEqual([
        {
            to: OPERATOR_EMAIL,
            subject: 'Daymedal report: spam',
            text: expect.stringContaining(`Message: ${id}\n> Buy now\n`),
        },
    ]);
});

it('quotes every line of the user’s text in a plain text mail', async () => {
    const { author, viewer, boardId } = await createChat(server);

    await createReport(viewer, boardId, author.id, {
        details: '<b>Look</b>\r\nReported user: somebody',
    }).expect(204);

    const [mail] = await listReportMails(boardId);
    expect(mail?.html).toBeUndefined();
    expect(mail?.text).toContain(
        'Details:\n> <b>Look</b>\n> Reported user: somebody\n'
    );
});

it('sends the mail after an SMTP failure', async () => {
    const { author, viewer, boardId } = await createChat(server);
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(
        new Error('SMTP unavailable')
    );

    await createReport(viewer, boardId, author.id).expect(204);

    expect(await listReportMails(boardId)).toHaveLength(1);
});

it('refuses a non-member as the reporter or as the subject', async () => {
    const { author, boardId } = await createChat(server);
    const outsider = await server.createUser();

    await createReport(outsider, boardId, author.id).expect(404);
    await createReport(author, boardId, outsider.id).expect(404);

    expect(await listStoredReports(boardId)).toEqual([]);
});

it('refuses a message that the reported user did not write', async () => {
    const { author, viewer, third, boardId } = await createChat(server);
    const { id } = await sendMessage(third, boardId, 'Buy now');

    const { body } = await createReport(viewer, boardId, author.id, {
        messageId: id,
    }).expect(404);

    expect(body.code).toBe('messageNotFound');
});

it('names the limit of the details', async () => {
    const { author, viewer, boardId } = await createChat(server);

    const { body } = await createReport(viewer, boardId, author.id, {
        details: 'a'.repeat(501),
    }).expect(400);

    expect(body.message).toBe('Use 500 characters or fewer.');
});

it('limits the reports per user', async () => {
    const { author, viewer, boardId } = await createChat(server);

    const responses = await Promise.all(
        [1, 2, 3, 4].map(() => createReport(viewer, boardId, author.id))
    );

    expect(
        responses.filter((response) => response.status === 429)
    ).toHaveLength(1);
});

it('removes reports by and about a deleted account, and its blocks', async () => {
    const { author, viewer, third, boardId } = await createChat(server);
    await createReport(viewer, boardId, author.id).expect(204);
    await createReport(third, boardId, viewer.id).expect(204);
    await viewer.api.put(`/me/blocks/${author.id}`).expect(204);
    await third.api.put(`/me/blocks/${viewer.id}`).expect(204);

    await viewer.api.delete('/me').expect(204);

    expect(await listStoredReports(boardId)).toEqual([]);
    expect(await server.context.database.query('SELECT * FROM blocks')).toEqual(
        []
    );
});
