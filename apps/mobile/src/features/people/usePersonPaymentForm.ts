import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  addAllocatedPayments,
  allocatePayment,
  formatAmountInput,
  parseAmount,
  sumByCurrency,
  type CalendarDate,
  type CurrencyCode,
  type Direction,
  type Money,
  type PaymentAllocation,
  type Person,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { goBack } from '../../components/goBack';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useLanguage } from '../../i18n/language';
import { getAmountErrorMessage } from '../../items/amountErrors';
import { useChunkedCommit } from '../../state/useChunkedCommit';
import { useToday } from '../../state/useLocalState';

export interface PersonDebts {
  person: Person;
  direction: Direction;
  /** The remaining total in each currency. */
  totals: Money[];
}

interface PaymentValues {
  amountText: string;
  currency: CurrencyCode;
  date: CalendarDate;
  resolvesPaidItems: boolean;
}

interface PersonPaymentForm {
  values: PaymentValues;
  setValues: (changes: Partial<PaymentValues>) => void;
  /** The remaining total in the chosen currency. */
  total: Money;
  amountError: string | undefined;
  allocations: PaymentAllocation[];
  savePayment: () => Promise<void>;
}

export function usePersonPaymentForm(
  { person, direction, totals }: PersonDebts,
  initialCurrency: CurrencyCode,
): PersonPaymentForm {
  const { t } = useLingui();
  const { i18n, languageTag: locale, formatter } = useLanguage();
  const today = useToday();
  const commitInChunks = useChunkedCommit();
  const getTotal = (currency: CurrencyCode): Money =>
    totals.find((total) => total.currency === currency) ?? { currency, amountMinorUnits: 0 };

  const schema = z.custom<PaymentValues>().superRefine(({ amountText, currency }, context) => {
    const message = getAmountErrorMessage(amountText, { currency, locale }, i18n, (minorUnits) =>
      minorUnits > getTotal(currency).amountMinorUnits ? 'exceeds_remaining_balance' : null,
    );
    if (message) context.addIssue({ code: 'custom', path: ['amountText'], message });
  });
  const form = useForm<PaymentValues>({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      amountText: '',
      currency: initialCurrency,
      date: today,
      resolvesPaidItems: true,
    },
  });
  const values = useWatch({ control: form.control, compute: (current: PaymentValues) => current });
  const { errors, isSubmitted } = form.formState;
  const disableDiscardGuard = useDiscardGuard(values.amountText !== '');

  const { currency, date, resolvesPaidItems } = values;
  const amountMinorUnits = parseAmount(values.amountText, { currency, locale }) ?? 0;
  const allocations = allocatePayment(person, direction, { amountMinorUnits, currency });

  const savePayment = form.handleSubmit(async () => {
    const paidAllocations = allocations.filter(({ payment }) => payment.amountMinorUnits > 0);
    const amount = formatter.formatMoney({ amountMinorUnits, currency });
    const savedCount = await commitInChunks(
      paidAllocations,
      (chunk, context) => addAllocatedPayments(chunk, { date, resolvesPaidItems }, context),
      { undoMessage: t`Payment of ${amount} added` },
    );
    const unsavedAllocations = paidAllocations.slice(savedCount);
    if (unsavedAllocations.length === 0) {
      disableDiscardGuard();
      goBack();
    } else if (savedCount > 0) {
      // A retry must not log the stored part of the payment again.
      const [unsavedMoney] = sumByCurrency(unsavedAllocations.map(({ payment }) => payment));
      if (unsavedMoney) form.setValue('amountText', formatAmountInput(unsavedMoney, locale));
    }
  });

  function setValues(changes: Partial<PaymentValues>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof PaymentValues, value);
    }
    if (isSubmitted) void form.trigger();
  }

  return {
    values,
    setValues,
    total: getTotal(currency),
    amountError: errors.amountText?.message,
    allocations,
    savePayment,
  };
}
