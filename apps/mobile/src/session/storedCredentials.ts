import type { SignInResponse } from '@iou/core';
import * as v from 'valibot';
import type { SecureStorage } from '../services/storage';
import { parseStoredJson } from '../store/parseStoredJson';

const CREDENTIALS_KEY = 'iou.credentials';

const storedCredentialsSchema = v.object({
  sessionToken: v.string(),
  userId: v.string(),
  provider: v.picklist(['apple', 'google', 'email']),
  email: v.nullable(v.string()),
  /** `signedOut` lasts until the local data is removed, so that a restart finishes the removal. */
  status: v.optional(v.picklist(['signedIn', 'expired', 'signedOut']), 'signedIn'),
});
type StoredCredentials = v.InferOutput<typeof storedCredentialsSchema>;

export async function readCredentials(storage: SecureStorage): Promise<StoredCredentials | null> {
  return parseStoredJson(storedCredentialsSchema, await storage.readValue(CREDENTIALS_KEY));
}

export function writeCredentials(
  storage: SecureStorage,
  { sessionToken, userId, provider, email }: SignInResponse,
  status: StoredCredentials['status'],
): Promise<void> {
  const stored: StoredCredentials = { sessionToken, userId, provider, email, status };
  return storage.writeValue(CREDENTIALS_KEY, JSON.stringify(stored));
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return storage.removeValue(CREDENTIALS_KEY);
}
