import {
    formatActivityTime,
    formatPuzzleDay,
    formatTime,
    getCurrentPuzzleDay,
} from '@/lib/dates';

it.each([
    [2032, 'Tomorrow'],
    [2031, 'Today'],
    [2030, 'Yesterday'],
    [2029, 'Fri, Jan 8'],
    [1234, 'Nov 4, 2024'],
])('names Wordle %i "%s" on day 2031', (puzzleDay, expected) => {
    expect(formatPuzzleDay('wordle', puzzleDay, 2031)).toBe(expected);
});

it.each([
    ['2027-01-10T23:59:59Z', 2031],
    ['2027-01-11T00:00:00Z', 2032],
    ['2027-01-13T08:00:00Z', 2034],
])('advances a cached day at %s to %i', (now, expected) => {
    const cached = { puzzleDay: 2031, nextRolloverAt: '2027-01-11T00:00:00Z' };

    expect(getCurrentPuzzleDay(cached, new Date(now))).toBe(expected);
});

it.each([
    ['2027-01-09T12:00:00', 'Sat'],
    ['2027-01-03T12:00:00', 'Jan 3'],
])('labels activity at %s "%s"', (timestamp, expected) => {
    expect(formatActivityTime(timestamp, new Date('2027-01-10T12:00:00'))).toBe(
        expected
    );
});

it('formats a time in the new zone after the zone changes', () => {
    const { DateTimeFormat } = Intl;
    formatTime('2027-01-10T12:00:00Z');
    const spies = [
        jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345),
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
            (_locale, options) =>
                new DateTimeFormat('en-GB', {
                    ...options,
                    timeZone: 'Asia/Kathmandu',
                })
        ),
    ];

    const time = formatTime('2027-01-10T12:00:00Z');

    spies.forEach((spy) => spy.mockRestore());
    expect(time).toBe('17:45');
});
