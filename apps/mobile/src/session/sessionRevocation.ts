import * as v from 'valibot';
import type { SyncServices } from '../services/syncServices';
import { parseStoredJson } from '../store/parseStoredJson';
import { createTaskQueue } from '../store/taskQueue';
import { createApiClient, isSessionRefusal } from '../sync/apiClient';

const PENDING_TOKENS_KEY = 'iou.tokensToRevoke';

/** Keeps the token of an offline sign-out, because its session receives pushes until revoked. */
interface TokenRevoker {
  addToken: (sessionToken: string) => Promise<void>;
  /** Also runs at each reconnection and foreground. */
  revokePendingTokens: () => void;
}

export function createTokenRevoker(services: SyncServices): TokenRevoker {
  const { secureStorage, network, connectivity, foreground, reportError } = services;
  const enqueue = createTaskQueue();

  async function readTokens(): Promise<string[]> {
    const text = await secureStorage.readValue(PENDING_TOKENS_KEY);
    return parseStoredJson(v.array(v.string()), text) ?? [];
  }

  function updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return enqueue(async () => {
      const tokens = getNextTokens(await readTokens());
      await secureStorage.writeValue(PENDING_TOKENS_KEY, JSON.stringify(tokens));
    });
  }

  async function sendRevocations(): Promise<void> {
    for (const sessionToken of await readTokens()) {
      const api = createApiClient(network, { sessionToken });
      const result = await api.request('DELETE', '/auth/session');
      if (!result.isOk && !isSessionRefusal(result.code)) return;
      await updateTokens((tokens) => tokens.filter((token) => token !== sessionToken));
    }
  }

  function revokePendingTokens(): void {
    if (connectivity.getValue() && foreground.getValue()) sendRevocations().catch(reportError);
  }

  connectivity.subscribe(revokePendingTokens);
  foreground.subscribe(revokePendingTokens);
  return {
    addToken: (sessionToken) => updateTokens((tokens) => [...tokens, sessionToken]),
    revokePendingTokens,
  };
}
