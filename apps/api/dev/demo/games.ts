import type { GameId, ReactionEmoji } from '@daymedal/domain';

import type { Random } from '@/dev/demo/random';
import {
    type ShareTextWriter,
    writeConnections,
    writeCrossword,
    writeKrillion,
    writeMapTap,
    writeTimeGuessr,
    writeWordle,
} from '@/dev/demo/shareTexts';
import type { DemoName } from '@/dev/demo/users';

/** Messages and reactions go to the first board of the game. */
export type DemoAction = { user: DemoName } & (
    | { score: number }
    | { text: string; isEdited?: boolean }
    | { emoji: ReactionEmoji; scoreOf: DemoName }
    | { emoji: ReactionEmoji; messageOf: DemoName }
);

export interface DemoBoard {
    name: string;
    /** The first one creates the board. */
    members: [DemoName, ...DemoName[]];
    isMutedByAlex?: boolean;
}

export interface DemoGame {
    gameId: GameId;
    boards: [DemoBoard, ...DemoBoard[]];
    writeShareText: ShareTextWriter;
    drawValue(random: Random): number;
    /** Today first, then yesterday and so on; earlier days are generated. */
    recentDays: DemoAction[][];
    isUnreadForAlex?: boolean;
}

function createScores(values: [DemoName, number][]): DemoAction[] {
    return values.map(([user, score]) => ({ user, score }));
}

/** In the order of Alex's Home. */
export const DEMO_GAMES: DemoGame[] = [
    {
        gameId: 'wordle',
        boards: [
            {
                name: 'Family',
                members: ['Alex', 'Maya', 'Sam', 'Priya', 'Theo', 'June'],
            },
        ],
        writeShareText: writeWordle,
        drawValue: (random) =>
            random.pick([2, 3, 3, 3, 4, 4, 4, 4, 5, 5, 6, 7]),
        isUnreadForAlex: true,
        recentDays: [
            [
                ...createScores([
                    ['Alex', 3],
                    ['Sam', 4],
                    ['Maya', 2],
                ]),
                { user: 'Alex', emoji: '🔥', scoreOf: 'Maya' },
                { user: 'Sam', emoji: '🔥', scoreOf: 'Maya' },
                { user: 'Maya', emoji: '👏', scoreOf: 'Alex' },
                { user: 'Sam', text: 'Two guesses?! @Maya explain yourself' },
                {
                    user: 'Maya',
                    text: 'I read https://example.com/openers',
                    isEdited: true,
                },
                { user: 'Sam', emoji: '😂', messageOf: 'Maya' },
                { user: 'Alex', emoji: '😂', messageOf: 'Maya' },
                { user: 'Alex', text: 'Three days running, too' },
                { user: 'Priya', score: 5 },
            ],
            [
                ...createScores([
                    ['Theo', 4],
                    ['Maya', 3],
                    ['Alex', 4],
                    ['Sam', 5],
                    ['June', 7],
                ]),
                {
                    user: 'June',
                    text: 'Four greens by row three and I still lost',
                },
                { user: 'Theo', emoji: '😭', messageOf: 'June' },
            ],
            createScores([
                ['Maya', 3],
                ['Priya', 4],
                ['Alex', 5],
                ['Theo', 6],
                ['June', 4],
            ]),
            createScores([
                ['Alex', 3],
                ['Sam', 3],
                ['Maya', 5],
                ['Priya', 4],
            ]),
        ],
    },
    {
        gameId: 'krillion',
        boards: [
            {
                name: 'Deep divers',
                members: ['Sam', 'Alex', 'Priya', 'Theo', 'June'],
            },
        ],
        writeShareText: writeKrillion,
        drawValue: (random) => random.getInteger(36, 96) * 5,
        isUnreadForAlex: true,
        recentDays: [
            [
                { user: 'June', text: 'Playing at lunch, be nice' },
                ...createScores([
                    ['Priya', 335],
                    ['Theo', 410],
                    ['Sam', 380],
                ]),
                { user: 'Theo', text: 'Nobody else thought of narwhal?' },
                { user: 'Sam', text: 'I put walrus and felt clever about it' },
            ],
            [
                ...createScores([
                    ['Alex', 305],
                    ['Sam', 350],
                    ['June', 275],
                    ['Priya', 520],
                ]),
                { user: 'Priya', text: 'Never beating 520 again' },
                { user: 'Alex', text: 'Tomorrow is my day' },
            ],
        ],
    },
    {
        gameId: 'connections',
        boards: [
            { name: 'Book club', members: ['Priya', 'Alex', 'Maya', 'June'] },
            { name: 'Cousins', members: ['Alex', 'Sam', 'Theo'] },
        ],
        writeShareText: writeConnections,
        drawValue: (random) => random.pick([0, 0, 1, 1, 1, 2, 2, 3, 4]),
        recentDays: [
            [
                ...createScores([
                    ['Sam', 1],
                    ['Alex', 0],
                    ['Maya', 0],
                    ['Priya', 2],
                    ['June', 4],
                ]),
                { user: 'June', text: 'Purple was not fair today' },
                {
                    user: 'Maya',
                    text: 'Sharing gold with @Alex, I can live with that',
                },
                { user: 'Priya', emoji: '🔥', scoreOf: 'Alex' },
            ],
        ],
    },
    {
        gameId: 'maptap',
        boards: [
            {
                name: 'Third floor',
                members: ['Theo', 'Alex', 'Sam', 'Maya'],
                isMutedByAlex: true,
            },
        ],
        writeShareText: writeMapTap,
        drawValue: (random) => random.getInteger(640, 930),
        recentDays: [[{ user: 'Theo', score: 912 }]],
    },
    {
        gameId: 'timeguessr',
        boards: [
            {
                name: 'Time travelers',
                members: ['June', 'Alex', 'Maya', 'Theo'],
            },
        ],
        writeShareText: writeTimeGuessr,
        drawValue: (random) => random.getInteger(26_000, 43_000),
        recentDays: [
            [
                ...createScores([
                    ['June', 41_280],
                    ['Alex', 38_412],
                ]),
                { user: 'June', text: 'Always date the cars first' },
            ],
        ],
    },
    {
        gameId: 'crossword',
        boards: [{ name: 'Commuters', members: ['Alex', 'Priya', 'Sam'] }],
        writeShareText: writeCrossword,
        drawValue: (random) => random.getInteger(38, 150),
        recentDays: [
            [],
            [
                ...createScores([
                    ['Priya', 64],
                    ['Sam', 83],
                    ['Alex', 47],
                ]),
                { user: 'Alex', text: 'under a minute!' },
            ],
        ],
    },
];
