import type { ParseFailure } from './types';

export function refuseIncomplete(
    gameName: string,
    missingPart: string,
    puzzleDay: number | null
): ParseFailure {
    return {
        reason: 'incomplete',
        message: `This ${gameName} result is missing ${missingPart}. Copy the whole result and try again.`,
        puzzleDay,
    };
}

/** `rule` is a sentence for the user that says which values are possible. */
export function refuseInvalidValue(
    gameName: string,
    rule: string
): ParseFailure {
    return {
        reason: 'invalidValue',
        message: `This ${gameName} result isn’t possible. ${rule}`,
    };
}

export function refuseInvalidDate(gameName: string): ParseFailure {
    return refuseInvalidValue(gameName, 'There is no puzzle for its date.');
}

export function refuseOtherMode(
    gameName: string,
    modeName: string
): ParseFailure {
    return {
        reason: 'otherMode',
        message: `This is ${modeName}. Only the daily ${gameName} counts.`,
    };
}

export function refuseFutureDay(gameName: string): ParseFailure {
    return {
        reason: 'futureDay',
        message: `This ${gameName} puzzle isn’t out yet. Its day hasn’t begun anywhere in the world.`,
    };
}
