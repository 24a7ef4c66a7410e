import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BaseButton } from 'react-native-gesture-handler';

import type { ColorName } from '@/constants/colors';
import { CORNER, SPACE } from '@/constants/layout';
import { INACTIVE_OPACITY, PRESSED_OPACITY, PRESSED_SCALE } from '@/constants/motion';
import { useColors } from '@/contexts/ThemeContext';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { containsGreek } from '@/lib/text/scripts';

const KEY_HEIGHT = { regular: 44, short: 40 };

interface KeyProps {
  /** Read by VoiceOver. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** The key's share of its row, relative to a letter key. */
  flex?: number;
  background?: ColorName;
  disabled?: boolean;
  isSelected?: boolean;
  children: ReactNode;
}

/**
 * A keyboard key, whose touch area includes the gaps around it. It is a non-exclusive `BaseButton`
 * because `Pressable` ignores a touch that begins before the previous one ends, as in two-thumb typing.
 */
export function Key({
  label,
  onPress,
  onLongPress,
  flex = 1,
  background = 'raised',
  disabled = false,
  isSelected = false,
  children,
}: KeyProps): ReactNode {
  const colors = useColors();
  const height = KEY_HEIGHT[useIsShortWindow() ? 'short' : 'regular'];
  const [isPressed, setIsPressed] = useState(false);

  return (
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityLanguage={containsGreek(label) ? 'el' : undefined}
      accessibilityState={{ disabled, selected: isSelected }}
      exclusive={false}
      enabled={!disabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onActiveStateChange={setIsPressed}
      style={{ flex }}
    >
      <View
        style={[
          styles.keycap,
          { height, backgroundColor: colors[background], boxShadow: `0 1.5px 0 ${colors.shadow}` },
          isPressed && styles.pressed,
          disabled && styles.disabled,
        ]}
      >
        {children}
      </View>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  keycap: {
    marginHorizontal: 2.5,
    marginVertical: SPACE.xs,
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY, transform: [{ scale: PRESSED_SCALE }] },
  disabled: { opacity: INACTIVE_OPACITY },
});
