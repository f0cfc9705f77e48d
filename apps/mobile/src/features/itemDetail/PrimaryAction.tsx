import { getFirstName, isOpen, isPaidInFull, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useFormatter } from '../../i18n/language';
import { useItemActions } from '../../items/useItemActions';
import { useOpenItemLimit } from '../../state/useOpenItemLimit';

/** The most likely next step for the item. */
export function PrimaryAction({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const { resolveItem, reopenItem } = useItemActions(item);
  const runWithinLimit = useOpenItemLimit();
  const name = useFormatter().isolateText(getFirstName(item.personName));

  if (!isOpen(item)) {
    return (
      <Button
        label={t`Reopen`}
        variant="surface"
        icon={RotateCcw}
        onPress={() => runWithinLimit(1, reopenItem)}
      />
    );
  }
  if (isPaidInFull(item)) {
    return (
      <Button label={t`Resolve as paid`} icon={Check} onPress={() => resolveItem('settled')} />
    );
  }
  if (item.direction === 'payable') {
    return (
      <Button
        label={t`Settle up`}
        icon={Check}
        onPress={() => router.navigate(`/items/${item.id}/resolve`)}
      />
    );
  }
  return (
    <Button
      label={item.personName ? t`Nudge ${name}` : t`Nudge`}
      icon={Send}
      onPress={() => router.navigate(`/nudge?itemIds=${item.id}`)}
    />
  );
}
