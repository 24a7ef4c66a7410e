import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The props of a `Row` or `Touchable` that leaves its role to a child, such as `GreekButtonLabel`. */
export const UNGROUPED_PROPS = { accessible: false, role: 'none' } as const;

interface GreekButtonLabelProps extends ViewProps {
  /** The action of the surrounding control. */
  onPress: () => void;
}

/**
 * The Greek part of a control that also has English text. VoiceOver speaks an element in one
 * language, so this part is the button, and the English is read separately.
 */
export function GreekButtonLabel({ onPress, ...props }: GreekButtonLabelProps): ReactNode {
  return (
    <View
      accessible
      role="button"
      accessibilityLanguage="el"
      onAccessibilityTap={onPress}
      {...props}
    />
  );
}
