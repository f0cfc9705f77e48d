import { buildTimeline, type Item, type TimelineEntry } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n/language';
import { useToday } from '../../state/useLocalState';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { describeTimelineEntry, formatEntryCaption } from './describeTimelineEntry';
import { useRemoveLedgerEntry } from './useRemoveLedgerEntry';

const PAGE_ENTRY_COUNT = 20;

function TimelineRow({ item, entry }: { item: Item; entry: TimelineEntry }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const isStacked = useHasLargeText();
  const removeEntry = useRemoveLedgerEntry(item, entry);
  const description = describeTimelineEntry(entry, item, today, language);
  const { icon, tint, title, quotation, money } = description;
  const amount = money && (
    <Text
      variant="strong"
      color={entry.type === 'payment' ? 'primary' : 'textSecondary'}
      align={isStacked ? 'start' : 'end'}
      isAmount
      style={[!isStacked && styles.amount, entry.type === 'payment_voided' && styles.voided]}
    >
      {language.formatter.formatMoney(money)}
    </Text>
  );
  const content = (
    <>
      <IconBadge icon={icon} tint={tint} />
      <View style={styles.text}>
        <Text weight={600}>{title}</Text>
        {isStacked && amount}
        {quotation !== undefined && (
          <Text variant="secondary" selectable>
            {quotation}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {formatEntryCaption(entry, description, today, language)}
        </Text>
      </View>
      {!isStacked && amount}
    </>
  );
  if (!removeEntry) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable accessibilityHint={t`Removes this entry`} onPress={removeEntry} style={styles.row}>
      {content}
    </Touchable>
  );
}

export function Timeline({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const entries = useMemo(() => buildTimeline(item), [item]);
  const [visibleCount, setVisibleCount] = useState(PAGE_ENTRY_COUNT);
  return (
    <RowGroup>
      {entries.slice(0, visibleCount).map((entry) => (
        <TimelineRow key={entry.id} item={item} entry={entry} />
      ))}
      {entries.length > visibleCount && (
        <Button
          label={t`Show earlier`}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_ENTRY_COUNT)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
  amount: { maxWidth: '50%' },
  voided: { textDecorationLine: 'line-through' },
});
