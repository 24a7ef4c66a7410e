import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { BUTTON_HEIGHT, CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/createStylesHook';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'textOnAccent',
  outlined: 'accent',
  danger: 'textOnAccent',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Replaces `label` for VoiceOver, where the label is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  style,
  accessibilityLabel,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const isText = variant === 'text';
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      feedback={isText ? 'dim' : 'scale'}
      style={[styles.base, styles[variant], style]}
      {...props}
    >
      {icon && <Icon glyph={icon} color={color} size={isText ? 'small' : 'row'} />}
      <ThemedText
        variant={isText ? 'bodyEmphasis' : 'heading'}
        color={color}
        align="center"
        maxFontSizeMultiplier={isText ? MAX_FONT_SCALE.bar : MAX_FONT_SCALE.content}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  base: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.red },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
}));
