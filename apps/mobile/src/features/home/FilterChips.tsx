import { AGENDA_FILTERS, type AgendaFilter } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface FilterChipsProps {
  value: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useLingui();
  const labels: Record<AgendaFilter, string> = {
    all: t`All`,
    money: t`Money`,
    items: t`Items`,
    other: t`Other`,
    due: t`Due today`,
  };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t`Filter`}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {AGENDA_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={labels[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
});
