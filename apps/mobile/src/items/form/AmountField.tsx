import { useLingui } from '@lingui/react/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { FieldRow } from '../../components/FieldRow';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import type { ItemForm } from './useItemForm';

const MAX_AMOUNT_TEXT_LENGTH = 24;

/** Shows the formatted amount, and while it is edited, the typed text with its reading below. */
export function AmountField({
  form,
  isCurrencyLocked,
}: {
  form: ItemForm;
  isCurrencyLocked: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { toaster } = useServices();
  const { formatMoney, formatNumber } = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { amountText, currency } = form.values;
  const { amountMinorUnits } = form.draft;
  const reading =
    amountMinorUnits === null ? undefined : formatMoney({ amountMinorUnits, currency });

  function changeCurrency(): void {
    if (isCurrencyLocked) toaster.showError(t`The currency can’t change after a payment.`);
    else setIsPickerOpen(true);
  }
  return (
    <>
      <FieldRow
        label={t`Amount`}
        icon={Banknote}
        placeholder={formatNumber(0)}
        value={amountText}
        formattedValue={reading}
        hint={isFocused ? reading : undefined}
        error={form.errors.amountText}
        inputMode="decimal"
        maxLength={MAX_AMOUNT_TEXT_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => form.setValues({ amountText: text })}
        trailing={
          <Chip
            label={currency}
            accessibilityLabel={t`Currency: ${currency}`}
            tint="neutral"
            onPress={changeCurrency}
          />
        }
      />
      {isPickerOpen && (
        <CurrencyPicker
          value={currency}
          onChange={(code) => form.setValues({ currency: code })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
