import {
  formatAmountInput,
  MAX_LENGTHS,
  parseAmount,
  cleanInputText,
  type AmountError,
  type CurrencyCode,
  type LedgerInput,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { AmountEntry } from '../../components/AmountEntry';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateRow } from '../../components/DateRow';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useLanguage } from '../../i18n/language';
import { getAmountErrorMessage } from '../../items/amountErrors';
import { useToday } from '../../state/useLocalState';

export interface AmountShortcut {
  label: string;
  amountMinorUnits: number;
}

interface LedgerEntryFormProps {
  currency: CurrencyCode;
  dateLabel: string;
  submitLabel: string;
  shortcuts?: AmountShortcut[];
  validateAmount: (minorUnits: number) => AmountError | null;
  /** Resolves to whether the entry was saved. */
  onSubmit: (input: LedgerInput) => Promise<boolean>;
  onSaved: () => void;
}

/** An amount, a date and a note: the form of both a payment and an amount increase. */
export function LedgerEntryForm({
  currency,
  dateLabel,
  submitLabel,
  shortcuts = [],
  validateAmount,
  onSubmit,
  onSaved,
}: LedgerEntryFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const { languageTag } = useLanguage();
  const today = useToday();
  const [amountText, setAmountText] = useState('');
  const [date, setDate] = useState(today);
  const [note, setNote] = useState('');
  // The saved entry changes the balance, against which the typed amount is no longer valid.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const disableDiscardGuard = useDiscardGuard(amountText !== '' || note !== '');

  const amountContext = { currency, locale: languageTag };
  const amountMinorUnits = parseAmount(amountText, amountContext);
  const error = isSubmitted
    ? undefined
    : getAmountErrorMessage(amountText, amountContext, i18n, validateAmount);

  async function submitEntry(): Promise<void> {
    if (amountMinorUnits === null || isSubmitted) return;
    setIsSubmitted(true);
    const cleanNote = cleanInputText(note) || null;
    const isSaved = await onSubmit({ amountMinorUnits, currency, date, note: cleanNote });
    setIsSubmitted(isSaved);
    if (!isSaved) return;
    disableDiscardGuard();
    onSaved();
  }

  return (
    <ScrollBody
      footer={<Button label={submitLabel} isDisabled={error !== undefined} onPress={submitEntry} />}
    >
      <AmountEntry
        label={t`Amount`}
        text={amountText}
        currency={currency}
        error={amountText === '' ? undefined : error}
        onChangeText={setAmountText}
      />
      <ChipRow isCentered>
        {shortcuts.map(({ label, amountMinorUnits }) => (
          <Chip
            key={label}
            label={label}
            onPress={() =>
              setAmountText(formatAmountInput({ amountMinorUnits, currency }, languageTag))
            }
          />
        ))}
      </ChipRow>
      <RowGroup>
        <DateRow
          label={dateLabel}
          value={date}
          today={today}
          maximumDate={today}
          onChange={setDate}
        />
        <FieldRow
          label={t`Note`}
          icon={Pencil}
          placeholder={t`Optional`}
          value={note}
          maxLength={MAX_LENGTHS.paymentNote}
          returnKeyType="done"
          onChangeText={setNote}
        />
      </RowGroup>
    </ScrollBody>
  );
}
