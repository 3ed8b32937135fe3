import { GAME_IDS, getPuzzleDay } from '@daymedal/domain';

import type {
    BoardSummary,
    Home,
    Leaderboard,
    Member,
    RankingEntry,
    User,
} from '@/api/types';

/** Wordle's puzzle day on the tests' clock, Sunday 2027-01-10 12:00 UTC. */
export const TODAY = 2031;
export const BOARD_ID = 'board-family';

export function createMember(
    name: string,
    overrides: Partial<Member> = {}
): Member {
    return {
        userId: name.toLowerCase(),
        name,
        iconId: 12,
        iconColor: '#DCCFFF',
        photoUrl: null,
        ...overrides,
    };
}

export function createUser(overrides: Partial<User> = {}): User {
    const { userId, ...profile } = createMember('Alex');
    return {
        id: userId,
        email: 'alex@example.com',
        ...profile,
        notificationsOn: true,
        createdAt: '2027-01-01T00:00:00Z',
        ...overrides,
    };
}

export function createBoardSummary(
    overrides: Partial<BoardSummary> = {}
): BoardSummary {
    return {
        id: BOARD_ID,
        gameId: 'wordle',
        name: 'Family',
        muted: false,
        isUnread: false,
        lastActivityAt: '2027-01-10T09:38:00Z',
        lastActivityPreview: 'Maya scored 2/6',
        ...overrides,
    };
}

export function createHome(
    boards = [createBoardSummary()],
    playedGameIds: string[] = []
): Home {
    return {
        boards,
        games: GAME_IDS.map((gameId) => ({
            gameId,
            puzzleDay: getPuzzleDay(gameId, '2027-01-10'),
            nextRolloverAt: '2027-01-11T00:00:00Z',
            hasPlayed: playedGameIds.includes(gameId),
            friendsPlayedCount: 0,
        })),
    };
}

export function createRankingEntry(
    userId: string,
    rank: number,
    value: number,
    overrides: Partial<RankingEntry> = {}
): RankingEntry {
    return {
        scoreId: `score-${userId}`,
        userId,
        rank,
        medal: (['gold', 'silver', 'bronze'] as const)[rank - 1] ?? null,
        value,
        solved: true,
        streak: rank === 1 ? 1 : 0,
        rawText: `Wordle 2,031 ${value}/6`,
        postedAt: '2027-01-10T09:38:00Z',
        isLate: false,
        ...overrides,
    };
}

export function createLeaderboard(
    overrides: Partial<Leaderboard> = {}
): Leaderboard {
    const members =
        overrides.members ??
        ['Alex', 'Maya', 'Sam'].map((name) => createMember(name));
    return {
        id: BOARD_ID,
        gameId: 'wordle',
        name: 'Family',
        creatorId: 'alex',
        code: 'KQTM-4827',
        inviteUrl: 'https://daymedal.example/join/KQTM-4827',
        memberCount: members.length,
        muted: false,
        members,
        puzzleDay: TODAY,
        currentPuzzleDay: TODAY,
        nextRolloverAt: '2027-01-11T00:00:00Z',
        firstPuzzleDay: TODAY - 20,
        lastPuzzleDay: TODAY,
        hasPlayedToday: false,
        ranking: [],
        reactions: [],
        pendingStreaks: [],
        weeklyPodium: [],
        weekWinners: Array.from({ length: 7 }, (_, index) => ({
            puzzleDay: TODAY - 6 + index,
            userIds: [],
        })),
        unreadMessageCount: 0,
        activitySequence: 10,
        ...overrides,
    };
}
