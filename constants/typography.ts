import type { TextStyle } from 'react-native';

/** English, in the system font. */
export const TEXT_STYLES = {
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '600', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  callout: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyEmphasis: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionEmphasis: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const GREEK_FONT = { regular: 'NotoSerif-Regular', semibold: 'NotoSerif-SemiBold' } as const;

/** Greek. Each line height is at least 1.4 times the size, or iOS clips stacked diacritics. */
export const GREEK_STYLES = {
  answer: { fontSize: 48, lineHeight: 68 },
  prompt: { fontSize: 38, lineHeight: 54 },
  title: { fontSize: 30, lineHeight: 42 },
  list: { fontSize: 21, lineHeight: 30 },
  grid: { fontSize: 18, lineHeight: 26 },
  caption: { fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

/** The limits of Dynamic Type: for content, and for bars whose items must stay on one line. */
export const MAX_FONT_SCALE = { content: 2, bar: 1.3 } as const;

export const NO_BREAK_SPACE = '\u00A0';
