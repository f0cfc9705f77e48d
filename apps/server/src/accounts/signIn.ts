import { randomUUID } from 'node:crypto';
import {
  DEFAULT_DIGEST_TIME,
  MAX_LENGTHS,
  NO_PAYMENT_METHODS,
  truncateText,
  type AuthProvider,
  type Change,
  type ProfileDefaults,
  type SignInResponse,
} from '@iou/core';
import { sql } from 'kysely';
import { saveChanges } from '../database/saveChanges';
import type { Services } from '../services/services';
import { createSession } from './sessions';

/** A verified identity. `provider` and `subject` identify the user; `email` never does. */
export interface Identity {
  provider: AuthProvider;
  subject: string;
  email: string | null;
  displayName: string;
  appleRefreshToken?: string;
}

function buildInitialChanges(
  id: string,
  identity: Identity,
  profileDefaults: ProfileDefaults,
  createdAt: number,
): Change[] {
  const profile = {
    id,
    ...profileDefaults,
    displayName: truncateText(identity.displayName.trim(), MAX_LENGTHS.displayName),
    digestTime: DEFAULT_DIGEST_TIME,
    paymentMethods: NO_PAYMENT_METHODS,
    createdAt,
    groupUpdatedAt: {},
  };
  const workspace = { id, name: 'Personal', isPersonal: true, createdAt, updatedAt: createdAt };
  return [
    { type: 'profile', record: profile },
    { type: 'workspace', record: workspace },
  ];
}

function findOrCreateUser(
  { database, clock }: Services,
  identity: Identity,
  profileDefaults: ProfileDefaults,
): Promise<string> {
  const { provider, subject, email, appleRefreshToken = null } = identity;
  const createdAt = clock.getTime();
  return database.kysely.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ id: randomUUID(), provider, subject, email, appleRefreshToken, createdAt })
      .onConflict((conflict) =>
        conflict.columns(['provider', 'subject']).doUpdateSet({
          email: sql`coalesce(excluded.email, users.email)`,
          appleRefreshToken,
        }),
      )
      .returning(['id', 'version', 'checkpointId'])
      .executeTakeFirstOrThrow();
    if (user.version === 0) {
      const changes = buildInitialChanges(user.id, identity, profileDefaults, createdAt);
      await saveChanges(transaction, user.id, { version: 0, id: user.checkpointId }, { changes });
    }
    return user.id;
  });
}

/** Creates the account at the first sign-in, and a session at each one. */
export async function signIn(
  services: Services,
  identity: Identity,
  profileDefaults: ProfileDefaults,
): Promise<SignInResponse> {
  const userId = await findOrCreateUser(services, identity, profileDefaults);
  const sessionToken = await createSession(services, userId);
  const { provider, subject, email } = identity;
  return { sessionToken, userId, provider, subject, email };
}
