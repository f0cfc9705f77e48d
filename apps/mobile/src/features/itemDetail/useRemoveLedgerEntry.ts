import {
  getBalance,
  voidAmountIncrease,
  voidPayment,
  type Item,
  type TimelineEntry,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import type { BuildMutations } from '../../store/localStore';
import { useCommitAction } from '../../state/useCommitAction';

/** Returns the action that voids the entry's payment or increase, if it has one. */
export function useRemoveLedgerEntry(
  item: Item,
  entry: TimelineEntry,
): (() => Promise<void>) | undefined {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { dialogs, toaster } = useServices();
  const commitAction = useCommitAction();

  async function confirmAndCommit(title: string, buildMutations: BuildMutations): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title,
      message: t`The balance is updated.`,
      confirmLabel: t`Remove`,
      cancelLabel: t`Cancel`,
      isDestructive: true,
    });
    if (isConfirmed) await commitAction(buildMutations, { confirmation: t`Removed` });
  }

  if (entry.type === 'payment') {
    const amount = formatMoney(entry.payment);
    return () =>
      confirmAndCommit(t`Remove the payment of ${amount}?`, (context) =>
        voidPayment(item, entry.payment, context),
      );
  }
  if (entry.type !== 'amount_increased') return undefined;
  return async () => {
    const { amountIncrease } = entry;
    const amount = formatMoney(amountIncrease);
    if (amountIncrease.amountMinorUnits > (getBalance(item)?.remainingMinorUnits ?? 0)) {
      toaster.showError(t`The total can’t be less than what’s already paid.`);
      return;
    }
    await confirmAndCommit(t`Remove ${amount} from the total?`, (context) =>
      voidAmountIncrease(item, amountIncrease, context),
    );
  };
}
