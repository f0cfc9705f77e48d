import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowAmount {
  text: string;
  color?: ColorName;
  captions?: readonly string[];
}

interface AmountRowProps {
  leading?: ReactNode;
  label: string;
  description: string;
  descriptionColor?: ColorName;
  amount: RowAmount | null;
  onPress?: () => void;
}

/** A two-line row that ends in an amount, which moves below the text when both do not fit. */
export function AmountRow({
  leading,
  label,
  description,
  descriptionColor = 'textSecondary',
  amount,
  onPress,
}: AmountRowProps): ReactNode {
  const isStacked = useHasLargeText();
  const align = isStacked ? 'start' : 'end';
  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stack : styles.columns}>
        <View style={!isStacked && styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        </View>
        {amount && (
          <View style={styles.amount}>
            <Text variant="strong" color={amount.color} align={align} isAmount>
              {amount.text}
            </Text>
            {amount.captions?.map((caption) => (
              <Text key={caption} variant="caption" color="textSecondary" align={align} isAmount>
                {caption}
              </Text>
            ))}
          </View>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  stack: { flex: 1 },
  text: { flexGrow: 1, flexBasis: 96 },
  amount: { maxWidth: '100%' },
});
