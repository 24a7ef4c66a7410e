import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

import { ThemedText } from './ThemedText';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps {
  title: string;
  /** The selectable values, ascending. */
  steps: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  description?: string;
  /** Called when a drag ends, and for each VoiceOver adjustment. */
  onChange: (value: number) => void;
}

export function SliderRow({
  title,
  steps,
  value,
  formatValue,
  description,
  onChange,
}: SliderRowProps): ReactNode {
  const colors = useColors();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const valueIndex = steps.findIndex((step) => step >= value);
  const displayedValue = draggedIndex === null ? value : (steps[draggedIndex] ?? value);

  function commitIndex(index: number): void {
    setDraggedIndex(null);
    onChange(steps[index] ?? value);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    commitIndex(valueIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  // The row is the accessible element, because the native slider would announce a step index.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuetext={formatValue(displayedValue)}
      accessibilityHint={description}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
      <View style={styles.labels}>
        <ThemedText>{title}</ThemedText>
        <ThemedText variant="bodyEmphasis" color="accent">
          {formatValue(displayedValue)}
        </ThemedText>
      </View>
      <Slider
        tapToSeek
        step={1}
        maximumValue={steps.length - 1}
        value={valueIndex}
        onValueChange={setDraggedIndex}
        onSlidingComplete={commitIndex}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.thumb}
        style={styles.slider}
      />
      {description && (
        <ThemedText variant="caption" color="textSecondary" style={styles.description}>
          {description}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  slider: { height: MIN_TOUCH_SIZE },
  description: { paddingBottom: SPACE.md },
});
