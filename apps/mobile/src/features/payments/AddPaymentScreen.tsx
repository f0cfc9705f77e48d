import {
  addPayment,
  getBalance,
  getFirstName,
  validatePaymentAmount,
  type Balance,
  type Item,
  type LedgerInput,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '../../components/goBack';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../i18n/language';
import { ItemNotFound } from '../../items/ItemNotFound';
import { OpenRouteItem } from '../../items/OpenRouteItem';
import { hasRemainingBalance } from '../../items/useItemActions';
import { useAccount } from '../../state/contexts';
import { useCommitAction } from '../../state/useCommitAction';
import { LedgerEntryForm, type AmountShortcut } from './LedgerEntryForm';

function useAmountShortcuts({ remainingMinorUnits, currency }: Balance): AmountShortcut[] {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const halfMinorUnits = Math.floor(remainingMinorUnits / 2);
  const half = formatMoney({ amountMinorUnits: halfMinorUnits, currency });
  const all = formatMoney({ amountMinorUnits: remainingMinorUnits, currency });
  return [
    { label: t`Half · ${half}`, amountMinorUnits: halfMinorUnits },
    { label: t`All · ${all}`, amountMinorUnits: remainingMinorUnits },
  ].filter((shortcut) => shortcut.amountMinorUnits > 0);
}

function PaymentForm({ item, balance }: { item: Item; balance: Balance }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { store } = useAccount();
  const commitAction = useCommitAction();

  function savePayment(input: LedgerInput): Promise<boolean> {
    const amount = formatMoney(input);
    return commitAction((context) => addPayment(item, input, context), {
      undoMessage: t`Payment of ${amount} added`,
    });
  }

  function closeOrOfferResolve(): void {
    const savedItem = store.state.getState().dataset.items.get(item.id);
    if (savedItem && !hasRemainingBalance(savedItem)) router.replace(`/items/${item.id}/resolve`);
    else goBack();
  }
  return (
    <LedgerEntryForm
      currency={balance.currency}
      dateLabel={t`Paid on`}
      submitLabel={t`Add payment`}
      shortcuts={useAmountShortcuts(balance)}
      validateAmount={(minorUnits) => validatePaymentAmount(balance, minorUnits)}
      onSubmit={savePayment}
      onSaved={closeOrOfferResolve}
    />
  );
}

function PaymentSheet({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { isolateText } = useFormatter();
  const balance = getBalance(item);
  const name = isolateText(getFirstName(item.personName));
  const personTitle =
    item.direction === 'payable' ? t`Payment to ${name}` : t`Payment from ${name}`;
  return (
    <Sheet title={item.personName ? personTitle : t`Add payment`}>
      {balance ? <PaymentForm item={item} balance={balance} /> : <ItemNotFound />}
    </Sheet>
  );
}

export function AddPaymentScreen(): ReactNode {
  return <OpenRouteItem frame={Sheet}>{(item) => <PaymentSheet item={item} />}</OpenRouteItem>;
}
