import type { NudgeTone } from '@iou/core';
import type { Logger } from 'pino';
import type { NudgeWriter } from '../../../apps/server/src/services/nudgeWriter';

export const FAKE_NUDGE_TEXTS: Record<NudgeTone, string> = {
  friendly: 'Life gets busy, I know! Could you sort this one out when you get a minute?',
  polite: 'I hope all is well. When you have a moment, could you let me know where this stands?',
  professional: 'I am following up on this open item. Please confirm when it will be settled.',
  firm: 'This has been open for too long. Please settle it today or give me a definite date.',
};

/** Returns a fixed English text for each tone. */
export function createFakeNudgeWriter(logger: Logger): NudgeWriter {
  return {
    writeNudge(brief) {
      logger.info({ brief }, 'nudge written');
      return Promise.resolve(FAKE_NUDGE_TEXTS[brief.style.tone]);
    },
  };
}
