import type { CurrencyCode, Insights } from '@iou/core';
import type { ReactNode } from 'react';
import { OutstandingCard } from './OutstandingCard';
import { RecapCard } from './RecapCard';
import { RecoveredCard } from './RecoveredCard';
import { StatisticCards } from './StatisticCards';
import { useMonthSelection } from './useMonthSelection';

interface InsightCardsProps {
  insights: Insights;
  currency: CurrencyCode;
}

export function InsightCards({ insights, currency }: InsightCardsProps): ReactNode {
  const selection = useMonthSelection(insights);
  const recap = insights.recapsByMonth.get(selection.selectedMonth);
  const outstanding = insights.outstandingByCurrency.get(currency);
  return (
    <>
      <RecoveredCard insights={insights} currency={currency} selection={selection} />
      <StatisticCards insights={insights} />
      {recap && (
        <RecapCard month={selection.selectedMonth} recap={recap} firstCurrency={currency} />
      )}
      {outstanding && <OutstandingCard outstanding={outstanding} currency={currency} />}
    </>
  );
}
