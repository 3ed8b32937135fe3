import {
    type ClientRequests,
    type GameId,
    PROFILE_COLORS,
} from '@daymedal/domain';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** Icon and color index of the demo people. */
const PROFILES: Record<string, [number, number]> = {
    Alex: [12, 8],
    Maya: [0, 6],
    Sam: [8, 2],
    Priya: [23, 4],
    Theo: [16, 1],
    June: [20, 9],
};

let accountCount = 0;

export function createEmail(name = 'user') {
    return `${name.toLowerCase().replace(/\W/g, '')}.${randomUUID().slice(0, 4)}${accountCount}@example.com`;
}

/** A user who has finished Setup and acts through the API, without a phone. */
export async function createAccount(
    serverUrl: string,
    name: string,
    timeZone = 'UTC'
) {
    accountCount += 1;
    const email = createEmail(name);
    const { token } = (await axios.post(`${serverUrl}/dev/sessions`, { email }))
        .data;
    const api = axios.create({
        baseURL: serverUrl,
        headers: { Authorization: `Bearer ${token}`, 'X-Time-Zone': timeZone },
    });
    const [iconId, colorIndex] = PROFILES[name] ?? [
        (accountCount * 7) % 90,
        accountCount % 12,
    ];
    const user = (
        await api.patch('/me', {
            name,
            iconId,
            iconColor: PROFILE_COLORS[colorIndex],
        })
    ).data;

    async function emit<Name extends keyof ClientRequests>(
        eventName: Name,
        payload: ClientRequests[Name]['payload']
    ) {
        const socket = io(serverUrl, {
            auth: { token },
            transports: ['websocket'],
            forceNew: true,
        });
        const answer = await socket
            .emitWithAck(eventName, payload)
            .finally(() => socket.close());
        if (!answer.ok) {
            throw new Error(`${eventName} was refused: ${answer.error.code}`);
        }
        return answer.data as ClientRequests[Name]['result'];
    }

    async function getToday(gameId: GameId = 'wordle'): Promise<number> {
        const { games } = (await api.get('/boards')).data;
        return games.find((game: { gameId: string }) => game.gameId === gameId)
            .puzzleDay;
    }

    async function postScore(rawText: string) {
        return (
            await api.post('/scores', {
                id: randomUUID(),
                rawText,
                sharedAt: new Date(),
            })
        ).data;
    }

    return {
        id: user.id as string,
        name,
        email,
        token: token as string,
        timeZone,
        user,
        api,
        emit,
        getToday,
        postScore,
        async createBoard(
            boardName = 'Family',
            gameId: GameId = 'wordle',
            members: { api: typeof api }[] = []
        ) {
            const board: { id: string; code: string; inviteUrl: string } = (
                await api.post('/boards', { gameId, name: boardName })
            ).data;
            for (const member of members) {
                await member.api.post('/boards/join', { code: board.code });
            }
            return board;
        },
        async postWordle(guessCount: number | 'X', daysAgo = 0) {
            return postScore(
                createWordleText((await getToday()) - daysAgo, guessCount)
            );
        },
        sendMessage: (boardId: string, text: string) =>
            emit('message:send', {
                id: randomUUID(),
                boardId,
                text,
                mentions: [],
            }),
    };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

const WORDLE_ROWS = [
    '⬛🟨⬛⬛🟨',
    '🟨⬛⬛🟩⬛',
    '🟩⬛🟨🟩⬛',
    '🟩🟩⬛🟩⬛',
    '🟩🟩⬛🟩🟩',
    '🟩🟩🟨🟩⬛',
];

export function createWordleText(puzzleDay: number, guessCount: number | 'X') {
    const rows =
        guessCount === 'X'
            ? WORDLE_ROWS
            : [...WORDLE_ROWS.slice(0, guessCount - 1), '🟩🟩🟩🟩🟩'];
    return `Wordle ${puzzleDay.toLocaleString('en-US')} ${guessCount}/6\n\n${rows.join('\n')}`;
}
