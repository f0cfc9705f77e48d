import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TINTS, type Tint } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tint = 'neutral', size = 36 }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TINTS[tint];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.47)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
