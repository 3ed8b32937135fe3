/** The screen that a notification is about, carried in its `data`. */
export type NotificationTarget =
    | { screen: 'home' }
    | { screen: 'chat'; boardId: string }
    | { screen: 'leaderboard'; boardId: string; puzzleDay?: number };

/** Returns null for `data` that this version of the app cannot route. */
export function parseNotificationTarget(
    data: Record<string, unknown> | null | undefined
): NotificationTarget | null {
    const { screen, boardId, puzzleDay } = data ?? {};
    if (screen === 'home') {
        return { screen };
    }
    if (typeof boardId !== 'string') {
        return null;
    }
    if (screen === 'leaderboard') {
        return typeof puzzleDay === 'number'
            ? { screen, boardId, puzzleDay }
            : { screen, boardId };
    }
    return screen === 'chat' ? { screen, boardId } : null;
}
