import { buildPeople, searchPeople, type Person } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { useItems } from '../../state/useLocalState';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { PersonRow } from './PersonRow';

function NoPeople(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollBody refreshControl={useSyncRefreshControl()}>
      <EmptyState
        icon={Users}
        title={t`No one here yet`}
        message={t`Add what you’re waiting on, and see each person’s total here.`}
      >
        <Button label={t`Add`} icon={Plus} onPress={() => router.navigate('/quick-add')} />
        <Button
          label={t`Import a spreadsheet`}
          variant="plain"
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ScrollBody>
  );
}

function PeopleList({ people, query }: { people: Person[]; query: string }): ReactNode {
  const { t } = useLingui();
  const refreshControl = useSyncRefreshControl();
  const sections = useMemo(() => {
    const matches = searchPeople(people, query);
    return [
      { values: matches.filter((person) => person.openItems.length > 0) },
      { title: t`All settled`, values: matches.filter((person) => person.openItems.length === 0) },
    ];
  }, [people, query, t]);

  if (sections.every(({ values }) => values.length === 0)) {
    return (
      <ScrollBody>
        <EmptyState
          icon={SearchX}
          tint="neutral"
          title={t`No one by that name`}
          message={t`Check the spelling, or try part of the name.`}
        />
      </ScrollBody>
    );
  }
  return (
    <GroupedList
      sections={sections}
      getKey={(person) => person.key}
      renderRow={(person) => <PersonRow person={person} />}
      refreshControl={refreshControl}
    />
  );
}

export function PeopleScreen(): ReactNode {
  const { t } = useLingui();
  const items = useItems();
  const people = useMemo(() => buildPeople(items), [items]);
  const [query, setQuery] = useState<string | null>(null);
  const hasPeople = people.length > 0;

  return (
    <Screen>
      {query === null ? (
        <TabHeader
          title={t`People`}
          actions={
            hasPeople && (
              <IconButton icon={Search} label={t`Search people`} onPress={() => setQuery('')} />
            )
          }
        />
      ) : (
        <TabHeader
          title={
            <SearchField label={t`Search people`} value={query} onChangeText={setQuery} autoFocus />
          }
          actions={<IconButton icon={X} label={t`Close search`} onPress={() => setQuery(null)} />}
        />
      )}
      {hasPeople ? <PeopleList people={people} query={query ?? ''} /> : <NoPeople />}
    </Screen>
  );
}
