import { parseInviteCode } from '@daymedal/domain';

/**
 * Anchored, because the URLs of the share extension and the development client
 * can carry an invite link as a parameter. The system has checked the host.
 */
const INVITE_LINK_PATTERN =
    /^(?:https?:\/\/[^/?#]+|daymedal:\/{0,2})(\/join\/[^/?#]*)/i;

/**
 * Returns null unless `url` is an invite link. `code` is null for a link that
 * was cut short or mistyped.
 */
export function parseInviteLink(url: string): { code: string | null } | null {
    const path = INVITE_LINK_PATTERN.exec(url)?.[1];
    return path === undefined ? null : { code: parseInviteCode(path) };
}

/** Returns the code of a `referrer` such as "invite=ABCD-1234". */
export function parseInstallReferrer(referrer: string): string | null {
    return parseInviteCode(new URLSearchParams(referrer).get('invite') ?? '');
}
