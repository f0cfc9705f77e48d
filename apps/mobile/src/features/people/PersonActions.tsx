import { canNudge, type Person } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { buildPersonParams } from './useRoutePerson';

/** Each item of a nudge gets its own line and link, so a message covers only the oldest ones. */
const MAX_NUDGE_ITEM_COUNT = 50;

export function PersonActions({ person }: { person: Person }): ReactNode {
  const { t } = useLingui();
  const itemIds = person.openItems
    .filter(canNudge)
    .slice(0, MAX_NUDGE_ITEM_COUNT)
    .map((item) => item.id);
  const itemCount = itemIds.length;
  const combinedLabel = t({
    message: plural(itemCount, { one: 'Nudge about # item', other: 'Nudge about # items' }),
  });
  return (
    <>
      {itemCount > 0 && (
        <Button
          label={itemCount === 1 ? t`Nudge` : combinedLabel}
          icon={Send}
          onPress={() => router.navigate(`/nudge?itemIds=${itemIds.join(',')}`)}
        />
      )}
      <Button
        label={t`Add for this person`}
        icon={Plus}
        variant={itemCount > 0 ? 'surface' : 'primary'}
        onPress={() =>
          router.navigate({ pathname: '/quick-add', params: buildPersonParams(person.name) })
        }
      />
    </>
  );
}
