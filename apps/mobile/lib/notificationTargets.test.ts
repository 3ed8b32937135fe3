import { parseNotificationTarget } from '@/lib/notificationTargets';

it.each([
    { screen: 'home' },
    { screen: 'chat', boardId: 'family' },
    { screen: 'leaderboard', boardId: 'family' },
    { screen: 'leaderboard', boardId: 'family', puzzleDay: 0 },
])('accepts %j', (data) => {
    expect(parseNotificationTarget(data)).toEqual(data);
});

it.each([
    null,
    undefined,
    {},
    { screen: 'chat' },
    { screen: 'chat', boardId: 7 },
    { screen: 'tournament', boardId: 'family' },
])('returns null for %j', (data) => {
    expect(parseNotificationTarget(data)).toBeNull();
});
