import { normalizeEmail } from '@daymedal/domain';

import { readConfig } from '@/config';
import type { ServiceContext } from '@/context';
import { findMessage } from '@/features/messages/queries';
import { removeMessage } from '@/features/messages/service';
import { deleteAccount } from '@/features/users/deletionService';
import { findUserId } from '@/features/users/queries';
import { createLogger } from '@/logger';
import { createProductionServer } from '@/production';
import { exitWithError, shutDown } from '@/shutdown';
import { idSchema } from '@/validation';

const USAGE =
    'Usage: npm run operator -- delete-account <email or id> | delete-message <id>';

/** A user who writes in gives an address; a report gives an id. */
async function deleteAccountByEmailOrId(
    context: ServiceContext,
    emailOrId: string
): Promise<string> {
    const userId = await findUserId(
        context.database,
        normalizeEmail(emailOrId)
    );
    if (!userId) {
        throw new Error(`No account has the address or id ${emailOrId}.`);
    }
    await deleteAccount(context, userId);
    return `Deleted the account ${emailOrId}.`;
}

async function deleteMessageById(
    context: ServiceContext,
    id: string
): Promise<string> {
    const message =
        idSchema.safeParse(id).success &&
        (await findMessage(context.database, id));
    if (!message) {
        throw new Error(`No message has the id ${id}.`);
    }
    await removeMessage(context, { userId: message.userId }, message.id);
    return `Deleted the message ${id}.`;
}

const COMMANDS = new Map([
    ['delete-account', deleteAccountByEmailOrId],
    ['delete-message', deleteMessageById],
]);

async function runCommand([name = '', argument]: string[]): Promise<void> {
    const command = COMMANDS.get(name);
    if (!command || !argument) {
        throw new Error(USAGE);
    }
    // It never listens, but its events reach the running servers' sockets.
    const server = await createProductionServer(
        readConfig(process.env),
        createLogger()
    );
    try {
        console.log(await command(server.context, argument));
    } finally {
        await shutDown(server);
    }
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
