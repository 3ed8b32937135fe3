import type { Server } from '@/server';

/** Less than the 30 seconds that docs/deployment.md allows before SIGKILL. */
const DRAIN_TIMEOUT_MS = 25_000;
/** Leaves the adapter time to publish the last events to other processes. */
const EXIT_TIMEOUT_MS = 3000;

/** Prints one line instead of a stack trace. */
export function exitWithError(error: unknown): never {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}

/** Closes `server`, and ends the process even if a task or a handle remains. */
export async function shutDown(server: Pick<Server, 'close'>): Promise<void> {
    const drainTimer = setTimeout(
        () => exitWithError(`The drain exceeded ${DRAIN_TIMEOUT_MS} ms`),
        DRAIN_TIMEOUT_MS
    );
    await server.close();
    clearTimeout(drainTimer);
    // Closing the adapter does not cancel a LISTEN connection that is opening.
    setTimeout(() => process.exit(), EXIT_TIMEOUT_MS).unref();
}
