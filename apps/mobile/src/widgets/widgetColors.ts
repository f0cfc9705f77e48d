import type { Urgency } from '@iou/core';
import type { HexColor } from 'react-native-android-widget';
import { COLORS, type ColorName, type ColorScheme } from '../theme/colors';

export interface WidgetColors {
  surface: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  primary: HexColor;
  urgency: Record<Urgency, HexColor>;
}

export type WidgetColorSchemes = Record<ColorScheme, WidgetColors>;

function getWidgetColors(colorScheme: ColorScheme): WidgetColors {
  const colors = COLORS[colorScheme] as Record<ColorName, HexColor>;
  const { surface, text, textSecondary, primary, warning, danger } = colors;
  return { surface, text, textSecondary, primary, urgency: { normal: text, warning, danger } };
}

export const WIDGET_COLOR_SCHEMES: WidgetColorSchemes = {
  light: getWidgetColors('light'),
  dark: getWidgetColors('dark'),
};
