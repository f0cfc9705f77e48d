import { buildNudgeBody, NUDGE_VARIANT_COUNT } from '@iou/core';
import type { NudgeWriter } from '../services/nudgeWriter';

export function createTemplateNudgeWriter(): NudgeWriter {
  return {
    writeNudge({ facts, style, attemptIndex }) {
      // Variant 0 is the template that the composer already shows.
      const variantIndex =
        1 + ((facts.earlierNudgeCount + attemptIndex) % (NUDGE_VARIANT_COUNT - 1));
      return Promise.resolve(buildNudgeBody(facts, style, variantIndex));
    },
  };
}
