import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '../i18n/language';
import { useServices } from '../services/useServices';
import type { ColorName } from '../theme/colors';
import type { FontWeight } from '../theme/fonts';
import { getTextStyle, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useTheme';

/** Large text is legible already, and doubling it would push out the content. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  tab: 1.3,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  fontSize?: number;
  align?: 'start' | 'center' | 'end';
  /** Uses tabular figures. */
  isAmount?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  fontSize,
  align = 'start',
  isAmount = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { locale, direction } = useLanguage();
  const { layoutDirection } = useServices();
  const textAlign = align === 'center' ? align : layoutDirection.getTextAlign(align, direction);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        getTextStyle(locale, variant, { weight, fontSize }),
        { color: colors[color], textAlign },
        isAmount && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
