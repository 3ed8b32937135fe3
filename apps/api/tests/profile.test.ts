import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { addPhoto, createImage, uploadPhoto } from '@/tests/support/accounts';
import { createBoard } from '@/tests/support/boards';
import { connectSocket } from '@/tests/support/sockets';
import { setUpTestServer } from '@/tests/support/testServer';

const server = setUpTestServer();

async function createCoMembers() {
    const [maya, sam] = await Promise.all([
        server.createUser(),
        server.createUser(),
    ]);
    return { maya, sam, board: await createBoard(maya, { members: [sam] }) };
}

describe('uploading a photo', () => {
    it.each(['jpeg', 'png', 'webp'] as const)(
        'stores a %s as a square JPEG without metadata',
        async (format) => {
            const user = await server.createUser();
            const upload = await createImage()
                .withExif({ IFD0: { Artist: 'Maya' } })
                .toFormat(format)
                .toBuffer();
            const { body } = await uploadPhoto(user, upload).expect(200);

            const photo = await sharp(
                (await user.api.get(body.photoUrl)).body
            ).metadata();

            expect([
                photo.format,
                photo.width,
                photo.height,
                photo.exif,
            ]).toEqual(['jpeg', 512, 512, undefined]);
        }
    );

    it('gives each upload a new address', async () => {
        const user = await server.createUser();

        expect(await addPhoto(user)).not.toBe(await addPhoto(user));
    });

    it.each([
        ['text', () => Buffer.from('not an image')],
        ['an empty body', () => Buffer.alloc(0)],
        [
            'an SVG',
            () =>
                Buffer.from(
                    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
                ),
        ],
        ['a GIF', () => createImage().gif().toBuffer()],
        [
            'a truncated JPEG',
            async () =>
                (await createImage().jpeg().toBuffer()).subarray(0, 400),
        ],
    ])(
        'refuses %s and keeps the previous photo',
        async (_name, createUpload) => {
            const user = await server.createUser();
            const photoUrl = await addPhoto(user);

            const { body } = await uploadPhoto(user, await createUpload());

            expect(body.code).toBe('photoInvalid');
            expect((await user.api.get('/me')).body.photoUrl).toBe(photoUrl);
        }
    );

    it('refuses more than 5 MB', async () => {
        const { status, body } = await uploadPhoto(
            await server.createUser(),
            Buffer.alloc(5 * 1024 * 1024 + 1)
        );

        expect([status, body.message]).toEqual([
            413,
            'That photo is too large (5 MB at most).',
        ]);
    });
});

describe('reading a photo', () => {
    it('is allowed for a co-member', async () => {
        const { maya, sam } = await createCoMembers();

        const { status, type } = await sam.api.get(await addPhoto(maya));

        expect([status, type]).toEqual([200, 'image/jpeg']);
    });

    it('is refused after leaving the shared board', async () => {
        const { maya, sam, board } = await createCoMembers();
        await sam.api
            .delete(`/boards/${board.id}/members/${sam.id}`)
            .expect(204);

        expect((await sam.api.get(await addPhoto(maya))).status).toBe(404);
    });

    it('is refused without a session', async () => {
        const photoUrl = await addPhoto(await server.createUser());

        expect((await server.anonymous.get(photoUrl)).status).toBe(401);
    });
});

describe('changing the profile', () => {
    it('removes the photo when an icon is chosen', async () => {
        const user = await server.createUser();
        const photoUrl = await addPhoto(user);

        const { body } = await user.api.patch('/me').send({ iconId: 0 });

        expect(body).toMatchObject({ iconId: 0, photoUrl: null });
        expect((await user.api.get(photoUrl)).status).toBe(404);
    });

    it('keeps the photo when the name changes', async () => {
        const user = await server.createUser();
        const photoUrl = await addPhoto(user);

        const { body } = await user.api.patch('/me').send({ name: 'Maya' });

        expect(body).toMatchObject({ name: 'Maya', iconId: null, photoUrl });
    });

    it('tells co-members of a name and a photo, but not of the notifications switch', async () => {
        const { maya, sam, board } = await createCoMembers();
        const socket = await connectSocket(sam);

        await maya.api.patch('/me').send({ name: 'Maya' }).expect(200);
        await addPhoto(maya);
        await maya.api
            .patch('/me')
            .send({ notificationsOn: false })
            .expect(200);

        await socket.flushEvents();
        expect(socket.getEvents('board:changed')).toEqual([
            { boardId: board.id, change: 'settings' },
            { boardId: board.id, change: 'settings' },
        ]);
    });
});
