import { useWindowDimensions, type TextStyle } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { GREEK_STYLES, MAX_FONT_SCALE } from '@/constants/typography';
import { estimateGreekWidth } from '@/lib/text/greekTextWidth';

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
  const scaledFontSize = fontSize * Math.min(fontScale, MAX_FONT_SCALE.content);
  const wordWidth = Math.max(
    ...text.split(' ').map((word) => estimateGreekWidth(word, scaledFontSize)),
  );
  const scale = Math.min(1, (Math.min(width, MAX_CONTENT_WIDTH) - horizontalInset) / wordWidth);
  return { fontSize: Math.floor(fontSize * scale), lineHeight: Math.ceil(lineHeight * scale) };
}
