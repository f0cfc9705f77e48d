import type { PaidFeature } from '@iou/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const HEADLINES: Record<PaidFeature, MessageDescriptor> = {
  reminderSequence: msg`Get reminded until it’s settled.`,
  aiNudges: msg`Follow-ups, written for you.`,
  screenshotImport: msg`Turn a screenshot into a loop.`,
  attachments: msg`Attach photos and receipts.`,
  workspaces: msg`Give each client a workspace.`,
  insights: msg`See what you got back with Insights.`,
};

/** `feature` is a route parameter, so it can be any text. */
export function getHeadline(feature: string | undefined, openItemCount: string): MessageDescriptor {
  if (feature === 'openItemLimit') return msg`You’re tracking ${openItemCount}. Go unlimited.`;
  const headline = Object.entries(HEADLINES).find(([name]) => name === feature)?.[1];
  return headline ?? msg`Get it all back. Go Pro.`;
}
