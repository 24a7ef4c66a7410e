import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { INACTIVE_OPACITY, PRESSED_OPACITY, PRESSED_SCALE } from '@/constants/motion';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** A control with its own background scales; a row or a bare label dims. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactNode {
  const pressedStyle = styles[useReducedMotion() ? 'dim' : feedback];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scale: { transform: [{ scale: PRESSED_SCALE }] },
  dim: { opacity: PRESSED_OPACITY },
  disabled: { opacity: INACTIVE_OPACITY },
});
