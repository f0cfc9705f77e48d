import {
  buildAppUrl,
  buildQuickAddPath,
  getLocalTimestamp,
  type Timestamp,
  type WidgetDay,
} from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';
import type { LockScreenContent, WidgetEntry, WidgetMessage } from '../../widgets/widgetContent';
import { buildRow, buildSummary } from './widgetItems';

const APP_NAME = 'IOU';
const HOME_URL = buildAppUrl('/');
const QUICK_ADD_URL = buildAppUrl(buildQuickAddPath());

function buildLockScreen({ dueCount, topItems }: WidgetDay, { i18n }: Language): LockScreenContent {
  const dayCount = topItems[0]?.waitingDayCount ?? 0;
  if (dueCount === 0) {
    return {
      title: i18n._(msg`All caught up`),
      subtitle: i18n._(msg`Nothing to follow up`),
      url: HOME_URL,
    };
  }
  return {
    title: i18n._(
      msg({ message: plural(dueCount, { one: '# to follow up', other: '# to follow up' }) }),
    ),
    subtitle: i18n._(
      msg({ message: plural(dayCount, { one: 'Longest: # day', other: 'Longest: # days' }) }),
    ),
    url: HOME_URL,
  };
}

/** An entry that shows `text` on every widget in place of the user's items. */
export function buildNoticeEntry(
  text: string,
  startsAt: Timestamp,
  { i18n, direction }: Language,
  url = HOME_URL,
): WidgetEntry {
  const message: WidgetMessage = {
    type: 'message',
    heading: APP_NAME,
    icon: 'hourglass',
    text,
    url,
  };
  return {
    startsAt,
    direction,
    addLink: { label: i18n._(msg`Add`), url: QUICK_ADD_URL },
    small: message,
    medium: message,
    lockScreen: { title: APP_NAME, subtitle: text, url: HOME_URL },
  };
}

export function buildDayEntry(day: WidgetDay, language: Language): WidgetEntry {
  const { i18n, formatter } = language;
  const startsAt = getLocalTimestamp(day.date, '00:00');
  const emptyEntry = {
    ...buildNoticeEntry(i18n._(msg`Add what you’re waiting on`), startsAt, language, QUICK_ADD_URL),
    lockScreen: buildLockScreen(day, language),
  };
  const [firstItem] = day.topItems;
  if (!firstItem) return emptyEntry;

  const rows = day.topItems.map((widgetItem) => buildRow(widgetItem, language));
  if (day.dueCount === 0) {
    const text = i18n._(msg`Nothing to follow up`);
    return {
      ...emptyEntry,
      small: { type: 'message', heading: i18n._(msg`Today`), icon: 'check', text, url: HOME_URL },
      medium: { type: 'list', heading: i18n._(msg`Coming up`), rows, url: HOME_URL },
    };
  }
  const dueCount = formatter.formatNumber(day.dueCount);
  return {
    ...emptyEntry,
    small: buildSummary(firstItem, language),
    medium: {
      type: 'list',
      heading: i18n._(msg`Follow up today · ${dueCount}`),
      rows,
      url: HOME_URL,
    },
  };
}
