import type { Queryable } from '@/database/database';

export interface Job {
    /** A key of `tasks` in jobs/tasks.ts. */
    taskName: string;
    /** Ids only: a job row must not hold message text or an address. */
    payload: object;
    /** The delay before a retry is e^attempt seconds. */
    maxAttemptCount: number;
    /** Replaces a waiting job with the same key. */
    key?: string;
}

/** Adds `job` inside `transaction`, so that it runs only after the commit. */
export async function insertJob(
    transaction: Queryable,
    job: Job
): Promise<void> {
    await transaction.query(
        `SELECT FROM graphile_worker.add_job(
            $1, $2::json, max_attempts => $3::integer, job_key => $4
        )`,
        [job.taskName, job.payload, job.maxAttemptCount, job.key]
    );
}

/** Deletes the jobs that have used up their attempts. */
export async function deleteFailedJobs(database: Queryable): Promise<void> {
    await database.query(
        `SELECT FROM graphile_worker.complete_jobs(ARRAY(
            SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts
        ))`
    );
}

/**
 * Every call that a job makes times out within seconds, so a lock this old is
 * that of a killed worker. graphile-worker itself would keep it for 4 hours.
 */
export async function unlockAbandonedJobs(database: Queryable): Promise<void> {
    await database.query(
        `SELECT FROM graphile_worker.force_unlock_workers(ARRAY(
            SELECT locked_by FROM graphile_worker.jobs
            WHERE locked_at < now() - interval '2 minutes'
        ))`
    );
}
