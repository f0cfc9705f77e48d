import {
  addDays,
  buildWidgetTimeline,
  getLocalDate,
  getLocalTimestamp,
  getTier,
  WIDGET_TIMELINE_DAY_COUNT,
  type Dataset,
  type Timestamp,
} from '@iou/core';
import { msg } from '@lingui/core/macro';
import { createLanguage, type Language } from '../../i18n/language';
import type { Services } from '../../services/services';
import { getDeviceRegion, getProfileDefaults } from '../../session/profileDefaults';
import type { Session } from '../../session/session';
import type { WidgetEntry } from '../../widgets/widgetContent';
import { buildDayEntry, buildNoticeEntry } from './widgetEntries';

function buildAccountEntries(dataset: Dataset, now: Timestamp, language: Language): WidgetEntry[] {
  const today = getLocalDate(now);
  const days = buildWidgetTimeline(
    dataset.items.values(),
    today,
    getTier(dataset.entitlement, now),
  );
  // The last entry shows indefinitely, so it must not hold a day count.
  const expiresAt = getLocalTimestamp(addDays(today, WIDGET_TIMELINE_DAY_COUNT), '00:00');
  return [
    ...days.map((day) => buildDayEntry(day, language)),
    buildNoticeEntry(language.i18n._(msg`Open the app to update`), expiresAt, language),
  ];
}

/** Sets the widgets from the account's data, or removes that data from them while signed out. */
export async function publishWidgets(
  { widgets, clock, localization }: Pick<Services, 'widgets' | 'clock' | 'localization'>,
  session: Session,
): Promise<void> {
  const { status, account } = session.state.getState();
  // Whether the user is signed in is unknown, as when the keychain is locked.
  if (status === 'loading' || status === 'unreadable') return;

  const now = clock.getTime();
  const dataset = account?.store.state.getState().dataset;
  const { locale } = dataset?.profile ?? getProfileDefaults(localization);
  const language = createLanguage(locale, getDeviceRegion(localization));
  await widgets.setTimeline(
    dataset
      ? buildAccountEntries(dataset, now, language)
      : [buildNoticeEntry(language.i18n._(msg`Sign in to see your items`), now, language)],
  );
}
