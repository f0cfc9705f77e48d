import type { SignInResponse } from '@iou/core';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from '../services/syncServices';
import { openLocalStore, type LocalStore } from '../store/localStore';
import { parseStoredJson } from '../store/parseStoredJson';
import { createApiClient, type ApiClient } from '../sync/apiClient';
import { createSyncClient, type SyncClient } from '../sync/syncClient';
import { addTokenToRevoke, revokePendingTokens } from './sessionRevocation';

const CREDENTIALS_KEY = 'iou.credentials';

const credentialsSchema = v.object({
  sessionToken: v.string(),
  userId: v.string(),
  provider: v.picklist(['apple', 'google', 'email']),
  email: v.nullable(v.string()),
  isExpired: v.optional(v.boolean()),
});

export interface Account extends SignInResponse {
  store: LocalStore;
  api: ApiClient;
  sync: SyncClient;
}

export type SessionState =
  /** `expired` keeps the local data for the same account's next sign-in. `unreadable` is a storage failure. */
  | { status: 'loading' | 'signedOut' | 'expired' | 'unreadable'; account: null }
  | { status: 'signedIn'; account: Account };

/** Owns the signed-in account. The app and its background handlers share one instance. */
export interface Session {
  state: StoreApi<SessionState>;
  /** Opens the stored account unless that is done, and resolves to it or to `null`. */
  restore: () => Promise<Account | null>;
  signIn: (credentials: SignInResponse) => Promise<void>;
  /** Removes the account's local data, unsynced changes included. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then its local data. Resolves to false on a failed request. */
  deleteAccount: () => Promise<boolean>;
}

export function createSession(services: SyncServices): Session {
  const { secureStorage, network, connectivity, reportError } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading', account: null }));
  let restoration: Promise<void> | null = null;
  let deletion: Promise<boolean> | null = null;

  async function expireSession(credentials: SignInResponse): Promise<void> {
    // The server can refuse a sync request before its response to the deletion arrives.
    if (deletion) await Promise.allSettled([deletion]);
    const { account } = state.getState();
    if (account?.sessionToken !== credentials.sessionToken) return;
    state.setState({ status: 'expired', account: null });
    await account.sync.stop();
    await secureStorage.writeValue(
      CREDENTIALS_KEY,
      JSON.stringify({ ...credentials, isExpired: true }),
    );
  }

  async function openAccount(credentials: SignInResponse): Promise<Account> {
    const api = createApiClient(network, {
      sessionToken: credentials.sessionToken,
      onSessionRefused: () => void expireSession(credentials).catch(reportError),
    });
    const store = await openLocalStore(services, credentials.userId);
    return { ...credentials, api, store, sync: createSyncClient(services, store, api) };
  }

  function activateAccount(account: Account): void {
    state.setState({ status: 'signedIn', account });
    account.sync.start();
  }

  async function openStoredAccount(): Promise<void> {
    try {
      const stored = parseStoredJson(
        credentialsSchema,
        await secureStorage.readValue(CREDENTIALS_KEY),
      );
      if (stored && !stored.isExpired) activateAccount(await openAccount(stored));
      else state.setState({ status: stored ? 'expired' : 'signedOut', account: null });
      retryRevocations();
    } catch (error) {
      reportError(error);
      restoration = null;
      state.setState({ status: 'unreadable', account: null });
    }
  }

  function retryRevocations(): void {
    if (connectivity.getValue()) revokePendingTokens(services).catch(reportError);
  }
  connectivity.subscribe(retryRevocations);

  async function closeAccount(account: Account): Promise<void> {
    await secureStorage.removeValue(CREDENTIALS_KEY);
    state.setState({ status: 'signedOut', account: null });
    await account.sync.stop();
    await account.store.removeStoredData();
  }

  async function runDeletion(): Promise<boolean> {
    const { account } = state.getState();
    if (!account) return false;
    const { isOk } = await account.api.request('DELETE', '/account');
    if (isOk) await closeAccount(account);
    return isOk;
  }

  return {
    state,
    async restore() {
      await (restoration ??= openStoredAccount());
      return state.getState().account;
    },
    async signIn(credentials) {
      const account = await openAccount(credentials);
      await secureStorage.writeValue(CREDENTIALS_KEY, JSON.stringify(credentials));
      await account.sync.syncNow();
      activateAccount(account);
    },
    async signOut() {
      const { account } = state.getState();
      if (!account) return;
      await addTokenToRevoke(services, account.sessionToken);
      await closeAccount(account);
      retryRevocations();
    },
    deleteAccount: () => (deletion = runDeletion()),
  };
}
