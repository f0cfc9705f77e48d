import {
  addAmountIncrease,
  getBalance,
  validateAmountIncrease,
  type Item,
  type LedgerInput,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { goBack } from '../../components/goBack';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../i18n/language';
import { ItemNotFound } from '../../items/ItemNotFound';
import { OpenRouteItem } from '../../items/OpenRouteItem';
import { useCommitAction } from '../../state/useCommitAction';
import { LedgerEntryForm } from './LedgerEntryForm';

function AmountIncreaseSheet({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const commitAction = useCommitAction();
  const balance = getBalance(item);

  function saveIncrease(input: LedgerInput): Promise<boolean> {
    const amount = formatMoney(input);
    return commitAction((context) => addAmountIncrease(item, input, context), {
      undoMessage: t`${amount} added to the total`,
    });
  }
  return (
    <Sheet title={item.direction === 'payable' ? t`Borrow more` : t`Lend more`}>
      {balance ? (
        <LedgerEntryForm
          currency={balance.currency}
          dateLabel={t`Date`}
          submitLabel={t`Add to total`}
          validateAmount={(minorUnits) => validateAmountIncrease(balance, minorUnits)}
          onSubmit={saveIncrease}
          onSaved={goBack}
        />
      ) : (
        <ItemNotFound />
      )}
    </Sheet>
  );
}

export function AddAmountIncreaseScreen(): ReactNode {
  return (
    <OpenRouteItem frame={Sheet}>{(item) => <AmountIncreaseSheet item={item} />}</OpenRouteItem>
  );
}
