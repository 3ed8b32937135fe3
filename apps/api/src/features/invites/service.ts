import { parseInviteCode } from '@daymedal/domain';

import type { Caller, ServiceContext } from '@/context';
import { ApiError } from '@/errors';
import { type BoardRow, findBoardByCode } from '@/features/boards/queries';
import type { InvitePreview } from '@/features/invites/schemas';
import { findMembership } from '@/features/memberships/queries';

/**
 * Returns the board whose code `text` contains. Only failures count against
 * `ipAddress`, but past the limit a correct code is refused too, or guessing
 * could go on. The limit is read after the lookup, so that a burst of guesses
 * cannot pass it before the first failure is counted.
 */
export async function lookUpInvite(
    context: ServiceContext,
    text: string,
    ipAddress: string
): Promise<BoardRow> {
    const { database, rateLimiters } = context;
    const code = parseInviteCode(text);
    const board = code ? await findBoardByCode(database, code) : undefined;
    if (!board) {
        await rateLimiters.consume(
            'failedInviteLookupsPerIp',
            ipAddress,
            'tooManyInviteLookups'
        );
        throw new ApiError('inviteNotFound');
    }
    await rateLimiters.check(
        'failedInviteLookupsPerIp',
        ipAddress,
        'tooManyInviteLookups'
    );
    return board;
}

export async function getInvitePreview(
    context: ServiceContext,
    caller: Caller | undefined,
    input: { code: string; ipAddress: string }
): Promise<InvitePreview> {
    const board = await lookUpInvite(context, input.code, input.ipAddress);
    const membership =
        caller &&
        (await findMembership(context.database, board.id, caller.userId));
    return {
        name: board.name,
        gameId: board.gameId,
        memberCount: board.memberCount,
        joinedBoardId: membership?.boardId,
    };
}
