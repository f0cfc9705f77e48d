import { createHmac, randomInt, randomUUID } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInCodeRequest,
} from '@iou/core';
import { HttpError } from '../../http/httpError';
import { addJob } from '../../jobs/addJob';
import type { Services } from '../../services/services';
import { buildSignInMail } from './signInMail';

export const MAIL_CODE_TASK = 'mailSignInCode';

const LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because an unkeyed hash of six digits is reversed by trying every value. */
function hashCode({ settings }: Services, code: string): string {
  return createHmac('sha256', settings.sessionKey).update(`sign-in-code:${code}`).digest('hex');
}

/** Invalidates the address's earlier code and queues the mail with a new one. */
export async function requestCode(
  { database, clock }: Services,
  { email, locale }: SignInCodeRequest,
): Promise<void> {
  const requestId = randomUUID();
  const expiresAt = clock.getTime() + LIFETIME_MS;
  const row = { email, requestId, locale, codeHash: null, attemptCount: 0, expiresAt };
  await database.kysely.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('signInCodes')
      .values(row)
      .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
      .execute();
    await addJob(transaction, { taskName: MAIL_CODE_TASK, payload: { requestId } });
  });
}

/** The job generates the code, so that no payload holds it. A retry mails a new code. */
export async function mailCode(services: Services, requestId: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const request = await services.database.kysely
    .updateTable('signInCodes')
    .set({ codeHash: hashCode(services, code) })
    .where('requestId', '=', requestId)
    .where('expiresAt', '>', services.clock.getTime())
    .returning(['email', 'locale'])
    .executeTakeFirst();
  if (request) await services.mailer.sendMail(await buildSignInMail(request, code));
}

function buildExpiredError(): HttpError {
  return new HttpError(400, 'code_expired', 'The code is expired, used or out of attempts');
}

/** Throws a 400 error unless `code` is the address's current code, which it then deletes. */
export async function redeemCode(services: Services, email: string, code: string): Promise<void> {
  const { kysely } = services.database;
  // The attempt is counted before the comparison, so concurrent requests share the limit.
  const attempt = await kysely
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', services.clock.getTime())
    .returning(['requestId', 'attemptCount'])
    .executeTakeFirstOrThrow(buildExpiredError);

  const { numDeletedRows } = await kysely
    .deleteFrom('signInCodes')
    .where('requestId', '=', attempt.requestId)
    .where('codeHash', '=', hashCode(services, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) return;
  if (attempt.attemptCount === MAX_ATTEMPT_COUNT) throw buildExpiredError();
  throw new HttpError(400, 'code_incorrect', 'The code does not match');
}

export async function deleteExpiredCodes({ database, clock }: Services): Promise<void> {
  await database.kysely
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', clock.getTime())
    .execute();
}
