import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/language';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useTheme';

/** Excludes the diagonal arrows: mirrored, one resembles the Arabic negation لا. */
const DIRECTIONAL_ICONS = new Set([ChevronLeft, ChevronRight, LogOut, Reply, Send, Undo2]);

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. Directional icons mirror with the layout. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
