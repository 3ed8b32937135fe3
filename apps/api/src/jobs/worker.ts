import {
    Logger as WorkerLogger,
    run,
    type Runner,
    type RunnerOptions,
    type Task as WorkerTask,
} from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

import type { ServiceContext } from '@/context';
import { unlockAbandonedJobs } from '@/jobs/queries';
import { CRONTAB, type Task, tasks } from '@/jobs/tasks';

/** Workers share the pool with requests, and one more connection listens. */
const CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;
const UNLOCK_INTERVAL_MS = 60_000;

export interface Worker {
    /** Resolves when the jobs in progress have finished. */
    stop(): Promise<void>;
}

function createWorkerLogger(logger: Logger): WorkerLogger {
    return new WorkerLogger(() => (level: string, message: string) => {
        if (level === 'error' || level === 'warning') {
            logger.warn(message);
        }
    });
}

/** The worker stores and logs an error's message, which can quote user data. */
function bindTask(context: ServiceContext, task: Task): WorkerTask {
    return async (payload, { job }) => {
        try {
            await task(context, payload);
        } catch (error) {
            context.logger.warn(
                {
                    err: error,
                    jobId: job.id,
                    task: job.task_identifier,
                    attempt: job.attempts,
                },
                'Job failed'
            );
            throw new Error(`See the server log for jobId ${job.id}`);
        }
    };
}

function createRunnerOptions(context: ServiceContext): RunnerOptions {
    return {
        pgPool: context.database.pool,
        concurrency: CONCURRENCY,
        noHandleSignals: true,
        logger: createWorkerLogger(context.logger),
        crontab: CRONTAB,
        taskList: Object.fromEntries(
            Object.entries(tasks).map(([name, task]) => [
                name,
                bindTask(context, task),
            ])
        ),
        // Without batching, losing the connection while a job's outcome is
        // saved is an unhandled rejection. With it, only the runner stops.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
}

/** Resolves when `runner` has failed, or has finished its jobs after `signal`. */
async function waitUntilStopped(
    runner: Runner,
    signal: AbortSignal
): Promise<void> {
    // `stop` rejects if the runner is already stopping.
    const stopRunner = (): Promise<unknown> =>
        Promise.allSettled([runner.stop()]);
    // A runner caches the failure of its first fetch and never fetches again.
    runner.events.once('worker:getJob:error', () => void stopRunner());
    // Not `runner.promise`, which can stay pending forever after a failed batch.
    await Promise.allSettled([
        once(runner.events, 'pool:gracefulShutdown', { signal }),
    ]);
    await stopRunner();
}

/** Migrates the job tables, then runs jobs until `stop`, across outages. */
export async function startWorker(context: ServiceContext): Promise<Worker> {
    const options = createRunnerOptions(context);
    const stopRequest = new AbortController();

    async function superviseRunner(firstRunner: Runner): Promise<void> {
        const { signal } = stopRequest;
        await waitUntilStopped(firstRunner, signal);
        while (!signal.aborted) {
            try {
                await sleep(RESTART_DELAY_MS, undefined, { signal });
                await waitUntilStopped(await run(options), signal);
            } catch (error) {
                if (!signal.aborted) {
                    context.logger.warn(
                        { err: error },
                        'Worker restart failed'
                    );
                }
            }
        }
    }

    function unlockJobs(): Promise<void> {
        return unlockAbandonedJobs(context.database).catch((error: unknown) =>
            context.logger.warn({ err: error }, 'Unlocking jobs failed')
        );
    }

    const supervision = superviseRunner(await run(options));
    await unlockJobs();
    const unlockTimer = setInterval(
        () => void unlockJobs(),
        UNLOCK_INTERVAL_MS
    );
    return {
        stop() {
            clearInterval(unlockTimer);
            stopRequest.abort();
            return supervision;
        },
    };
}
