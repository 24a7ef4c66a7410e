import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BarButtonProps {
  icon: LucideIcon;
  /** Read by VoiceOver. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

/** A button that shows only an icon. */
export function BarButton({ icon, label, color, ...props }: BarButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon glyph={icon} size="bar" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
