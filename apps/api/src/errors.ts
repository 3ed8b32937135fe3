import { MAX_BOARDS_PER_USER, MAX_MEMBERS_PER_BOARD } from '@daymedal/domain';

/** Every refusal of the API: its HTTP status and the text that users see. */
const ERROR_CATALOGUE = {
    // Requests
    invalidRequest: [400, 'That request isn’t valid.'],
    routeNotFound: [404, 'Not found'],
    bodyTooLarge: [413, 'That’s too much to send at once (100 kB at most).'],
    referenceDeleted: [404, 'That was just deleted.'],
    internalError: [500, 'Something went wrong on our side. Try again.'],

    // Accounts
    sessionRequired: [401, 'Sign in to continue.'],
    signInCodeInvalid: [401, 'Code not found or expired'],
    tooManySignInCodes: [
        429,
        'Too many codes requested. Try again in an hour.',
    ],
    mailUnavailable: [
        503,
        'We couldn’t send the email. Try again in a moment.',
    ],
    passkeyInvalid: [400, 'We couldn’t verify that passkey. Try again.'],
    passkeyUnknown: [
        400,
        'That passkey no longer belongs to an account. Sign in with your email.',
    ],
    passkeyNotFound: [404, 'That passkey has already been removed.'],
    passkeyAlreadyRegistered: [409, 'That passkey has already been added.'],
    tooManyPasskeyAttempts: [
        429,
        'Too many passkey tries. Wait 10 minutes and try again.',
    ],
    photoInvalid: [
        422,
        'We couldn’t read that photo. Use a JPEG, PNG or WebP of up to 64 megapixels.',
    ],
    photoTooLarge: [413, 'That photo is too large (5 MB at most).'],
    photoNotFound: [404, 'This photo isn’t available.'],

    // Boards and invites
    boardNotFound: [404, 'This leaderboard isn’t available.'],
    memberNotFound: [404, 'That person isn’t on this leaderboard.'],
    creatorRoleRequired: [403, 'Only the leaderboard’s creator can do that.'],
    inviteNotFound: [404, 'Code not found'],
    alreadyMember: [409, 'Already a member'],
    boardFull: [422, `Board full (${MAX_MEMBERS_PER_BOARD})`],
    boardLimitReached: [
        422,
        `You’re on ${MAX_BOARDS_PER_USER} leaderboards, the most there can be.`,
    ],
    tooManyInviteLookups: [
        429,
        'Too many tries. Wait 10 minutes and try again.',
    ],

    // Scores
    scoreNotRecognized: [422, 'Couldn’t read a score from that text.'],
    scoreAlreadyPosted: [409, 'Already posted today.'],
    severalScores: [422, 'That text has several results. Post one at a time.'],
    scoreIdInUse: [422, 'That score couldn’t be saved. Share it again.'],

    // Messages and reactions
    messageNotFound: [404, 'That message is no longer there.'],
    tooManyMessages: [
        429,
        'You’re sending messages too quickly. Wait a minute.',
    ],
    messageAuthorRequired: [403, 'You can only change your own messages.'],
    messageIdConflict: [409, 'That message couldn’t be saved. Send it again.'],
    messageHidden: [
        403,
        'You can’t react to a message that’s hidden from you.',
    ],
    reactionNotFound: [404, 'That reaction is no longer there.'],
    reactionScoreNotFound: [404, 'That score is no longer there.'],
    tooManyEvents: [429, 'That’s too much at once. Try again in a moment.'],

    // Safety
    tooManyReports: [429, 'Too many reports. Try again in an hour.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export const ERROR_CODES = Object.keys(ERROR_CATALOGUE) as ErrorCode[];

export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly status: number;

    /** `message` replaces the catalogue's text with a more specific cause. */
    constructor(code: ErrorCode, message?: string) {
        const [status, defaultMessage] = ERROR_CATALOGUE[code];
        super(message ?? defaultMessage);
        this.code = code;
        this.status = status;
    }
}
