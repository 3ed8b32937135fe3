import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';
import { crossword } from './crossword';

const SENTENCE =
    'I solved the 1/10/2027 New York Times Mini Crossword in 0:47!';
const UNDATED_SENTENCE = 'I solved the New York Times Mini Crossword in 0:47!';
const PAGE = 'https://www.nytimes.com/shared/v2/mini-xwd.html';
const LINK = `${PAGE}?d=2027-01-10&t=47&c=3d0566ba`;

it('reads the date and the time of the sentence', () => {
    expect(parseScore(SENTENCE)).toEqual({
        gameId: 'crossword',
        puzzleDay: 4526,
        value: 47,
        solved: true,
        rawText: SENTENCE,
        details: { kind: 'time' },
    });
});

it('reads a time with hours', () => {
    expect(parseScore(SENTENCE.replace('0:47', '1:04:07')).value).toBe(3847);
});

it('gives a null puzzleDay for the sentence without a date', () => {
    expect(parseScore(UNDATED_SENTENCE)).toMatchObject({
        puzzleDay: null,
        value: 47,
        rawText: UNDATED_SENTENCE,
    });
});

it.each([
    LINK,
    `${SENTENCE} ${LINK}`,
    `${LINK}\n${UNDATED_SENTENCE}`,
    `[${LINK}](${LINK})`,
    `Look: ${PAGE}?d=2027-01-10&amp;t=47.`,
    `I solved 1 across (CRANE) last. ${SENTENCE}`,
])('reads %j as one result', (text) => {
    expect(parseScore(text).rawText).toBe(SENTENCE);
});

it.each([
    SENTENCE.replace('1/10', '2/30'),
    SENTENCE.replace('1/10', '13/1'),
    SENTENCE.replace('2027', '2010'),
    SENTENCE.replace('0:47', '0:75'),
    SENTENCE.replace('0:47', '0:00'),
    SENTENCE.replace('0:47', '-0:47'),
    LINK.replace('t=47', 't=-47'),
    LINK.replace('t=47', 't=4.7'),
    LINK.replace('t=47', 't=99999999999'),
    LINK.replace('01-10', '02-30'),
])('refuses the impossible %j', (text) => {
    expect(parseRefusal(text).reason).toBe('invalidValue');
});

it.each([
    `${PAGE}?d=2027-01-10`,
    'I solved the 1/10/2027 New York Times Mini Crossword',
    'I solved the daily mini!\nhttps://www.nytimes.com/crosswords/game/mini',
])('refuses %j, which has no time', (text) => {
    expect(parseRefusal(text).reason).toBe('incomplete');
});

it.each([
    [
        'I solved the Friday 1/8/2027 New York Times Daily Crossword in 17:26!',
        'Daily Crossword',
    ],
    ['I solved the 1/8/2027 New York Times Midi Crossword in 3:26!', 'Midi'],
    [
        'I solved the 1/8/2027 LA Times Mini Crossword in 0:26!',
        'other than the New York Times',
    ],
])('names the mode of %j', (text, modeName) => {
    expect(parseRefusal(text)).toEqual({
        gameId: 'crossword',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});

it("accepts Sunday's puzzle at its release on Saturday at 18:00 in New York", () => {
    expect(
        parseScore(SENTENCE, new Date('2027-01-09T18:00:00-05:00')).puzzleDay
    ).toBe(4526);
});

it.each([
    ['2027-01-09', -2],
    ['2027-01-10', -6],
    ['2027-01-11', -6],
    ['2027-01-12', -2],
])('releases the puzzle of %s at offset %i', (date, offsetHours) => {
    expect(crossword.getReleaseOffsetHours(date)).toBe(offsetHours);
});
