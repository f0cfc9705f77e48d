import type { SignInResponse } from '@iou/core';
import * as v from 'valibot';
import type { SecureStorage } from '../services/storage';
import { parseStoredJson } from '../store/parseStoredJson';

const CREDENTIALS_KEY = 'iou.credentials';

const storedCredentialsSchema = v.object({
  sessionToken: v.string(),
  userId: v.string(),
  provider: v.picklist(['apple', 'google', 'email']),
  subject: v.string(),
  email: v.nullable(v.string()),
  /** `signedOut` lasts until the local data is removed, so that a restart finishes the removal. */
  status: v.picklist(['signedIn', 'expired', 'signedOut']),
});
type StoredCredentials = v.InferOutput<typeof storedCredentialsSchema>;

export async function readCredentials(storage: SecureStorage): Promise<StoredCredentials | null> {
  return parseStoredJson(storedCredentialsSchema, await storage.readValue(CREDENTIALS_KEY));
}

export function writeCredentials(
  storage: SecureStorage,
  { sessionToken, userId, provider, subject, email }: SignInResponse,
  status: StoredCredentials['status'],
): Promise<void> {
  const stored: StoredCredentials = { sessionToken, userId, provider, subject, email, status };
  return storage.writeValue(CREDENTIALS_KEY, JSON.stringify(stored));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeValue(CREDENTIALS_KEY);
}

/**
 * The former user id of a person whose sign-in created a new account although this device saw no
 * deletion, which means that a restored backup lacks the former one.
 */
export function findLostUserId(
  previous: StoredCredentials | null,
  { userId, provider, subject }: SignInResponse,
): string | null {
  if (previous?.status !== 'expired' || previous.userId === userId) return null;
  return previous.provider === provider && previous.subject === subject ? previous.userId : null;
}
