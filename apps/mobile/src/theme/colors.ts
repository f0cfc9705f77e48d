const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEAE3',
  border: '#E2E0D8',
  text: '#14201B',
  textSecondary: '#59635E',
  primary: '#0B6B4F',
  onPrimary: '#FFFFFF',
  primaryMuted: '#E0F0E8',
  warning: '#8F5400',
  warningMuted: '#FBEFD6',
  danger: '#B3261E',
  dangerMuted: '#FCE7E4',
  payable: '#5B46B8',
  payableMuted: '#ECE8FB',
  scrim: '#0D121099',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0D1210',
  surface: '#18201C',
  surfaceMuted: '#232D28',
  border: '#2B3631',
  text: '#EFF3F0',
  textSecondary: '#A0ADA6',
  primary: '#63D6A7',
  onPrimary: '#06281C',
  primaryMuted: '#14352A',
  warning: '#F2BC62',
  warningMuted: '#372A12',
  danger: '#FF8F85',
  dangerMuted: '#3D1D1A',
  payable: '#B7A8FF',
  payableMuted: '#29234A',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Each pair has a contrast of at least 5:1 in both schemes. */
export const TINTS = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  payable: { foreground: 'payable', background: 'payableMuted' },
} as const satisfies Record<string, ColorPair>;
export type Tint = keyof typeof TINTS;
