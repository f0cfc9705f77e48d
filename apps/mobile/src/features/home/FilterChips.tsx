import { AGENDA_FILTERS, type AgendaFilter } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../i18n/language';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface FilterChipsProps {
  value: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactNode {
  const { t } = useLingui();
  const { direction } = useLanguage();
  const labels: Record<AgendaFilter, string> = {
    all: t`All`,
    money: t`Money`,
    items: t`Items`,
    other: t`Other`,
    due: t`Due today`,
  };
  const scrollView = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);

  // A digest notification selects the last chip, which a narrow screen hides. Android's
  // `scrollToEnd` always scrolls to the right.
  useEffect(() => {
    if (value === AGENDA_FILTERS.at(-1) && direction === 'ltr') scrollView.current?.scrollToEnd();
  }, [value, direction, contentWidth]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={t`Filter`}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={setContentWidth}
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
