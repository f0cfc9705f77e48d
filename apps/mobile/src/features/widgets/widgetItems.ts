import { buildAppUrl, type Item, type WidgetItem } from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';
import { describeRemainingAmount } from '../../items/itemDescriptions';
import type { WidgetRow, WidgetSummary } from '../../widgets/widgetContent';

/** The amount still owed, or else the title unless that already replaces the name. */
function describeDetail(item: Item, language: Language): string {
  const title = item.personName === '' ? '' : language.formatter.isolateText(item.title);
  return describeRemainingAmount(item, language) ?? title;
}

export function buildRow(
  { item, waitingDayCount: dayCount, urgency }: WidgetItem,
  language: Language,
): WidgetRow {
  return {
    name: item.personName || item.title,
    detail: describeDetail(item, language),
    durationText: language.i18n._(
      msg({ message: plural(dayCount, { one: '# day', other: '# days' }) }),
    ),
    urgency,
    url: buildAppUrl(`/items/${item.id}`),
  };
}

export function buildSummary(widgetItem: WidgetItem, language: Language): WidgetSummary {
  const { i18n, formatter } = language;
  const { name, detail, urgency, url } = buildRow(widgetItem, language);
  const dayCount = widgetItem.waitingDayCount;
  const caption =
    widgetItem.item.direction === 'payable'
      ? msg({
          message: plural(dayCount, { one: 'day open', other: 'days open' }),
          comment: 'Stands under the number of days, which it must not repeat.',
        })
      : msg({
          message: plural(dayCount, { one: 'day waiting', other: 'days waiting' }),
          comment: 'Stands under the number of days, which it must not repeat.',
        });
  return {
    type: 'summary',
    heading: formatter.joinParts([formatter.isolateText(name), detail].filter(Boolean)),
    dayCountText: formatter.formatNumber(dayCount),
    caption: i18n._(caption),
    urgency,
    url,
  };
}
