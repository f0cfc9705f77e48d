import { buildDigests, getLocalDate, getTier, planDigests, type PlannedDigest } from '@iou/core';
import { msg } from '@lingui/core/macro';
import { shallow } from 'zustand/shallow';
import { createLanguage, type Language } from '../../i18n/language';
import type { Services } from '../../services/services';
import { getDeviceRegion, getProfile } from '../../session/profileDefaults';
import type { Account } from '../../session/session';
import { buildDigestContent } from './digestContent';
import { readDigestHistory, writeDigestHistory } from './digestHistory';

/**
 * Returns the function that makes the pending notifications match the account's data. Its calls
 * must not overlap. After `signal` aborts, it no longer writes to the account's storage.
 */
export function createDigestRebuild(
  services: Services,
  { store, userId }: Account,
  signal: AbortSignal,
): () => Promise<void> {
  const { clock, localization, notifications, storage } = services;
  let language: Language | undefined;
  // Empty at launch, so that the first rebuild restores the alarms that an Android force stop drops.
  let signaturesById = new Map<string, string>();

  async function updateLanguage(): Promise<Language> {
    const { locale } = getProfile(store.state.getState().dataset, localization);
    if (language?.locale === locale) return language;
    const newLanguage = createLanguage(locale, getDeviceRegion(localization));
    await notifications.setChannelNames({
      digests: newLanguage.i18n._(msg`Daily reminders`),
      linkResponses: newLanguage.i18n._(msg`Answers to payback links`),
    });
    language = newLanguage;
    return language;
  }

  async function applyPlan(
    plannedDigests: readonly PlannedDigest[],
    pendingIds: readonly string[],
    currentLanguage: Language,
  ): Promise<void> {
    const previousSignaturesById = signaturesById;
    signaturesById = new Map();
    for (const id of pendingIds) {
      const isPlanned = plannedDigests.some((planned) => planned.id === id);
      if (!isPlanned) await notifications.cancelDigest(id);
    }
    for (const { id, digest, trigger, firesAt } of plannedDigests) {
      const notification = { id, trigger, ...buildDigestContent(digest, currentLanguage) };
      const signature = JSON.stringify([notification, firesAt]);
      const isUnchanged = pendingIds.includes(id) && previousSignaturesById.get(id) === signature;
      if (!isUnchanged) await notifications.scheduleDigest(notification);
      signaturesById.set(id, signature);
    }
  }

  return async () => {
    const currentLanguage = await updateLanguage();
    await notifications.refreshPermission();
    const history = await readDigestHistory(storage, userId);
    const now = clock.getTime();
    const pendingIds = await notifications.getPendingIds();

    const { dataset } = store.state.getState();
    const { digestTime } = getProfile(dataset, localization);
    const tier = getTier(dataset.entitlement, now);
    const items = notifications.permission.getState() === 'granted' ? dataset.items.values() : [];
    const digests = buildDigests(items, { today: getLocalDate(now), tier });
    const plan = planDigests(digests, { now, digestTime, pendingIds, history });

    await applyPlan(plan.plannedDigests, pendingIds, currentLanguage);
    if (signal.aborted || shallow(history, plan.history)) return;
    await writeDigestHistory(storage, userId, plan.history);
  };
}
