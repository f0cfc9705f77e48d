import { type CurrencyCode } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SelectChip } from '../../components/Select';
import { getCurrencyName } from '../../i18n/currencyNames';
import { useLanguage } from '../../i18n/language';
import { useHasPaidFeature, useProfile } from '../../state/useLocalState';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { InsightCards } from './InsightCards';
import { LockedInsights } from './LockedInsights';
import { useInsights } from './useInsights';

function EmptyInsights(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t`Nothing to show yet`}
      message={t`Add what you’re waiting on. Whatever comes back to you shows up here.`}
    >
      <Button label={t`Add an item`} onPress={() => router.navigate('/quick-add')} />
    </EmptyState>
  );
}

function UnlockedInsights(): ReactNode {
  const { t } = useLingui();
  const { languageTag } = useLanguage();
  const { defaultCurrency } = useProfile();
  const refreshControl = useSyncRefreshControl();
  const insights = useInsights();

  const [preferredCurrency, setPreferredCurrency] = useState<CurrencyCode>(defaultCurrency);
  const currencies = insights?.currencies ?? [];
  const currency = currencies.includes(preferredCurrency)
    ? preferredCurrency
    : (currencies[0] ?? defaultCurrency);
  const currencyPicker = currencies.length > 1 && (
    <SelectChip
      title={t`Currency`}
      options={currencies.map((code) => ({
        value: code,
        label: code,
        description: getCurrencyName(code, languageTag),
      }))}
      value={currency}
      onChange={setPreferredCurrency}
    />
  );

  return (
    <Screen>
      <TabHeader title={t`Insights`} actions={currencyPicker} />
      <ScrollBody refreshControl={refreshControl}>
        {insights?.itemCount === 0 && <EmptyInsights />}
        {insights && insights.itemCount > 0 && (
          <InsightCards insights={insights} currency={currency} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function InsightsScreen(): ReactNode {
  return useHasPaidFeature('insights') ? <UnlockedInsights /> : <LockedInsights />;
}
