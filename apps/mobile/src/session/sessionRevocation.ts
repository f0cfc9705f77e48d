import * as v from 'valibot';
import type { SyncServices } from '../services/syncServices';
import { parseStoredJson } from '../store/parseStoredJson';
import { createApiClient } from '../sync/apiClient';

const PENDING_TOKENS_KEY = 'iou.tokensToRevoke';

async function readPendingTokens({ secureStorage }: SyncServices): Promise<string[]> {
  return (
    parseStoredJson(v.array(v.string()), await secureStorage.readValue(PENDING_TOKENS_KEY)) ?? []
  );
}

/** Keeps the token of an offline sign-out, because its session receives pushes until revoked. */
export async function addTokenToRevoke(
  services: SyncServices,
  sessionToken: string,
): Promise<void> {
  const tokens = [...(await readPendingTokens(services)), sessionToken];
  await services.secureStorage.writeValue(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

export async function revokePendingTokens(services: SyncServices): Promise<void> {
  for (const sessionToken of await readPendingTokens(services)) {
    const api = createApiClient(services.network, { sessionToken });
    const result = await api.request('DELETE', '/auth/session');
    if (!result.isOk && result.code !== 'invalid_session') return;
    const tokens = (await readPendingTokens(services)).filter((token) => token !== sessionToken);
    await services.secureStorage.writeValue(PENDING_TOKENS_KEY, JSON.stringify(tokens));
  }
}
