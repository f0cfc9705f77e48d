import { sql } from 'kysely';
import type { QueryExecutor } from '../../database/connect';
import { notifyUser } from '../../database/userNotifications';
import type { Services } from '../../services/services';
import { queueAppleRevocation } from './appleRevocation';

/**
 * The public `jobs` view omits payloads, so this reads the table. `complete_jobs` skips a job that
 * is running; that job finds no user and ends.
 */
async function deleteUserJobs(transaction: QueryExecutor, userId: string): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker._private_jobs where payload->>'userId' = ${userId})
    )
  `.execute(transaction);
}

/**
 * Deletes the user's row, from which every other row cascades. A trigger on `attachments` queues
 * the deletion of each file.
 */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.database.kysely.transaction().execute(async (transaction) => {
    const user = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning(['provider', 'subject', 'appleRefreshToken'])
      .executeTakeFirst();
    // Another device has deleted the account concurrently.
    if (!user) return;

    await deleteUserJobs(transaction, userId);
    if (user.provider === 'email') {
      await transaction.deleteFrom('signInCodes').where('email', '=', user.subject).execute();
    }
    if (user.appleRefreshToken) await queueAppleRevocation(transaction, user.appleRefreshToken);
  });
  notifyUser(services, { type: 'revoked', userId, sessionId: null });
}
