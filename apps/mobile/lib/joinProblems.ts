import { MAX_BOARDS_PER_USER, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';

export interface JoinProblem {
    title: string;
    description: string;
    /** Whether the characters in the field are at fault. */
    isCodeInvalid?: boolean;
    /** A neutral state, not shown as an error. */
    isInformational?: boolean;
    /** Whether the same code can succeed later with no other action. */
    canRetry?: boolean;
}

/** Keyed by the API's error code where one exists. */
export const JOIN_PROBLEMS = {
    inviteNotFound: {
        title: 'Code not found',
        description: 'Check it with the friend who sent it.',
        isCodeInvalid: true,
    },
    malformedCode: {
        title: 'Code not found',
        description: 'A code is four letters, then four digits.',
        isCodeInvalid: true,
    },
    noCodePasted: {
        title: 'No code to paste',
        description: 'Copy the code or the invite link first.',
    },
    alreadyMember: {
        title: 'Already a member',
        description: 'You’re on this leaderboard.',
        isInformational: true,
    },
    boardFull: {
        title: `Board full (${MAX_MEMBERS_PER_BOARD})`,
        description: 'You can join once someone leaves.',
    },
    boardLimitReached: {
        title: `You’re on ${MAX_BOARDS_PER_USER} leaderboards`,
        description: 'That’s the limit. Leave one to join another.',
    },
    tooManyInviteLookups: {
        title: 'Too many tries',
        description: 'Wait 10 minutes and try again.',
        canRetry: true,
    },
    offline: {
        title: 'You’re offline',
        description: 'We’ll look it up once you’re back online.',
        isInformational: true,
    },
    unreachable: {
        title: 'Can’t reach Daymedal',
        description: 'Check your connection and try again.',
        canRetry: true,
    },
    internalError: {
        title: 'Something went wrong',
        description: 'Your code is still here. Try again in a moment.',
        canRetry: true,
    },
} satisfies Record<string, JoinProblem>;

export function getJoinProblem(errorCode: string): JoinProblem {
    const problems: Partial<Record<string, JoinProblem>> = JOIN_PROBLEMS;
    return problems[errorCode] ?? JOIN_PROBLEMS.internalError;
}
