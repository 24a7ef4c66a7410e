import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';
import { createStylesHook } from '@/hooks/createStylesHook';

import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A selected `checkbox` chip shows a check mark. A `radio` chip is one of an exclusive set. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      feedback="scale"
      style={styles.touchArea}
      onPress={() => {
        playHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isSelected && role === 'checkbox' && <Icon glyph={Check} size="small" />}
        <ThemedText
          variant={isSelected ? 'bodyEmphasis' : 'body'}
          color={isSelected ? 'accent' : 'textPrimary'}
        >
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: { paddingVertical: SPACE.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACE.xs,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
