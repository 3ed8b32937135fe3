import {
    describeDuration,
    formatCount,
    formatDuration,
    formatNumber,
} from '../numberFormat';
import type { DistributionBucket, ScoreUnit } from './defineGame';

export function formatOneDecimal(average: number): string {
    return average.toFixed(1);
}

export function createPointsUnit(maximumPoints: number): ScoreUnit {
    return {
        name: 'points',
        formatScore: formatNumber,
        formatAverage: formatNumber,
        describeScore: (points) =>
            `${formatNumber(points)} of ${formatNumber(maximumPoints)} points`,
    };
}

/** A unit that counts something to avoid, such as mistakes; none is "Perfect". */
export function createPenaltyUnit(singular: string, plural: string): ScoreUnit {
    function formatPenalty(count: number): string {
        return count === 0
            ? `no ${plural}`
            : formatCount(count, singular, plural);
    }

    return {
        name: plural,
        formatScore: (count) =>
            count === 0 ? 'Perfect' : formatPenalty(count),
        formatAverage: formatOneDecimal,
        formatOutcome: (count) => `finished with ${formatPenalty(count)}`,
        describeScore: (count, solved) =>
            solved
                ? `Solved with ${formatPenalty(count)}`
                : `Not solved, ${formatPenalty(count)}`,
    };
}

export const SECONDS_UNIT: ScoreUnit = {
    name: 'time',
    formatScore: formatDuration,
    formatOutcome: (seconds) => `finished in ${formatDuration(seconds)}`,
    formatAverage: formatDuration,
    describeScore: (seconds) => `Solved in ${describeDuration(seconds)}`,
};

export const SECONDS_BUCKETS: DistributionBucket[] = [
    { label: '<0:15', maximumValue: 14 },
    { label: '0:15+', maximumValue: 29 },
    { label: '0:30+', maximumValue: 59 },
    { label: '1:00+', maximumValue: 119 },
    { label: '2:00+', maximumValue: 299 },
    { label: '5:00+', maximumValue: 86_399 },
];
