import type { NudgeRequest, NudgeResponse } from '@iou/core';
import type { Account } from '../../session/session';

/** Covers the sync and the request together. */
const WRITE_TIMEOUT_MS = 15_000;

async function syncAndRequest({ api, sync }: Account, body: NudgeRequest): Promise<string | null> {
  // The server writes from its own copy of the item, which must include the latest payment.
  if (!(await sync.syncNow())) return null;
  const result = await api.request<NudgeResponse>('POST', '/ai/nudge', { body });
  return result.isOk ? result.data.text : null;
}

/** Resolves to `null` after any failure or the timeout. */
export async function requestNudgeBody(
  account: Account,
  body: NudgeRequest,
): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), WRITE_TIMEOUT_MS);
  });
  try {
    return await Promise.race([syncAndRequest(account, body), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
