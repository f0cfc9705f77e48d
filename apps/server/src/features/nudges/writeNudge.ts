import {
  canNudge,
  countWords,
  getNudgeFacts,
  MAX_NUDGE_WORD_COUNT,
  type NudgeRequest,
} from '@iou/core';
import { getDateInTimeZone } from '../../accounts/getDateInTimeZone';
import { loadDataset } from '../../database/readRecords';
import { HttpError } from '../../http/httpError';
import type { NudgeBrief } from '../../services/nudgeWriter';
import type { Services } from '../../services/services';
import { redactTitle } from './titleRedaction';

/** Below the app's timeout of 15 s, so that the app receives the 503 response. */
const WRITER_TIMEOUT_MS = 12_000;

/** Throws a 503 error when the writer fails, times out or returns unusable text. */
async function runWriter({ nudgeWriter, logger }: Services, brief: NudgeBrief): Promise<string> {
  try {
    const text = await nudgeWriter.writeNudge(brief, AbortSignal.timeout(WRITER_TIMEOUT_MS));
    const wordCount = countWords(text);
    if (wordCount === 0 || wordCount > MAX_NUDGE_WORD_COUNT) {
      throw new Error(`Expected 1 to ${MAX_NUDGE_WORD_COUNT} words, received ${wordCount}`);
    }
    return text.trim();
  } catch (error) {
    logger.warn({ err: error }, 'nudge writer failed');
    throw new HttpError(503, 'writer_unavailable', 'The message could not be written');
  }
}

export async function writeNudge(
  services: Services,
  userId: string,
  { itemId, tone, locale, region, attemptIndex }: NudgeRequest,
): Promise<string> {
  const { items, profile } = await loadDataset(services.database.kysely, userId, [userId, itemId]);
  const item = items.get(itemId);
  if (!item || !profile) throw new HttpError(404, 'unknown_item', 'No item has this itemId');
  if (!canNudge(item)) {
    throw new HttpError(409, 'item_not_nudgeable', 'The item is resolved, payable or paid in full');
  }

  const today = getDateInTimeZone(services.clock.getTime(), profile.timeZone);
  const redaction = redactTitle(item);
  const text = await runWriter(services, {
    facts: getNudgeFacts({ ...item, title: redaction.title }, today),
    style: { tone, locale: locale ?? profile.locale, region },
    attemptIndex,
  });
  return redaction.restoreValues(text);
}
