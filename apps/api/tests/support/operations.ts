import { randomUUID } from 'node:crypto';

import { routes } from '@/http/routes';
import { addPasskey, addPhoto, createImage } from '@/tests/support/accounts';
import { createAuthenticator } from '@/tests/support/authenticator';
import { createBoard, postWordle } from '@/tests/support/boards';
import { reactToMessage } from '@/tests/support/chat';
import { sendMessage } from '@/tests/support/sockets';
import type { TestServer } from '@/tests/support/testServer';
import {
    type createClient,
    createEmail,
    type TestUser,
} from '@/tests/support/testUser';

/** The board's name and the text of its message. */
export const PRIVATE_TEXT = 'Members only';

/**
 * `creator` owns the board and one row of every kind, `member` is a second
 * member, and `nonMember` never joined.
 */
export async function createFixture(server: TestServer) {
    const [creator, member, nonMember] = await Promise.all([
        server.createUser(),
        server.createUser(),
        server.createUser(),
    ]);
    const board = await createBoard(creator, {
        name: PRIVATE_TEXT,
        members: [member],
    });
    const [score, message, passkey] = await Promise.all([
        postWordle(creator, 3, 1234),
        sendMessage(creator, board.id, PRIVATE_TEXT),
        addPasskey(creator),
        addPhoto(creator),
    ]);
    const { body: reaction } = await reactToMessage(creator, message).expect(
        200
    );
    return {
        server,
        creator,
        member,
        nonMember,
        board,
        score,
        message,
        reaction,
        ...passkey,
    };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export interface OperationInput {
    params?: Record<string, string>;
    query?: Record<string, string>;
    body?: unknown;
}

interface Operation {
    /**
     * `public` needs no token. `session` needs one, and returns nothing of a
     * board that the caller is not on. `member` answers 404 to an outsider.
     */
    access: 'public' | 'session' | 'member';
    /** Returns an input that succeeds for `caller`, unless access is refused. */
    createInput?(
        fixture: Fixture,
        caller: TestUser
    ): OperationInput | Promise<OperationInput>;
}

let nextPuzzleDay = 1000;

function createBoardInput(rest: OperationInput = {}) {
    return ({ board }: Fixture) => ({ params: { id: board.id }, ...rest });
}

function createMemberInput({ board, member }: Fixture) {
    return { params: { id: board.id, userId: member.id } };
}

function createContent({ member }: Fixture) {
    return {
        text: '@Tester hello',
        mentions: [{ userId: member.id, start: 0, length: 7 }],
    };
}

function createReactionInput({ board, score }: Fixture) {
    return {
        body: {
            boardId: board.id,
            targetType: 'score',
            targetId: score.id,
            emoji: '👏',
        },
    };
}

/** One row per operationId. */
export const REST_OPERATIONS: Record<string, Operation> = {
    getHealth: { access: 'public' },
    requestSignInCode: {
        access: 'public',
        createInput: () => ({ body: { email: createEmail() } }),
    },
    verifySignInCode: {
        access: 'public',
        async createInput({ server }) {
            const email = createEmail();
            await server.anonymous.post('/auth/code').send({ email });
            return {
                body: { email, code: server.mailer.findSignInCode(email) },
            };
        },
    },
    createPasskeySignInOptions: { access: 'public' },
    signInWithPasskey: {
        access: 'public',
        async createInput({ server, authenticator }) {
            const { body } = await server.anonymous.post(
                '/auth/passkey/sign-in-options'
            );
            return { body: authenticator.createAssertion(body) };
        },
    },
    getInvite: {
        access: 'public',
        createInput: ({ board }) => ({ params: { code: board.code } }),
    },

    signOut: { access: 'session' },
    createPasskeyRegistrationOptions: { access: 'session' },
    registerPasskey: {
        access: 'session',
        async createInput(_fixture, caller) {
            const { body } = await caller.api.post(
                '/auth/passkey/registration-options'
            );
            return { body: createAuthenticator().createRegistration(body) };
        },
    },
    listPasskeys: { access: 'session' },
    getMe: { access: 'session' },
    updateMe: {
        access: 'session',
        createInput: () => ({ body: { name: 'Maya' } }),
    },
    deleteMe: { access: 'session' },
    uploadPhoto: {
        access: 'session',
        createInput: async () => ({
            body: await createImage().jpeg().toBuffer(),
        }),
    },
    registerPushToken: {
        access: 'session',
        createInput: () => ({ body: { token: 'abc123', platform: 'ios' } }),
    },
    getHome: { access: 'session' },
    createBoard: {
        access: 'session',
        createInput: () => ({ body: { gameId: 'wordle', name: 'Work' } }),
    },
    joinBoard: {
        access: 'session',
        createInput: async ({ member }) => ({
            body: { code: (await createBoard(member)).code },
        }),
    },
    createReadMarks: {
        access: 'session',
        createInput: ({ score }) => ({ body: { scoreIds: [score.id] } }),
    },
    postScore: {
        access: 'session',
        createInput: () => ({
            body: {
                id: randomUUID(),
                rawText: `Wordle ${nextPuzzleDay++} 1/6\n\n🟩🟩🟩🟩🟩`,
                sharedAt: '2027-01-10T11:00:00Z',
            },
        }),
    },
    listBlockedUsers: { access: 'session' },
    unblockUser: {
        access: 'session',
        createInput: ({ member }) => ({ params: { userId: member.id } }),
    },

    deletePasskey: {
        access: 'member',
        createInput: ({ passkeyId }) => ({ params: { id: passkeyId } }),
    },
    getPhoto: {
        access: 'member',
        createInput: ({ creator }) => ({ params: { id: creator.id } }),
    },
    renameBoard: {
        access: 'member',
        createInput: createBoardInput({ body: { name: 'Work' } }),
    },
    replaceInviteCode: { access: 'member', createInput: createBoardInput() },
    getLeaderboard: { access: 'member', createInput: createBoardInput() },
    getWinTables: { access: 'member', createInput: createBoardInput() },
    getMemberStats: { access: 'member', createInput: createMemberInput },
    updateMembership: {
        access: 'member',
        createInput: createBoardInput({ body: { muted: true } }),
    },
    removeMember: { access: 'member', createInput: createMemberInput },
    updateReadPosition: {
        access: 'member',
        createInput: createBoardInput({
            body: { channel: 'scores', sequence: 1 },
        }),
    },
    listMessages: { access: 'member', createInput: createBoardInput() },
    createPeek: {
        access: 'member',
        createInput: createBoardInput({ body: { puzzleDay: 2031 } }),
    },
    editMessage: {
        access: 'member',
        createInput: (fixture) => ({
            params: { id: fixture.message.id },
            body: createContent(fixture),
        }),
    },
    deleteMessage: {
        access: 'member',
        createInput: ({ message }) => ({ params: { id: message.id } }),
    },
    setReaction: { access: 'member', createInput: createReactionInput },
    deleteReaction: {
        access: 'member',
        createInput: ({ reaction }) => ({ params: { id: reaction.id } }),
    },
    blockUser: {
        access: 'member',
        createInput: ({ member }) => ({ params: { userId: member.id } }),
    },
    createReport: {
        access: 'member',
        createInput: ({ board, member }) => ({
            body: {
                boardId: board.id,
                userId: member.id,
                reason: 'spam',
                details: 'Links',
            },
        }),
    },
};

/** One row per event that the app emits. `body` is the payload. */
export const SOCKET_OPERATIONS: Record<string, Operation> = {
    'board:join': {
        access: 'member',
        createInput: ({ board }) => ({ body: { boardId: board.id } }),
    },
    'board:leave': {
        access: 'session',
        createInput: ({ board }) => ({ body: { boardId: board.id } }),
    },
    'message:send': {
        access: 'member',
        createInput: (fixture) => ({
            body: {
                id: randomUUID(),
                boardId: fixture.board.id,
                ...createContent(fixture),
            },
        }),
    },
    'message:edit': {
        access: 'member',
        createInput: (fixture) => ({
            body: { id: fixture.message.id, ...createContent(fixture) },
        }),
    },
    'reaction:add': { access: 'member', createInput: createReactionInput },
};

export async function createInput(
    name: string,
    fixture: Fixture,
    caller: TestUser
): Promise<OperationInput> {
    const operation = REST_OPERATIONS[name] ?? SOCKET_OPERATIONS[name];
    return (await operation.createInput?.(fixture, caller)) ?? {};
}

/** `params` and `query` go into the URL as they are, without escaping. */
export function callOperation(
    client: ReturnType<typeof createClient>,
    operationId: string,
    { params = {}, query = {}, body }: OperationInput
) {
    const [route] = routes.filter(
        (candidate) => candidate.operationId === operationId
    );
    const path = route.path.replace(
        /:(\w+)/g,
        (_match, name: string) => params[name]
    );
    const search = Object.entries(query).map((entry) => entry.join('='));
    const request = client[route.method](`${path}?${search.join('&')}`);
    return Buffer.isBuffer(body)
        ? request
              .type(route.binaryBodyTypes?.[0] ?? 'json')
              .serialize((bytes) => bytes)
              .send(body)
        : request.type('json').send(JSON.stringify(body));
}
