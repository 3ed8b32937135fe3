import { describe, expect, it } from 'vitest';

import { createBoard } from '@/tests/support/boards';
import { setUpTestServer } from '@/tests/support/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');

describe('with app identifiers and store links', () => {
    const server = setUpTestServer({
        environment: {
            APPLE_APP_ID: 'ABCDE12345.example.daymedal',
            ANDROID_PACKAGE_NAME: 'example.daymedal',
            ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
            APP_STORE_URL: 'https://apple.example/app/id1',
            PLAY_STORE_URL: 'https://play.example/details?id=example.daymedal',
        },
    });

    async function openInvite(options?: Parameters<typeof createBoard>[1]) {
        const { code } = await createBoard(
            await server.createUser({ name: 'Maya' }),
            options
        );
        const { text } = await server.anonymous
            .get(`/join/${code}`)
            .expect(200);
        return { code, text };
    }

    it('shows the board and opens the app, without a member’s name', async () => {
        const { code, text } = await openInvite();

        expect(text).toContain('content="Join Family on Daymedal"');
        expect(text).toContain('Wordle · 1 member');
        expect(text).toContain(`href="daymedal://join/${code}"`);
        expect(text).not.toContain('Maya');
    });

    it('carries the invite through both stores', async () => {
        const { code, text } = await openInvite();

        expect(text).toContain(
            `href="https://play.example/details?id=example.daymedal&amp;referrer=invite%3D${code}"`
        );
        expect(text).toContain(
            `data-copy="https://daymedal.example/join/${code}"`
        );
    });

    it('reads a code in lower case without its dash', async () => {
        const { code } = await openInvite();

        const { text } = await server.anonymous.get(
            `/join/${code.replace('-', '').toLowerCase()}`
        );

        expect(text).toContain(`href="daymedal://join/${code}"`);
    });

    it('keeps a board’s name as text', async () => {
        const { text } = await openInvite({ name: '"><b>Tom & Jo</b>' });

        expect(text).toContain('&quot;&gt;&lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
        expect(text).not.toContain('<b>');
    });

    it('serves every asset that the page and its stylesheet name', async () => {
        const { text } = await openInvite();
        const stylesheet = await server.anonymous.get('/assets/invite.css');
        const paths = [
            ...(text + stylesheet.text).matchAll(
                /(?:\/assets\/|url\(')([^"']+)/g
            ),
        ].map(([, path]) => `/assets/${path}`);

        const responses = await Promise.all(
            paths.map((path) => server.anonymous.get(path))
        );

        expect(responses.map(({ status }) => status)).toEqual(
            Array(7).fill(200)
        );
    });

    it('says that a board is full', async () => {
        const members = await Promise.all(
            Array.from({ length: 49 }, () => server.createUser())
        );

        expect((await openInvite({ members })).text).toContain(
            'Board full (50)'
        );
    });

    it('serves Apple’s association file', async () => {
        const { type, body } = await server.anonymous.get(
            '/.well-known/apple-app-site-association'
        );

        expect(type).toBe('application/json');
        expect(body).toEqual({
            applinks: {
                details: [
                    {
                        appIDs: ['ABCDE12345.example.daymedal'],
                        components: [{ '/': '/join/*' }],
                    },
                ],
            },
            webcredentials: { apps: ['ABCDE12345.example.daymedal'] },
        });
    });

    it('serves Android’s association file', async () => {
        const { body } = await server.anonymous.get(
            '/.well-known/assetlinks.json'
        );

        expect(body).toEqual([
            {
                relation: [
                    'delegate_permission/common.handle_all_urls',
                    'delegate_permission/common.get_login_creds',
                ],
                target: {
                    namespace: 'android_app',
                    package_name: 'example.daymedal',
                    sha256_cert_fingerprints: [FINGERPRINT],
                },
            },
        ]);
    });
});

describe('without them', () => {
    const server = setUpTestServer({
        rateLimits: {
            failedInviteLookupsPerIp: { count: 1, windowSeconds: 600 },
        },
    });

    it('tells a new player to enter the code', async () => {
        const { code } = await createBoard(await server.createUser());

        const { text } = await server.anonymous.get(`/join/${code}`);

        expect(text).toContain('Install the app');
        expect(text).not.toContain('undefined');
    });

    it('has no association file', async () => {
        expect(
            (await server.anonymous.get('/.well-known/assetlinks.json')).status
        ).toBe(404);
    });

    it('answers wrong codes with "Code not found", then "Too many tries"', async () => {
        const first = await server.anonymous.get('/join/ZZZZ-0000');
        const second = await server.anonymous.get('/join/ZZZZ-0001');

        expect([first.status, first.text]).toEqual([
            404,
            expect.stringContaining('<h1>Code not found</h1>'),
        ]);
        expect([second.status, second.text]).toEqual([
            429,
            expect.stringContaining('<h1>Too many tries</h1>'),
        ]);
    });
});
