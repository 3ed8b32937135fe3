import { act, render, screen } from '@testing-library/react-native';

import { ScoreDrawing } from '@/components/scores/ScoreDrawing';
import { WORDLE_TEXT } from '@/tests/support/scores';

const MINI_TEXT =
    'I solved the 1/10/2027 New York Times Mini Crossword in 0:47!';

async function renderDrawing(rawText: string, size: 'small' | 'large') {
    render(
        <ScoreDrawing
            gameId="wordle"
            rawText={rawText}
            postedAt="2027-01-10T12:00:00Z"
            size={size}
        />
    );
    // The icon font loads asynchronously.
    await act(async () => {});
}

describe('ScoreDrawing', () => {
    it.each([
        [
            'a grid',
            WORDLE_TEXT,
            'Solved in 3 of 6 guesses. 3 rows: 3 blank, 2 yellow; 1 yellow, 3 blank, 1 green; 5 green',
        ],
        [
            'rounds',
            'www.maptap.gg January 9\n97🔥 88🎉 93🏆 71🤗 84👏\nFinal score: 836',
            '836 of 1,000 points. Rounds: 97; 88; 93; 71; 84',
        ],
        ['a time', MINI_TEXT, 'Solved in 47 seconds'],
        ['a bare score', 'Wordle 2,031 3/6', 'Solved in 3 of 6 guesses'],
    ])('speaks a summary of %s', async (_name, rawText, expectedLabel) => {
        await renderDrawing(rawText, 'large');

        expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
    });

    it.each([
        ['a time', MINI_TEXT],
        ['text of a newer version', 'Newgame #1 12'],
    ])('draws nothing small for %s', async (_name, rawText) => {
        await renderDrawing(rawText, 'small');

        expect(screen.toJSON()).toBeNull();
    });
});
