import {
  AGENDA_FILTERS,
  getAgendaTotals,
  matchesAgendaFilter,
  type AgendaEntry,
  type AgendaFilter,
} from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useFormatter } from '../../i18n/language';
import { NotificationBanner } from '../../notifications/NotificationBanner';
import { useProfile } from '../../state/useLocalState';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { AgendaList } from './AgendaList';
import { EmptyHome } from './EmptyHome';
import { FilterChips } from './FilterChips';
import { SyncNotice } from './SyncNotice';
import { Totals } from './Totals';
import { useAgenda } from './useAgenda';
import { WorkspaceSwitcher } from './WorkspaceSwitcher';

/** The filter is a route parameter, so that a digest notification can select it. */
function setFilter(filter: AgendaFilter): void {
  router.setParams({ filter: filter === 'all' ? undefined : filter });
}

function ResolvedRow({ itemCount }: { itemCount: number }): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatter();
  if (itemCount === 0) return null;
  return (
    <RowGroup>
      <Row
        icon={CircleCheck}
        label={t({ message: 'Resolved', context: 'Title of the list of resolved items' })}
        value={formatNumber(itemCount)}
        onPress={() => router.navigate('/resolved')}
      />
    </RowGroup>
  );
}

function EmptyFilter({ filter }: { filter: AgendaFilter }): ReactNode {
  const { t } = useLingui();
  const isDue = filter === 'due';
  return (
    <EmptyState
      icon={isDue ? CircleCheck : ListFilter}
      tint={isDue ? 'primary' : 'neutral'}
      title={isDue ? t`Nothing to follow up today` : t`Nothing of this kind is open`}
    >
      <Button label={t`Show all`} variant="surface" onPress={() => setFilter('all')} />
    </EmptyState>
  );
}

interface AgendaProps {
  entries: AgendaEntry[];
  notices: ReactNode;
  resolvedRow: ReactNode;
}

function Agenda({ entries, notices, resolvedRow }: AgendaProps): ReactNode {
  const { defaultCurrency } = useProfile();
  const parameters = useLocalSearchParams();
  const filter = AGENDA_FILTERS.find((name) => name === parameters.filter) ?? 'all';
  const totals = useMemo(
    () => getAgendaTotals(entries, defaultCurrency),
    [entries, defaultCurrency],
  );
  const matches = useMemo(
    () => entries.filter((entry) => matchesAgendaFilter(entry, filter)),
    [entries, filter],
  );
  const header = (
    <>
      {notices}
      <Totals totals={totals} />
      <FilterChips value={filter} onChange={setFilter} />
    </>
  );
  return (
    <AgendaList
      entries={matches}
      header={header}
      footer={matches.length > 0 ? resolvedRow : <EmptyFilter filter={filter} />}
    />
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useLingui();
  const { entries, resolvedItemCount } = useAgenda();
  const refreshControl = useSyncRefreshControl();
  const resolvedRow = <ResolvedRow itemCount={resolvedItemCount} />;
  const notices = (
    <>
      <SyncNotice />
      <NotificationBanner />
    </>
  );
  return (
    <Screen>
      <TabHeader
        title={<WorkspaceSwitcher />}
        actions={
          <IconButton icon={Search} label={t`Search`} onPress={() => router.navigate('/search')} />
        }
      />
      {entries.length > 0 ? (
        <Agenda entries={entries} notices={notices} resolvedRow={resolvedRow} />
      ) : (
        <ScrollBody refreshControl={refreshControl}>
          {notices}
          <EmptyHome />
          {resolvedRow}
        </ScrollBody>
      )}
    </Screen>
  );
}
