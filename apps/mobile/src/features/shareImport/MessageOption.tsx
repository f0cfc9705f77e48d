import type { CapturedMessage } from '@iou/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../i18n/language';
import { SPACING } from '../../theme/metrics';

const MAX_LINE_COUNT = 5;

interface MessageOptionProps {
  message: CapturedMessage;
  isSelected: boolean;
  onSelect: (message: CapturedMessage) => void;
}

export const MessageOption = memo(function MessageOption({
  message,
  isSelected,
  onSelect,
}: MessageOptionProps): ReactNode {
  const { isolateText } = useFormatter();
  const accentColor = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(message)}>
      <Card background={isSelected ? 'primaryMuted' : 'surface'} style={styles.card}>
        <View style={styles.text}>
          {message.sender !== null && (
            <Text variant="caption" weight={700} color={accentColor} numberOfLines={1}>
              {isolateText(message.sender)}
            </Text>
          )}
          <Text numberOfLines={MAX_LINE_COUNT}>{isolateText(message.body)}</Text>
        </View>
        <Icon icon={isSelected ? CircleCheck : Circle} color={accentColor} size={22} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
