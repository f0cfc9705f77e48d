import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  /** The diameter of the circle. The touch target is never below 44 points. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  size = MIN_TOUCH_SIZE,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { handlePress } = usePendingPress(onPress);
  return (
    <Touchable aria-label={label} onPress={handlePress} style={[styles.centered, styles.target]}>
      <View
        style={[
          styles.centered,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        <Icon icon={icon} color={color} size={size < MIN_TOUCH_SIZE ? 18 : 20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
