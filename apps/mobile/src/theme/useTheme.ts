import { createRequiredContext } from '../services/createRequiredContext';
import { COLORS, type Colors, type ColorScheme } from './colors';

export const [ColorSchemeProvider, useAppColorScheme] =
  createRequiredContext<ColorScheme>('ColorSchemeProvider');

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}
