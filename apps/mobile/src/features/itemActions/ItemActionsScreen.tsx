import { canNudge, getBalance, isOpen, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { MenuSheet } from '../../components/Sheet';
import { ItemIdentity } from '../../items/ItemIdentity';
import { RouteItem } from '../../items/RouteItem';
import { useDeleteItem } from '../../items/useDeleteItem';
import { hasRemainingBalance, useItemActions } from '../../items/useItemActions';
import { useOpenItemLimit } from '../../state/useOpenItemLimit';
import { closeIfSaved } from './closeIfSaved';

function FollowUpRows({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const actions = useItemActions(item);
  const itemPath = `/items/${item.id}`;
  return (
    <RowGroup>
      {canNudge(item) && (
        <Row
          icon={Send}
          label={t`Nudge`}
          onPress={() => router.replace(`/nudge?itemIds=${item.id}`)}
        />
      )}
      <Row
        icon={AlarmClock}
        label={t`Snooze`}
        onPress={() => router.replace(`${itemPath}/snooze`)}
      />
      {item.status !== 'responded' && (
        <Row
          icon={MessageCircle}
          label={t`Responded`}
          trailing={null}
          onPress={() => closeIfSaved(actions.markAsResponded())}
        />
      )}
      <Row
        icon={CalendarClock}
        label={t`New promise`}
        onPress={() => router.replace(`${itemPath}/promise`)}
      />
      <Row icon={Check} label={t`Resolve`} onPress={() => router.replace(`${itemPath}/resolve`)} />
    </RowGroup>
  );
}

function ItemActionsMenu({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { reopenItem } = useItemActions(item);
  const runWithinLimit = useOpenItemLimit();
  const deleteItem = useDeleteItem(item);
  const itemPath = `/items/${item.id}`;
  const increaseLabel = item.direction === 'payable' ? t`Borrow more` : t`Lend more`;
  return (
    <MenuSheet title={<ItemIdentity item={item} maxLineCount={1} />}>
      {isOpen(item) && <FollowUpRows item={item} />}
      <RowGroup>
        {isOpen(item) && hasRemainingBalance(item) && (
          <Row
            icon={Plus}
            label={t`Add payment`}
            onPress={() => router.replace(`${itemPath}/payment`)}
          />
        )}
        {isOpen(item) && getBalance(item) && (
          <Row
            icon={HandCoins}
            label={increaseLabel}
            onPress={() => router.replace(`${itemPath}/increase`)}
          />
        )}
        {!isOpen(item) && (
          <Row
            icon={RotateCcw}
            label={t`Reopen`}
            trailing={null}
            onPress={() => runWithinLimit(1, () => closeIfSaved(reopenItem()))}
          />
        )}
        <Row icon={Trash2} label={t`Delete`} color="danger" trailing={null} onPress={deleteItem} />
      </RowGroup>
    </MenuSheet>
  );
}

export function ItemActionsScreen(): ReactNode {
  return <RouteItem frame={MenuSheet}>{(item) => <ItemActionsMenu item={item} />}</RouteItem>;
}
