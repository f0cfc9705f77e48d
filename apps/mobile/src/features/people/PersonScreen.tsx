import { canNudge, type Person } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { GroupedList } from '../../components/GroupedList';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListFooter } from '../../components/ListFooter';
import { Screen } from '../../components/Screen';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { PersonItemRow } from './PersonItemRow';
import { PersonSummary } from './PersonSummary';
import { RenameSheet } from './RenameSheet';
import { buildPersonParams, useRoutePerson } from './useRoutePerson';

/** Each item of a nudge gets its own line and link, so a message covers only the oldest ones. */
const MAX_NUDGE_ITEM_COUNT = 50;

function PersonActions({ person }: { person: Person }): ReactNode {
  const { t } = useLingui();
  const itemIds = person.openItems
    .filter(canNudge)
    .slice(0, MAX_NUDGE_ITEM_COUNT)
    .map((item) => item.id);
  const itemCount = itemIds.length;
  return (
    <ListFooter>
      {itemCount > 0 && (
        <Button
          label={
            itemCount === 1
              ? t`Nudge`
              : t({
                  message: plural(itemCount, {
                    one: 'Nudge about # item',
                    other: 'Nudge about # items',
                  }),
                })
          }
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
    </ListFooter>
  );
}

function PersonDetail({ person }: { person: Person }): ReactNode {
  const { t } = useLingui();
  const [isRenaming, setIsRenaming] = useState(false);
  const refreshControl = useSyncRefreshControl();
  const sections = useMemo(
    () => [
      { title: t({ message: 'Open', context: 'unresolved items' }), values: person.openItems },
      { title: t`History`, values: person.resolvedItems },
    ],
    [person, t],
  );
  return (
    <Screen>
      <BackHeader
        actions={<IconButton icon={Pencil} label={t`Rename`} onPress={() => setIsRenaming(true)} />}
      />
      <GroupedList
        sections={sections}
        getKey={(item) => item.id}
        renderRow={(item) => <PersonItemRow item={item} />}
        ListHeaderComponent={<PersonSummary person={person} />}
        refreshControl={refreshControl}
      />
      <PersonActions person={person} />
      {isRenaming && <RenameSheet person={person} onDismiss={() => setIsRenaming(false)} />}
    </Screen>
  );
}

export function PersonScreen(): ReactNode {
  const { t } = useLingui();
  const person = useRoutePerson();
  if (person) return <PersonDetail person={person} />;
  return (
    <Screen>
      <BackHeader />
      <EmptyState
        icon={SearchX}
        tint="neutral"
        title={t`No items with this person`}
        message={t`Their items were deleted, or moved to another name.`}
      >
        <Button label={t`Go back`} variant="surface" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
