import type { Item } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

export function ItemNotes({ item }: { item: Item }): ReactNode {
  const { t } = useLingui();
  const sections = [
    { label: t`Description`, text: item.itemDescription },
    { label: t`Notes`, text: item.notes },
  ].filter(({ text }) => text !== null);
  if (sections.length === 0) return null;
  return (
    <RowGroup>
      {sections.map(({ label, text }) => (
        <View key={label} style={styles.section}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ section: { gap: 2, paddingVertical: SPACING.md } });
