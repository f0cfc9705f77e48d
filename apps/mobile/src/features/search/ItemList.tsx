import type { Item } from '@iou/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ItemCard } from '../../items/ItemCard';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

function renderItem({ item }: { item: Item }): ReactElement {
  return (
    <View style={styles.row}>
      <ItemCard item={item} />
    </View>
  );
}

export function ItemList({ items }: { items: readonly Item[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + SPACING.md }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
