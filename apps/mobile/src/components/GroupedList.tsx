import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { GroupedListRow } from './RowGroup';
import { SectionTitle } from './SectionTitle';

export interface ListSection<Value> {
  title?: string;
  values: readonly Value[];
}

type ListEntry<Value> =
  | { type: 'title'; title: string }
  | { type: 'row'; value: Value; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Value> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'refreshControl'
> {
  /** Must keep its identity while unchanged. A section without values is not shown. */
  sections: readonly ListSection<Value>[];
  getKey: (value: Value) => string;
  renderRow: (value: Value) => ReactNode;
}

function buildEntries<Value>({ title, values }: ListSection<Value>): ListEntry<Value>[] {
  const rows = values.map((value, index) => ({
    type: 'row' as const,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
  return title === undefined || rows.length === 0 ? rows : [{ type: 'title', title }, ...rows];
}

/** A virtualized list whose sections look like titled `RowGroup`s. */
export function GroupedList<Value>({
  sections,
  getKey,
  renderRow,
  ...listProps
}: GroupedListProps<Value>): ReactNode {
  const entries = useMemo(() => sections.flatMap(buildEntries), [sections]);
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (entry.type === 'row' ? `row ${getKey(entry.value)}` : entry.title)}
      getItemType={(entry) => entry.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: entry }) =>
        entry.type === 'title' ? (
          <View style={styles.title}>
            <SectionTitle>{entry.title}</SectionTitle>
          </View>
        ) : (
          <GroupedListRow isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.value)}
          </GroupedListRow>
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  title: { paddingVertical: SPACING.sm },
});
