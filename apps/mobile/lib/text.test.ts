import { formatNames, formatOrdinal } from '@/lib/text';

it.each([
    [['Ada'], 'Ada'],
    [['Ada', 'Bo'], 'Ada and Bo'],
    [['Ada', 'Bo', 'Cy'], 'Ada, Bo and Cy'],
    [['Ada', 'Bo', 'Cy', 'Di'], 'Ada, Bo and 2 others'],
])('lists %j as "%s"', (names, expected) => {
    expect(formatNames(names)).toBe(expected);
});

it('formats ordinals, including the teens', () => {
    expect([1, 2, 3, 4, 11, 12, 21].map(formatOrdinal)).toEqual([
        '1st',
        '2nd',
        '3rd',
        '4th',
        '11th',
        '12th',
        '21st',
    ]);
});
