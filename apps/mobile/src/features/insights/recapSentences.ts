import { sumByCurrency, type CurrencyCode, type MonthlyRecap } from '@iou/core';
import { msg, plural } from '@lingui/core/macro';
import type { Language } from '../../i18n/language';

function describeResolvedItems(recap: MonthlyRecap, { i18n }: Language): string[] {
  const { resolvedCount, returnedObjectCount } = recap;
  if (resolvedCount === 0) return [];
  const message =
    returnedObjectCount === 0
      ? msg({
          message: plural(resolvedCount, {
            one: 'You closed # loop.',
            other: 'You closed # loops.',
          }),
        })
      : msg`You closed ${plural(resolvedCount, { one: '# loop', other: '# loops' })} and got ${plural(returnedObjectCount, { one: '# thing', other: '# things' })} back.`;
  return [i18n._(message)];
}

function describeRecoveredMoney(
  { recoveredByCurrency }: MonthlyRecap,
  firstCurrency: CurrencyCode,
  { i18n, formatter }: Language,
): string[] {
  if (recoveredByCurrency.size === 0) return [];
  const totals = Array.from(recoveredByCurrency, ([currency, amountMinorUnits]) => ({
    currency,
    amountMinorUnits,
  }));
  const amounts = sumByCurrency(totals, firstCurrency).map(formatter.formatMoney).join(' + ');
  return [i18n._(msg`You recovered ${amounts}.`)];
}

function describeLongestWait(
  { longestWait }: MonthlyRecap,
  { i18n, formatter }: Language,
): string[] {
  if (!longestWait) return [];
  const { dayCount } = longestWait;
  const title = formatter.isolateText(longestWait.title);
  return [
    i18n._(
      msg`Longest wait ended: ${title}, after ${plural(dayCount, { one: '# day', other: '# days' })}.`,
    ),
  ];
}

/** The most important sentence comes first. */
export function buildRecapSentences(
  recap: MonthlyRecap,
  firstCurrency: CurrencyCode,
  language: Language,
): string[] {
  return [
    ...describeResolvedItems(recap, language),
    ...describeRecoveredMoney(recap, firstCurrency, language),
    ...describeLongestWait(recap, language),
  ];
}
