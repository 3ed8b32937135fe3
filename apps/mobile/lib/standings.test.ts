import {
    createMedalSlots,
    formatWeekRange,
    listRankedScores,
} from '@/lib/standings';
import {
    createLeaderboard,
    createMember,
    createRankingEntry,
} from '@/tests/support/fixtures';

/** Formats the slots for `ranks` as "medal:scoreCount", left to right. */
function formatSlots(ranks: number[]) {
    const leaderboard = createLeaderboard({
        members: ranks.map((_, index) => createMember(`user${index}`)),
        ranking: ranks.map((rank, index) =>
            createRankingEntry(`user${index}`, rank, rank)
        ),
    });
    return createMedalSlots(listRankedScores(leaderboard))
        .map(({ medal, scores }) => `${medal}:${scores.length}`)
        .join(' ');
}

it.each([
    [[], 'silver:0 gold:0 bronze:0'],
    [[1], 'silver:0 gold:1 bronze:0'],
    [[1, 2], 'silver:1 gold:1 bronze:0'],
    [[1, 1], 'gold:1 gold:1 bronze:0'],
    [[1, 2, 3, 4], 'silver:1 gold:1 bronze:1'],
    [[1, 1, 3], 'gold:1 gold:1 bronze:1'],
    [[1, 2, 2], 'silver:1 gold:1 silver:1'],
    [[1, 1, 1, 4], 'gold:1 gold:1 gold:1'],
    [[1, 2, 2, 2], 'silver:3 gold:1'],
    [[1, 1, 3, 3], 'gold:1 gold:1 bronze:2'],
    [[1, 1, 1, 1, 5], 'gold:4'],
])('lays out the ranks %j as %s', (ranks, expected) => {
    expect(formatSlots(ranks)).toBe(expected);
});

it.each([
    ['2027-01-04', 'Jan 4 – 10'],
    ['2026-12-28', 'Dec 28 – Jan 3'],
])('formats the week of %s as %s', (monday, expected) => {
    expect(formatWeekRange(monday)).toBe(expected);
});
