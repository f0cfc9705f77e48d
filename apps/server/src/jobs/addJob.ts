import { sql } from 'kysely';
import type { QueryExecutor } from '../database/connect';

export interface Job {
  taskName: string;
  /** Holds the `userId` whenever the job belongs to a user, so that account deletion finds it. */
  payload: object;
  /** Replaces a pending job with the same key, and identifies the job to `remove_job`. */
  jobKey?: string;
  delaySeconds?: number;
  maxAttemptCount?: number;
}

const DEFAULT_MAX_ATTEMPT_COUNT = 25;

/** When `executor` is a transaction, the job exists only if that transaction commits. */
export async function addJob(executor: QueryExecutor, job: Job): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.taskName},
      ${JSON.stringify(job.payload)}::json,
      run_at => now() + make_interval(secs => ${job.delaySeconds ?? 0}),
      max_attempts => ${job.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT},
      job_key => ${job.jobKey ?? null}
    )
  `.execute(executor);
}
