import { AGENDA_FILTERS, type AgendaFilter } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';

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
    <View role="radiogroup" aria-label={t`Filter`}>
      <ChipRow>
        {AGENDA_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={labels[filter]}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
