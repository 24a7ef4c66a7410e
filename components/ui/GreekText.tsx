import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { GREEK_FONT, GREEK_STYLES, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

export interface GreekTextProps extends TextProps {
  /** Without a variant, the text takes the size of the text that contains it. */
  variant?: keyof typeof GREEK_STYLES;
  weight?: keyof typeof GREEK_FONT;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Greek text, in Noto Serif and marked as Greek for VoiceOver. */
export function GreekText({
  variant,
  weight = 'regular',
  color = 'textPrimary',
  align,
  style,
  ...props
}: GreekTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      accessibilityLanguage="el"
      maxFontSizeMultiplier={variant && MAX_FONT_SCALE.content}
      style={[
        variant && GREEK_STYLES[variant],
        { fontFamily: GREEK_FONT[weight], color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
