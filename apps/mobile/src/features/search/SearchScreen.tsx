import { searchItems } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { useItems } from '../../state/useLocalState';
import { ItemList } from './ItemList';
import { useSearchIndex } from './useSearchIndex';

function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useLingui();
  const items = useItems();
  useSearchIndex(items);
  const matches = useMemo(() => (query === '' ? [] : searchItems(items, query)), [items, query]);
  if (matches.length > 0) return <ItemList items={matches} />;
  return (
    <ScrollBody>
      {query === '' ? (
        <EmptyState
          icon={Search}
          title={t`Find anything`}
          message={t`Search people, titles and notes, including what’s resolved.`}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          tint="neutral"
          title={t`No matches`}
          message={t`Check the spelling, or try fewer words.`}
        />
      )}
    </ScrollBody>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <BackHeader
        title={<SearchField label={t`Search`} value={query} onChangeText={setQuery} autoFocus />}
      />
      <SearchResults query={useDeferredValue(query.trim())} />
    </Screen>
  );
}
