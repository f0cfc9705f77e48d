import type { CalendarDate, Digest, Item } from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';
import { describeRemainingAmount, describeWaitingTime } from '../../items/itemDescriptions';
import type { DigestNotification } from '../../services/notifications';

/** Has at most three parts, so that it fits one line of a notification. */
function describeItem(item: Item, date: CalendarDate, language: Language): string {
  const { isolateText, joinParts } = language.formatter;
  const personName = item.personName === '' ? null : isolateText(item.personName);
  const title = isolateText(item.title);
  const amount = describeRemainingAmount(item, language);
  const subject = personName === null ? [title, amount] : [personName, amount ?? title];
  const parts = [...subject, describeWaitingTime(item, date, language)];
  return joinParts(parts.filter((part) => part !== null));
}

export function buildDigestContent(
  { date, dueItemCount, topItems }: Digest,
  language: Language,
): Pick<DigestNotification, 'title' | 'body' | 'data'> {
  const [firstItem] = topItems;
  return {
    title: language.i18n._(
      msg({
        message: plural(dueItemCount, {
          one: '# thing to follow up today',
          other: '# things to follow up today',
        }),
      }),
    ),
    body: topItems.map((item) => describeItem(item, date, language)).join('\n'),
    data: firstItem && dueItemCount === 1 ? { itemId: firstItem.id } : {},
  };
}
