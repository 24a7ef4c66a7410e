import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** English text, in the system font. */
export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
