import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '../i18n/language';
import { useServices } from '../services/useServices';
import type { ColorName } from '../theme/colors';
import type { FontWeight } from '../theme/fonts';
import { getMaxFontScale, getTextStyle, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useTheme';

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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
