import { INVITE_CODE_LETTERS } from '@daymedal/domain';
import { randomInt } from 'node:crypto';

import type { Settings } from '@/config';
import type { Queryable } from '@/database/database';
import { findBoardByCode } from '@/features/boards/queries';

const DIGITS = '0123456789';
const GROUP_LENGTH = 4;

function generateGroup(alphabet: string): string {
    return Array.from({ length: GROUP_LENGTH }, () =>
        alphabet.charAt(randomInt(alphabet.length))
    ).join('');
}

export async function generateUnusedCode(database: Queryable): Promise<string> {
    let code: string;
    do {
        code = `${generateGroup(INVITE_CODE_LETTERS)}-${generateGroup(DIGITS)}`;
    } while (await findBoardByCode(database, code));
    return code;
}

export function getInviteUrl(settings: Settings, code: string): string {
    return `${settings.publicUrl}/join/${code}`;
}
