import { expect, it } from 'vitest';

import { parseRefusal, parseScore } from '../../tests/parseHelpers';

const BODY = '97🔥 0😱 100🎯 71🤗 84👏\nFinal score: 762';
const RESULT = `www.maptap.gg January 10\n${BODY}`;

it('reads the date, the rounds and the final score', () => {
    expect(parseScore(RESULT)).toEqual({
        gameId: 'maptap',
        puzzleDay: 933,
        value: 762,
        solved: true,
        rawText: RESULT,
        details: {
            kind: 'rounds',
            rounds: [
                { label: '97', fraction: 0.97 },
                { label: '0', fraction: 0 },
                { label: '100', fraction: 1 },
                { label: '71', fraction: 0.71 },
                { label: '84', fraction: 0.84 },
            ],
        },
    });
});

it.each([
    'https://maptap.gg/ January 10',
    '[www.maptap.gg](https://www.maptap.gg) January 10',
    '[MapTap January 10](https://maptap.gg)',
    '<http://www.maptap.gg|www.maptap.gg> January 10',
    'MAPTAP Jan 10',
    'MapTap 10 January',
])('reads the header %s', (header) => {
    expect(parseScore(`${header}\n${BODY}`).rawText).toBe(RESULT);
});

it.each(['\n🔥 12 day streak', ' Antipode!', ' round 2 was Lima'])(
    'drops the suffix %j',
    (suffix) => {
        expect(parseScore(RESULT + suffix).rawText).toBe(RESULT);
    }
);

it('reads rounds whose emoji are unknown shortcodes', () => {
    expect(
        parseScore(
            'MapTap January 10\n97:fire: 0:scream: 100:dart: 71:hugging_face: 84:tada:\nFinal score: 762'
        ).rawText
    ).toBe('www.maptap.gg January 10\n97 0 100 71 84\nFinal score: 762');
});

it.each([
    ['January 11', 934],
    ['January 12', 570],
])('takes the latest %s that has begun somewhere', (date, puzzleDay) => {
    expect(parseScore(`MapTap ${date}\n${BODY}`).puzzleDay).toBe(puzzleDay);
});

it.each(['February 30', 'January 0', 'February 29'])(
    'refuses %s, which has had no puzzle',
    (date) => {
        expect(parseRefusal(`MapTap ${date}\n${BODY}`).reason).toBe(
            'invalidValue'
        );
    }
);

it('reads a grouped maximum', () => {
    expect(parseScore('MapTap January 10\nFinal score: 1.000').value).toBe(
        1000
    );
});

it.each(['-12', '−12', '1001', '1 200'])(
    'refuses the final score %s',
    (total) => {
        expect(
            parseRefusal(`MapTap January 10\nFinal score: ${total}`).reason
        ).toBe('invalidValue');
    }
);

it('shows no rounds when one is negative', () => {
    expect(parseScore(RESULT.replace(' 0😱', ' -5😱')).details).toEqual({
        kind: 'none',
    });
});

it.each(['97🔥 0😱', 'Final score: 76.2'])(
    'refuses %j as incomplete',
    (body) => {
        expect(parseRefusal(`MapTap January 10\n${body}`).reason).toBe(
            'incomplete'
        );
    }
);

it.each([
    [
        '⚡ MapTap Challenge Round - Jan 8\nwww.maptap.gg/challenge',
        'Challenge Round',
    ],
    ['MapTap Frontier\nLevel 5\nwww.maptap.gg/frontier', 'Frontier'],
    [`River Ports\n${BODY}\nwww.maptap.gg/m/river-ports`, 'player map'],
    [`Best of Europe\n${BODY}`, 'best of'],
])('names the mode of %j', (text, modeName) => {
    expect(parseRefusal(text)).toEqual({
        gameId: 'maptap',
        reason: 'otherMode',
        message: expect.stringContaining(modeName),
    });
});

it('does not take the final score of a player map that follows a cut result', () => {
    expect(
        parseRefusal(
            `MapTap January 10\n97🔥 88🎉 93🏆 71🤗 84👏\nRiver Ports\n${BODY}`
        ).reason
    ).toBe('incomplete');
});
