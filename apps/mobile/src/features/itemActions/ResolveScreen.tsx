import { getRemainingMoney, type Item, type Money, type Resolution } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { goBack } from '../../components/goBack';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { MenuSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../i18n/language';
import { RouteItem } from '../../items/RouteItem';
import { useItemActions } from '../../items/useItemActions';
import { closeIfSaved } from './closeIfSaved';

interface MenuProps {
  onResolve: (resolution: Resolution) => Promise<void>;
}

function CancelledRow({ onResolve }: MenuProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row
      leading={<IconBadge icon={Ban} />}
      label={t`Cancelled`}
      description={t`It’s no longer needed`}
      trailing={null}
      onPress={() => onResolve('cancelled')}
    />
  );
}

function BalanceMenu({
  remainingMoney,
  onResolve,
}: MenuProps & { remainingMoney: Money }): ReactNode {
  const { t } = useLingui();
  const amount = useFormatter().formatMoney(remainingMoney);
  return (
    <MenuSheet title={t`${amount} is still open`}>
      <RowGroup>
        <Row
          leading={<IconBadge icon={Check} tint="primary" />}
          label={t`Paid in full`}
          description={t`Logs a payment of ${amount}`}
          trailing={null}
          onPress={() => onResolve('settled')}
        />
        <Row
          leading={<IconBadge icon={HeartHandshake} tint="payable" />}
          label={t`Forgive the rest`}
          description={t`Closes it without a payment`}
          trailing={null}
          onPress={() => onResolve('forgiven')}
        />
        <CancelledRow onResolve={onResolve} />
      </RowGroup>
    </MenuSheet>
  );
}

function PaidMenu({ onResolve }: MenuProps): ReactNode {
  const { t } = useLingui();
  return (
    <MenuSheet title={t`Paid in full`}>
      <Text color="textSecondary">{t`Nothing is left to pay. Resolve it now?`}</Text>
      <Button label={t`Resolve`} icon={Check} onPress={() => onResolve('settled')} />
      <Button label={t`Keep open`} variant="surface" onPress={goBack} />
    </MenuSheet>
  );
}

function OutcomeMenu({ item, onResolve }: MenuProps & { item: Item }): ReactNode {
  const { t } = useLingui();
  return (
    <MenuSheet title={t`Resolve`}>
      <RowGroup>
        <Row
          leading={<IconBadge icon={Check} tint="primary" />}
          label={item.kind === 'item' ? t`Returned` : t`Done`}
          description={t`Reminders stop`}
          trailing={null}
          onPress={() => onResolve('settled')}
        />
        <CancelledRow onResolve={onResolve} />
      </RowGroup>
    </MenuSheet>
  );
}

function ResolveMenu({ item }: { item: Item }): ReactNode {
  const { resolveItem } = useItemActions(item);
  const [chosenBalance, setChosenBalance] = useState<Money | null>(null);
  // "Paid in full" empties the balance, and the menu must not change while it closes.
  const remainingMoney = chosenBalance ?? getRemainingMoney(item);

  async function resolveAndClose(resolution: Resolution): Promise<void> {
    setChosenBalance(remainingMoney);
    await closeIfSaved(resolveItem(resolution));
  }
  if (!remainingMoney) return <OutcomeMenu item={item} onResolve={resolveAndClose} />;
  if (remainingMoney.amountMinorUnits === 0) return <PaidMenu onResolve={resolveAndClose} />;
  return <BalanceMenu remainingMoney={remainingMoney} onResolve={resolveAndClose} />;
}

export function ResolveScreen(): ReactNode {
  return <RouteItem frame={MenuSheet}>{(item) => <ResolveMenu item={item} />}</RouteItem>;
}
