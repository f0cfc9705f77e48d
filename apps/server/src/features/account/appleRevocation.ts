import type { Task } from 'graphile-worker';
import * as v from 'valibot';
import type { QueryExecutor } from '../../database/connect';
import { addJob } from '../../jobs/addJob';
import type { Services } from '../../services/services';

export const APPLE_REVOCATION_TASK = 'revokeAppleToken';

const payloadSchema = v.object({ refreshToken: v.string() });

/** The payload has no `userId`, because the job outlives the account. */
export function queueAppleRevocation(executor: QueryExecutor, refreshToken: string): Promise<void> {
  return addJob(executor, { taskName: APPLE_REVOCATION_TASK, payload: { refreshToken } });
}

export function createAppleRevocationTask({ appleAuthorization, logger }: Services): Task {
  return async (payload, { job }) => {
    try {
      await appleAuthorization.revokeToken(v.parse(payloadSchema, payload).refreshToken);
    } catch (error) {
      if (job.attempts < job.max_attempts) throw error;
      // A job that fails its last attempt would stay in the queue, and the token with it.
      logger.error({ err: error }, 'Apple token revocation failed at the last attempt');
    }
  };
}
