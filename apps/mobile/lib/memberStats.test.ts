import { createCalendarWeeks, formatRecentRange } from '@/lib/memberStats';

/** Wordle's puzzle day on Wednesday, 2027-01-06. */
const WEDNESDAY = 2027;

describe('createCalendarWeeks', () => {
    it('aligns the 30 days with Monday-first weeks', () => {
        const weeks = createCalendarWeeks('wordle', {
            currentPuzzleDay: WEDNESDAY,
            recentScores: [],
        });

        expect(
            weeks.map((week) => week.map((day) => day?.dayOfMonth ?? null))
        ).toEqual([
            [null, 8, 9, 10, 11, 12, 13],
            [14, 15, 16, 17, 18, 19, 20],
            [21, 22, 23, 24, 25, 26, 27],
            [28, 29, 30, 31, 1, 2, 3],
            [4, 5, 6, null, null, null, null],
        ]);
    });

    it('spans six weeks when today is a Monday', () => {
        const weeks = createCalendarWeeks('wordle', {
            currentPuzzleDay: WEDNESDAY - 2,
            recentScores: [],
        });

        expect(weeks).toHaveLength(6);
    });

    it('distinguishes a medal, a played day and a missed day', () => {
        const weeks = createCalendarWeeks('wordle', {
            currentPuzzleDay: WEDNESDAY,
            recentScores: [
                { puzzleDay: 2025, value: 3, solved: true, medal: 'bronze' },
                { puzzleDay: 2026, value: 7, solved: false, medal: null },
            ],
        });

        expect(weeks[4]?.slice(0, 3)).toEqual([
            { dayOfMonth: 4, result: 'bronze', isToday: false },
            { dayOfMonth: 5, result: 'played', isToday: false },
            { dayOfMonth: 6, result: 'missed', isToday: true },
        ]);
    });
});

describe('formatRecentRange', () => {
    it('includes today in the 30 days', () => {
        expect(formatRecentRange('wordle', WEDNESDAY)).toBe('Dec 8 – Jan 6');
    });
});
