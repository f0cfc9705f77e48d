import {
  getPaymentOptions,
  getRemainingMoney,
  PAYMENT_PROVIDER_NAMES,
  type Item,
  type PaybackLink,
  type UpdatePaybackLinkRequest,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../i18n/language';
import { useServices } from '../../services/useServices';
import { useAccount } from '../../state/contexts';
import { useProfile } from '../../state/useLocalState';

/** Shows a change at once, and reverts it when the server does not confirm it. */
function useIncludesPaymentMethods(
  link: PaybackLink,
): [boolean, (value: boolean) => Promise<void>] {
  const { t } = useLingui();
  const { api, sync } = useAccount();
  const { toaster } = useServices();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(includesPaymentMethods: boolean): Promise<void> {
    // Two overlapping requests could reach the server in either order.
    if (pendingValue !== null) return;
    setPendingValue(includesPaymentMethods);
    const body: UpdatePaybackLinkRequest = { includesPaymentMethods };
    const result = await api.request('PATCH', `/items/${link.itemId}/payback-link`, { body });
    if (result.isOk) await sync.syncNow();
    else toaster.showError(t`Not saved. Check your connection and try again.`);
    setPendingValue(null);
  }
  return [pendingValue ?? link.includesPaymentMethods, saveValue];
}

export function PaymentMethodsSetting({
  item,
  link,
}: {
  item: Item;
  link: PaybackLink;
}): ReactNode {
  const { t } = useLingui();
  const { joinParts } = useFormatter();
  const [isIncluded, saveIsIncluded] = useIncludesPaymentMethods(link);
  const methodNames = getPaymentOptions(item, useProfile()).map(({ method }) =>
    method === 'bankDetails' ? t`Bank details` : PAYMENT_PROVIDER_NAMES[method],
  );
  const remainingMoney = getRemainingMoney(item);
  if (!remainingMoney || remainingMoney.amountMinorUnits === 0) return null;

  const { currency } = remainingMoney;
  return (
    <RowGroup>
      {methodNames.length > 0 ? (
        <SwitchRow
          icon={Wallet}
          label={t`Show how to pay`}
          description={joinParts(methodNames)}
          isOn={isIncluded}
          onChange={saveIsIncluded}
        />
      ) : (
        <Row
          icon={Wallet}
          label={t`How to pay`}
          description={t`Add a way to get paid in ${currency}.`}
          onPress={() => router.navigate('/settings/payment-methods')}
        />
      )}
    </RowGroup>
  );
}
