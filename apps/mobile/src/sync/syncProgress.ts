import type { RejectionReason } from '@iou/core';
import type { ApiFailure, ApiResult } from './apiClient';

/** Long enough for a full batch or page on a slow mobile connection. */
export const SYNC_TIMEOUT_MS = 120_000;

export class SyncRequestError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`A sync request failed with code "${failure.code}"`);
  }
}

/** What the server has confirmed since the last saved pull. A failed cycle resumes from it. */
export interface SyncProgress {
  /** The server writes that this device has seen, except those that a later one supersedes. */
  checkpoints: Set<string>;
  resultsByMutationId: Map<string, RejectionReason | null>;
}

export function createSyncProgress(checkpoint: string | null): SyncProgress {
  return { checkpoints: new Set(checkpoint ? [checkpoint] : []), resultsByMutationId: new Map() };
}

/**
 * Throws `SyncRequestError` when the request fails. The checkpoint of the response supersedes only
 * those that the request named, because the server has not verified those of concurrent requests.
 */
export async function sendWithCheckpoints<Data extends { checkpoint: string }>(
  { checkpoints }: SyncProgress,
  sendRequest: (checkpoints: string[]) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const sentCheckpoints = [...checkpoints];
  const result = await sendRequest(sentCheckpoints);
  if (!result.isOk) throw new SyncRequestError(result);
  for (const checkpoint of sentCheckpoints) checkpoints.delete(checkpoint);
  checkpoints.add(result.data.checkpoint);
  return result.data;
}
