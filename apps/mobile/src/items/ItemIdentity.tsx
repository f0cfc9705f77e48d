import type { Item } from '@iou/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Text } from '../components/Text';
import { SPACING } from '../theme/metrics';
import { KIND_ICONS } from './itemKinds';

interface ItemIdentityProps {
  item: Item;
  /** Omit it to show the whole name and title. */
  maxLineCount?: number;
}

/** The avatar, person and title with which a card and Item Detail begin. */
export function ItemIdentity({ item, maxLineCount }: ItemIdentityProps): ReactNode {
  const hasPerson = item.personName !== '';
  return (
    <View style={styles.identity}>
      <Avatar name={item.personName} badgeIcon={KIND_ICONS[item.kind]} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={maxLineCount}>
          {hasPerson ? item.personName : item.title}
        </Text>
        {hasPerson && (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {item.title}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
