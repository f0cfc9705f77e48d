import { CURRENCIES, normalizeText, type CurrencyCode } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { getCurrencyName } from '../i18n/currencyNames';
import { OptionRow } from './OptionPicker';
import { PickerSheet } from './PickerSheet';
import { GroupedListRow } from './RowGroup';
import { SearchField } from './SearchField';
import { Text } from './Text';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'INR', 'PKR', 'SAR', 'AED', 'EGP', 'MXN', 'CAD'];

function findCurrencyCodes(
  query: string,
  selectedCode: CurrencyCode,
  languageTag: string,
): CurrencyCode[] {
  const searchText = normalizeText(query);
  if (searchText === '') {
    return [
      ...new Set([selectedCode, ...COMMON_CURRENCIES, ...CURRENCIES.map(({ code }) => code)]),
    ];
  }
  return CURRENCIES.filter(({ code, englishName }) =>
    normalizeText(`${code} ${englishName} ${getCurrencyName(code, languageTag)}`).includes(
      searchText,
    ),
  ).map(({ code }) => code);
}

interface CurrencyPickerProps {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
  /** Called after a selection too. */
  onDismiss: () => void;
}

export function CurrencyPicker({ value, onChange, onDismiss }: CurrencyPickerProps): ReactNode {
  const { t } = useLingui();
  const { languageTag } = useLanguage();
  const [query, setQuery] = useState('');
  const codes = findCurrencyCodes(query, value, languageTag);

  function selectCurrency(code: CurrencyCode): void {
    onDismiss();
    onChange(code);
  }
  return (
    <PickerSheet title={t`Currency`} onDismiss={onDismiss} isFullHeight>
      <SearchField label={t`Search currencies`} value={query} onChangeText={setQuery} />
      <FlashList
        data={codes}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text
            color="textSecondary"
            align="center"
          >{t`No currency matches. Try its three-letter code.`}</Text>
        }
        renderItem={({ item: code, index }) => (
          <GroupedListRow isFirst={index === 0} isLast={index === codes.length - 1}>
            <OptionRow
              option={{ value: code, label: code, description: getCurrencyName(code, languageTag) }}
              isSelected={code === value}
              onSelect={selectCurrency}
            />
          </GroupedListRow>
        )}
      />
    </PickerSheet>
  );
}
