import type { Language } from '@/lib/grammar/categories';

type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#f3f5f6',
  surface: '#ffffff',
  /** A control that sits on `fill`: the selected segment, a keyboard key. */
  raised: '#ffffff',
  fill: '#e7ebed',
  border: '#dfe3e6',
  shadow: '#20262a14',
  thumb: '#ffffff',
  textPrimary: '#20262a',
  textSecondary: '#5a6369',
  /** Below 4.5:1 contrast, so only for chevrons and zero counts. */
  textTertiary: '#a9b1b6',
  textOnAccent: '#ffffff',
  red: '#b93730',
  redTint: '#fcebe9',
  orange: '#9c5708',
  orangeTint: '#fcf0e0',
  green: '#197545',
  greenTint: '#e4f3ea',
  blue: '#2767a3',
  blueTint: '#e6eff8',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#000000',
  surface: '#171b1d',
  raised: '#363e43',
  fill: '#22282b',
  border: '#2b3236',
  shadow: '#00000066',
  thumb: '#ffffff',
  textPrimary: '#eef1f2',
  textSecondary: '#a3acb1',
  textTertiary: '#586166',
  textOnAccent: '#07110f',
  red: '#f27a70',
  redTint: '#381c1a',
  orange: '#e8a04c',
  orangeTint: '#362715',
  green: '#4cc482',
  greenTint: '#143021',
  blue: '#6cade6',
  blueTint: '#16283a',
};

interface AccentColors {
  accent: string;
  accentTint: string;
}

const ACCENT_COLORS: Record<ColorScheme, Record<Language, AccentColors>> = {
  light: {
    modern: { accent: '#0a766b', accentTint: '#e0f2ef' },
    ancient: { accent: '#7b3577', accentTint: '#f4e8f3' },
  },
  dark: {
    modern: { accent: '#3cc0b0', accentTint: '#10302c' },
    ancient: { accent: '#d99ad4', accentTint: '#361d35' },
  },
};

export type Colors = typeof LIGHT_COLORS & AccentColors;
export type ColorName = keyof Colors;

/** The accent shows the language. */
export const PALETTES: Record<ColorScheme, Record<Language, Colors>> = {
  light: {
    modern: { ...LIGHT_COLORS, ...ACCENT_COLORS.light.modern },
    ancient: { ...LIGHT_COLORS, ...ACCENT_COLORS.light.ancient },
  },
  dark: {
    modern: { ...DARK_COLORS, ...ACCENT_COLORS.dark.modern },
    ancient: { ...DARK_COLORS, ...ACCENT_COLORS.dark.ancient },
  },
};

export const QUEUE_COLORS = { new: 'blue', learning: 'orange', due: 'green' } as const;
