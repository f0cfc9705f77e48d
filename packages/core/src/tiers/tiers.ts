import type { Timestamp } from '../calendar';
import type { Entitlement } from '../contracts';

export type Tier = 'free' | 'pro';

export type PaidFeature =
  'reminderSequence' | 'aiNudges' | 'screenshotImport' | 'attachments' | 'workspaces' | 'insights';

interface TierCapabilities extends Record<PaidFeature, boolean> {
  maxOpenItemCount: number;
}

/** Limits what a user can add. Every tier can read, edit, resolve and export existing data. */
export const TIER_CAPABILITIES: Record<Tier, TierCapabilities> = {
  free: {
    maxOpenItemCount: 10,
    reminderSequence: false,
    aiNudges: false,
    screenshotImport: false,
    attachments: false,
    workspaces: false,
    insights: false,
  },
  pro: {
    maxOpenItemCount: Infinity,
    reminderSequence: true,
    aiNudges: true,
    screenshotImport: true,
    attachments: true,
    workspaces: true,
    insights: true,
  },
};

export function getTier(entitlement: Entitlement | null, now: Timestamp): Tier {
  if (!entitlement?.isActive) return 'free';
  return entitlement.activeUntil === null || entitlement.activeUntil > now ? 'pro' : 'free';
}

/** `openItemCount` is the number of unresolved items after the intended change. */
export function isWithinOpenItemLimit(tier: Tier, openItemCount: number): boolean {
  return openItemCount <= TIER_CAPABILITIES[tier].maxOpenItemCount;
}
