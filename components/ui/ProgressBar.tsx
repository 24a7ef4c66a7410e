import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CORNER } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by VoiceOver. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: CORNER.pill, overflow: 'hidden' },
});
