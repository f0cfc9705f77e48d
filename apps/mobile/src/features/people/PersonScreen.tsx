import type { Person } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { goBack } from '../../components/goBack';
import { GroupedList } from '../../components/GroupedList';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListFooter } from '../../components/ListFooter';
import { Screen } from '../../components/Screen';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { PersonActions } from './PersonActions';
import { PersonItemRow } from './PersonItemRow';
import { PersonSummary } from './PersonSummary';
import { RenameSheet } from './RenameSheet';
import { useRoutePerson } from './useRoutePerson';

function PersonDetail({ person }: { person: Person }): ReactNode {
  const { t } = useLingui();
  const [isRenaming, setIsRenaming] = useState(false);
  const refreshControl = useSyncRefreshControl();
  // Large buttons in a footer would leave little room for the list.
  const areActionsInList = useHasLargeText();
  const actions = <PersonActions person={person} />;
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
        ListHeaderComponent={
          <>
            <PersonSummary person={person} />
            {areActionsInList && <View style={styles.actions}>{actions}</View>}
          </>
        }
        refreshControl={refreshControl}
      />
      {!areActionsInList && <ListFooter>{actions}</ListFooter>}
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

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
