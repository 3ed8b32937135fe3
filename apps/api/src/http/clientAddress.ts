import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The 16-bit groups of a /64 network. */
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the subject of the per-IP rate limits. An IPv6 client can use any
 * address of its /64 network, so the network counts as one address.
 */
export function getClientAddress({ ip = '' }: Request): string {
    if (!ipaddr.isValid(ip)) {
        return ip;
    }
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6
        ? address
              .toNormalizedString()
              .split(':', IPV6_PREFIX_GROUP_COUNT)
              .join(':')
        : address.toString();
}
