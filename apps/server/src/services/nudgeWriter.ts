import type { NudgeFacts, NudgeStyle } from '@iou/core';

export interface NudgeBrief {
  facts: NudgeFacts;
  style: NudgeStyle;
  /** The number of messages already written for this nudge. */
  attemptIndex: number;
}

export interface NudgeWriter {
  /** Returns the message without a greeting or a link. Rejects when `signal` aborts. */
  writeNudge: (brief: NudgeBrief, signal: AbortSignal) => Promise<string>;
}
