import type { AgendaEntry, AgendaSection } from '@iou/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '../../components/SectionTitle';
import { useSyncRefreshControl } from '../../state/useSyncRefreshControl';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { SwipeableCard } from './SwipeableCard';

type AgendaRow = AgendaEntry | AgendaSection;

const SECTION_TITLES = {
  unhandledLinkResponses: msg`Needs your answer`,
  due: msg`Follow up today`,
  upcoming: msg`Coming up`,
  noReminder: msg`No reminder`,
};

function insertSectionRows(entries: readonly AgendaEntry[]): AgendaRow[] {
  const rows: AgendaRow[] = [];
  let section: AgendaSection | null = null;
  for (const entry of entries) {
    if (entry.section !== section) rows.push(entry.section);
    section = entry.section;
    rows.push(entry);
  }
  return rows;
}

function SectionRow({ section }: { section: AgendaSection }): ReactNode {
  const { i18n } = useLingui();
  return (
    <View style={styles.section}>
      <SectionTitle>{i18n._(SECTION_TITLES[section])}</SectionTitle>
    </View>
  );
}

function renderRow({ item: row }: ListRenderItemInfo<AgendaRow>): ReactElement {
  if (typeof row === 'string') return <SectionRow section={row} />;
  return (
    <View style={styles.card}>
      <SwipeableCard item={row.item} />
    </View>
  );
}

interface AgendaListProps {
  entries: readonly AgendaEntry[];
  header: ReactNode;
  footer: ReactNode;
}

export function AgendaList({ entries, header, footer }: AgendaListProps): ReactNode {
  const rows = useMemo(() => insertSectionRows(entries), [entries]);
  const list = useRef<FlashListRef<AgendaRow>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.item.id)}
      getItemType={(row) => (typeof row === 'string' ? 'section' : 'card')}
      renderItem={renderRow}
      refreshControl={useSyncRefreshControl()}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  section: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  card: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
