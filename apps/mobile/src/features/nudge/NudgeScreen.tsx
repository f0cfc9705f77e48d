import { canNudge, getFirstName, getPersonKey, type Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { ScrollBody } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../i18n/language';
import { ItemNotFound } from '../../items/ItemNotFound';
import { useLocalState } from '../../state/useLocalState';
import { NudgeComposer } from './NudgeComposer';

/** The existing items that the route's comma-separated `itemIds` names. */
function useRouteItems(): Item[] {
  const { itemIds = '' } = useLocalSearchParams<{ itemIds?: string }>();
  const uniqueIds = [...new Set(itemIds.split(','))];
  return useLocalState(
    useShallow(({ dataset }) => uniqueIds.flatMap((itemId) => dataset.items.get(itemId) ?? [])),
  );
}

function NothingToNudge(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={CircleCheck}
      title={t`Nothing to follow up`}
      message={t`Nudges are for open items that someone owes you.`}
    >
      <Button label={t`Go back`} variant="surface" onPress={goBack} />
    </EmptyState>
  );
}

export function NudgeScreen(): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const routeItems = useRouteItems();
  const [firstItem, ...otherItems] = routeItems.filter(canNudge);

  if (!firstItem) {
    return (
      <Sheet title={t`Nudge`}>
        <ScrollBody>{routeItems.length === 0 ? <ItemNotFound /> : <NothingToNudge />}</ScrollBody>
      </Sheet>
    );
  }

  // A rename on another device must not put one person's item in the message to another.
  const personKey = getPersonKey(firstItem.personName);
  const samePersonItems = otherItems.filter((item) => getPersonKey(item.personName) === personKey);
  const firstName = formatter.isolateText(getFirstName(firstItem.personName));
  return (
    <Sheet title={personKey === '' ? t`Nudge` : t`Nudge ${firstName}`}>
      <NudgeComposer items={[firstItem, ...samePersonItems]} />
    </Sheet>
  );
}
