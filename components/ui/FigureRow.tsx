import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';

import { ThemedText } from './ThemedText';

interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** Large numbers side by side, each above its label. */
export function FigureRow({ figures, align }: { figures: Figure[]; align?: 'center' }): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <ThemedText variant="figure" color={color} align={align} maxFontSizeMultiplier={1}>
            {value}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="textSecondary"
            align={align}
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
          >
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: SPACE.sm },
  figure: { flex: 1 },
});
