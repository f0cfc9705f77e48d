import {
  countWaitingDays,
  getMedianSettlementDayCount,
  getOutstanding,
  type CalendarDate,
  type CurrencyCode,
  type Person,
} from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { RowAmount } from '../../components/AmountRow';
import type { Language } from '../../i18n/language';

export function describeSettlementTime(person: Person, { i18n }: Language): string | null {
  const dayCount = getMedianSettlementDayCount(person);
  if (dayCount === null) return null;
  if (dayCount === 0) return i18n._(msg`Usually settles the same day`);
  return i18n._(
    msg({
      message: plural(dayCount, {
        one: 'Usually settles in # day',
        other: 'Usually settles in # days',
      }),
    }),
  );
}

/** "2 open · longest 31 days", or the history of a person with nothing open. */
export function describeActivity(person: Person, today: CalendarDate, language: Language): string {
  const { i18n } = language;
  const [oldestItem] = person.openItems;
  if (!oldestItem) {
    const itemCount = person.resolvedItems.length;
    return (
      describeSettlementTime(person, language) ??
      i18n._(msg({ message: plural(itemCount, { one: '# past item', other: '# past items' }) }))
    );
  }

  const itemCount = person.openItems.length;
  const dayCount = countWaitingDays(oldestItem, today);
  return i18n._(
    itemCount === 1
      ? msg({ message: plural(dayCount, { one: '1 open · # day', other: '1 open · # days' }) })
      : msg`${plural(itemCount, { one: '# open', other: '# open' })} · ${plural(dayCount, { one: 'longest # day', other: 'longest # days' })}`,
  );
}

/** The first balance in large type, and every other balance and borrowed object as a caption. */
export function describeBalances(
  person: Person,
  firstCurrency: CurrencyCode,
  { i18n, formatter }: Language,
): RowAmount | null {
  const receivable = getOutstanding(person, 'receivable', firstCurrency);
  const payable = getOutstanding(person, 'payable', firstCurrency);
  const [receivableText, ...otherReceivables] = receivable.amounts.map(formatter.formatMoney);
  const payableTexts = payable.amounts.map(formatter.formatMoney);
  const [payableText, ...otherPayables] = payableTexts;
  const describeFurtherAmount = (amount: string): string => i18n._(msg`and ${amount}`);
  const describeLent = (itemCount: number): string =>
    i18n._(
      msg({ message: plural(itemCount, { one: '# item borrowed', other: '# items borrowed' }) }),
    );
  const describeBorrowed = (itemCount: number): string =>
    i18n._(
      msg({ message: plural(itemCount, { one: '# item to return', other: '# items to return' }) }),
    );
  const lentCaptions = receivable.objectCount > 0 ? [describeLent(receivable.objectCount)] : [];
  const borrowedCaptions = payable.objectCount > 0 ? [describeBorrowed(payable.objectCount)] : [];

  if (receivableText !== undefined) {
    const captions = [
      ...otherReceivables.map(describeFurtherAmount),
      ...payableTexts.map((amount) => i18n._(msg`you owe ${amount}`)),
      ...lentCaptions,
      ...borrowedCaptions,
    ];
    return {
      text: receivableText,
      captions: captions.length > 0 ? captions : [i18n._(msg`owes you`)],
    };
  }
  if (payableText !== undefined) {
    const captions = [
      ...otherPayables.map(describeFurtherAmount),
      i18n._(msg`you owe`),
      ...lentCaptions,
      ...borrowedCaptions,
    ];
    return { text: payableText, color: 'payable', captions };
  }

  const itemCount = receivable.objectCount || payable.objectCount;
  if (itemCount === 0) return null;
  const text = i18n._(msg({ message: plural(itemCount, { one: '# item', other: '# items' }) }));
  return receivable.objectCount > 0
    ? { text, captions: [i18n._(msg`borrowed`), ...borrowedCaptions] }
    : { text, color: 'payable', captions: [i18n._(msg`to return`)] };
}
