import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/RuntimeContext';
import { createStylesHook } from '@/hooks/createStylesHook';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const MIN_SEGMENT_WIDTH = 72;

interface SegmentedControlProps<Value extends string> {
  /** Read by VoiceOver. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();

  function selectValue(value: Value): void {
    if (value === selectedValue) return;
    playHaptic();
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <ThemedText
                variant="captionEmphasis"
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn shorter than the touch areas, which keep the minimum height.
const useStyles = createStylesHook((colors) => ({
  // Without an exact height, Yoga widens a row of growing children to all the available width.
  control: { height: MIN_TOUCH_SIZE, flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: 0,
    right: 0,
    borderRadius: CORNER.control + TRACK_PADDING,
    backgroundColor: colors.fill,
  },
  touchArea: { flexGrow: 1, minWidth: MIN_SEGMENT_WIDTH, paddingVertical: 2 * TRACK_PADDING },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
