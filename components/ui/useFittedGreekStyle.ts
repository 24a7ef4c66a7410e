import { useWindowDimensions, type TextStyle } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { GREEK_STYLES, MAX_FONT_SCALE } from '@/constants/typography';

/** An upper estimate of the mean width of a Noto Serif Greek letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;

/**
 * Returns the style of `variant`, reduced until the longest word of `text` fits on one line, so
 * that a word is never broken. `horizontalInset` is the part of the content column that the text
 * cannot use.
 */
export function useFittedGreekStyle(
  text: string,
  variant: keyof typeof GREEK_STYLES,
  horizontalInset: number,
): TextStyle {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = GREEK_STYLES[variant];
  const letterCount = Math.max(...text.split(' ').map((word) => word.length));
  const wordWidth =
    letterCount * LETTER_WIDTH_RATIO * fontSize * Math.min(fontScale, MAX_FONT_SCALE.content);
  const scale = Math.min(1, (Math.min(width, MAX_CONTENT_WIDTH) - horizontalInset) / wordWidth);
  return { fontSize: Math.floor(fontSize * scale), lineHeight: Math.ceil(lineHeight * scale) };
}
