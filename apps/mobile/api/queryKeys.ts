export const queryKeys = {
    home: () => ['home'] as const,
    invite: (code: string) => ['invite', code] as const,
    notificationPermission: () => ['notificationPermission'] as const,
    passkeys: () => ['passkeys'] as const,
    blockedUsers: () => ['blockedUsers'] as const,

    /** The prefix of every board's keys. */
    boards: () => ['board'] as const,
    /** The prefix of everything cached about one board. */
    board: (boardId: string) => ['board', boardId] as const,
    messages: (boardId: string) => ['board', boardId, 'messages'] as const,

    /** The prefix of what is computed from a board's scores. */
    standings: (boardId: string) => ['board', boardId, 'standings'] as const,
    /** The prefix of every day of a board's leaderboard. */
    leaderboards: (boardId: string) =>
        [...queryKeys.standings(boardId), 'leaderboard'] as const,
    leaderboard: (boardId: string, puzzleDay?: number) =>
        [...queryKeys.leaderboards(boardId), puzzleDay ?? 'today'] as const,
    winTables: (boardId: string, puzzleDay?: number) =>
        [
            ...queryKeys.standings(boardId),
            'wins',
            puzzleDay ?? 'today',
        ] as const,
    memberStats: (boardId: string, userId: string) =>
        [...queryKeys.standings(boardId), 'stats', userId] as const,
};
