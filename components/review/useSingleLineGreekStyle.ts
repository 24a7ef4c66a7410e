import type { TextStyle } from 'react-native';

import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { NO_BREAK_SPACE, type GREEK_STYLES } from '@/constants/typography';

/** Text that is longer than this does not shrink further, so that it stays legible. */
const MAX_FITTED_LENGTH = 28;

/** Like `useFittedGreekStyle`, but fits all the words of `text` on one line. */
export function useSingleLineGreekStyle(
  text: string,
  variant: keyof typeof GREEK_STYLES,
  horizontalInset: number,
): TextStyle {
  const line = text.slice(0, MAX_FITTED_LENGTH).replaceAll(' ', NO_BREAK_SPACE);
  return useFittedGreekStyle(line, variant, horizontalInset);
}
