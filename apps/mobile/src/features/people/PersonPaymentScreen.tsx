import {
  formatAmountInput,
  getOutstanding,
  type CurrencyCode,
  type Direction,
  type Person,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { AmountEntry } from '../../components/AmountEntry';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateRow } from '../../components/DateRow';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/ScrollBody';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useLanguage } from '../../i18n/language';
import { useProfile, useToday } from '../../state/useLocalState';
import { AllocationPreview } from './AllocationPreview';
import { usePersonPaymentForm, type PersonDebts } from './usePersonPaymentForm';
import { useRoutePerson } from './useRoutePerson';

function PaymentForm({
  debts,
  initialCurrency,
}: {
  debts: PersonDebts;
  initialCurrency: CurrencyCode;
}): ReactNode {
  const { t } = useLingui();
  const { languageTag, formatter } = useLanguage();
  const today = useToday();
  const { values, setValues, total, amountError, allocations, savePayment } = usePersonPaymentForm(
    debts,
    initialCurrency,
  );
  const amount = formatter.formatMoney(total);

  return (
    <ScrollBody footer={<Button label={t`Save payment`} onPress={savePayment} />}>
      {debts.totals.length > 1 && (
        <SegmentedControl
          label={t`Currency`}
          options={debts.totals.map(({ currency }) => ({ value: currency, label: currency }))}
          value={values.currency}
          onChange={(currency) => setValues({ currency })}
        />
      )}
      <AmountEntry
        label={t`Amount`}
        text={values.amountText}
        currency={values.currency}
        error={amountError}
        onChangeText={(amountText) => setValues({ amountText })}
      />
      <ChipRow isCentered>
        <Chip
          label={t`All ${amount}`}
          onPress={() => setValues({ amountText: formatAmountInput(total, languageTag) })}
        />
      </ChipRow>
      <AllocationPreview allocations={allocations} />
      <RowGroup>
        <DateRow
          label={t`Date`}
          value={values.date}
          today={today}
          maximumDate={today}
          onChange={(date) => setValues({ date })}
        />
        {allocations.some((allocation) => allocation.remainingMinorUnits === 0) && (
          <SwitchRow
            icon={Check}
            label={t`Resolve what’s paid in full`}
            isOn={values.resolvesPaidItems}
            onChange={(resolvesPaidItems) => setValues({ resolvesPaidItems })}
          />
        )}
      </RowGroup>
    </ScrollBody>
  );
}

function PaymentSheet({ person, direction }: { person: Person; direction: Direction }): ReactNode {
  const { t } = useLingui();
  const { formatter } = useLanguage();
  const { defaultCurrency } = useProfile();
  const totals = useMemo(
    () => getOutstanding(person, direction, defaultCurrency).amounts,
    [person, direction, defaultCurrency],
  );
  // The form stays mounted while its own payment clears the last debt.
  const [initialCurrency] = useState(totals[0]?.currency);
  const name = formatter.isolateText(person.name);
  if (initialCurrency === undefined) return <NothingOwedSheet />;
  return (
    <Sheet title={direction === 'payable' ? t`Payment to ${name}` : t`Payment from ${name}`}>
      <PaymentForm debts={{ person, direction, totals }} initialCurrency={initialCurrency} />
    </Sheet>
  );
}

function NothingOwedSheet(): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet>
      <EmptyState icon={Check} title={t`Nothing left to pay`}>
        <Button label={t`Go back`} variant="surface" onPress={goBack} />
      </EmptyState>
    </Sheet>
  );
}

/** One payment, spread over a person's debts in one currency. */
export function PersonPaymentScreen(): ReactNode {
  const person = useRoutePerson();
  const { direction } = useLocalSearchParams<{ direction?: string }>();
  if (!person) return <NothingOwedSheet />;
  return (
    <PaymentSheet person={person} direction={direction === 'payable' ? direction : 'receivable'} />
  );
}
