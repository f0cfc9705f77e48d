import type { SignInResponse } from '@iou/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncServices } from '../services/syncServices';
import { openLocalStore, type LocalStore } from '../store/localStore';
import { createTaskQueue } from '../store/taskQueue';
import { copyUserData, removeUserData } from '../store/userData';
import { createApiClient, type ApiClient, type SessionRefusalCode } from '../sync/apiClient';
import { createSyncClient, type SyncClient } from '../sync/syncClient';
import { createTokenRevoker } from './sessionRevocation';
import {
  findLostUserId,
  readCredentials,
  removeCredentials,
  writeCredentials,
} from './storedCredentials';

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
  restoreAccount: () => Promise<Account | null>;
  signIn: (credentials: SignInResponse) => Promise<void>;
  /** Removes the account's local data, unsynced changes included. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then its local data. Resolves to false on a failed request. */
  deleteAccount: () => Promise<boolean>;
}

export function createSession(services: SyncServices): Session {
  const { storage, secureStorage, network, reportError } = services;
  const state = createStore<SessionState>(() => ({ status: 'loading', account: null }));
  const revoker = createTokenRevoker(services);
  const enqueue = createTaskQueue();

  async function openAccount(credentials: SignInResponse): Promise<Account> {
    const { sessionToken, userId, provider, subject, email } = credentials;
    const api = createApiClient(network, {
      sessionToken,
      onSessionRefused(code) {
        enqueue(() => endRefusedSession(sessionToken, code)).catch(reportError);
      },
    });
    const store = await openLocalStore(services, userId);
    const sync = createSyncClient(services, store, api);
    return { sessionToken, userId, provider, subject, email, api, store, sync };
  }

  function activateAccount(account: Account): void {
    state.setState({ status: 'signedIn', account });
    account.sync.start();
  }

  async function closeAccount(account: Account, status: 'signedOut' | 'expired'): Promise<void> {
    state.setState({ status, account: null });
    account.sync.stop();
    await account.store.close();
  }

  async function endRefusedSession(sessionToken: string, code: SessionRefusalCode): Promise<void> {
    const { account } = state.getState();
    if (account?.sessionToken !== sessionToken) return;
    if (code === 'account_deleted') return removeAccount(account);
    await closeAccount(account, 'expired');
    await writeCredentials(secureStorage, account, 'expired');
  }

  async function finishSignOut(userId: string): Promise<void> {
    await removeUserData(storage, userId);
    await removeCredentials(secureStorage);
  }

  async function removeAccount(account: Account): Promise<void> {
    await writeCredentials(secureStorage, account, 'signedOut');
    await closeAccount(account, 'signedOut');
    await finishSignOut(account.userId).catch(reportError);
  }

  async function restoreAccount(): Promise<Account | null> {
    const { status, account } = state.getState();
    if (status !== 'loading' && status !== 'unreadable') return account;
    try {
      const stored = await readCredentials(secureStorage);
      if (stored?.status === 'signedOut') await finishSignOut(stored.userId).catch(reportError);
      if (stored?.status === 'signedIn') activateAccount(await openAccount(stored));
      else state.setState({ status: stored?.status ?? 'signedOut', account: null });
      revoker.revokePendingTokens();
    } catch (error) {
      reportError(error);
      state.setState({ status: 'unreadable', account: null });
    }
    return state.getState().account;
  }

  async function signIn(credentials: SignInResponse): Promise<void> {
    const previousAccount = state.getState().account;
    if (previousAccount) await closeAccount(previousAccount, 'expired');
    const lostUserId = findLostUserId(await readCredentials(secureStorage), credentials);
    if (lostUserId) await copyUserData(storage, lostUserId, credentials.userId);
    const account = await openAccount(credentials);
    await writeCredentials(secureStorage, credentials, 'signedIn');
    if (lostUserId) await removeUserData(storage, lostUserId).catch(reportError);
    await account.sync.syncNow();
    activateAccount(account);
  }

  async function signOut(): Promise<void> {
    const { account } = state.getState();
    if (!account) return;
    await revoker.addToken(account.sessionToken);
    await removeAccount(account);
    revoker.revokePendingTokens();
  }

  async function deleteAccount(): Promise<boolean> {
    const { account } = state.getState();
    if (!account) return false;
    const result = await account.api.request('DELETE', '/account');
    const isDeleted = result.isOk || result.code === 'account_deleted';
    if (isDeleted) await removeAccount(account);
    return isDeleted;
  }

  // One transition runs at a time, so two stores never write the keys of the same account.
  return {
    state,
    restoreAccount: () => enqueue(restoreAccount),
    signIn: (credentials) => enqueue(() => signIn(credentials)),
    signOut: () => enqueue(signOut),
    deleteAccount: () => enqueue(deleteAccount),
  };
}
