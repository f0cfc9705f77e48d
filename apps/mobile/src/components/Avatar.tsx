import { getInitials, normalizeText } from '@iou/core';
import type { LucideIcon } from 'lucide-react-native';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TINTS, type Tint } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TINTS: Tint[] = ['primary', 'payable', 'warning', 'danger'];

function getNameTint(name: string): Tint {
  const codePointSum = Array.from(normalizeText(name)).reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return NAME_TINTS[codePointSum % NAME_TINTS.length] ?? 'neutral';
}

interface AvatarProps {
  name: string;
  size?: number;
  /** A small icon on the lower corner. */
  badgeIcon?: LucideIcon;
}

export function Avatar({ name, size = 44, badgeIcon }: AvatarProps): ReactNode {
  const colors = useColors();
  const initials = getInitials(name);
  const { foreground, background } = TINTS[initials ? getNameTint(name) : 'neutral'];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initials ? (
        <Text
          variant="strong"
          fontSize={Math.round(size * 0.36)}
          color={foreground}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={User} color={foreground} />
      )}
      {badgeIcon && (
        <View style={[styles.circle, styles.badge, { backgroundColor: colors.surface }]}>
          <Icon icon={badgeIcon} color="textSecondary" size={13} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  badge: { position: 'absolute', end: -5, bottom: -5, width: 22, height: 22 },
});
