import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { CORNER, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/RuntimeContext';
import { useColors } from '@/contexts/ThemeContext';
import { useSetting } from '@/hooks/useSettings';
import { Grade, GRADES, type Card } from '@/lib/scheduling/card';
import { formatInterval } from '@/lib/scheduling/dueText';
import { gradeCard } from '@/lib/scheduling/scheduler';

export const GRADE_BUTTON_HEIGHT = 56;

const APPEARANCES: Record<Grade, { label: string; color: ColorName; tint: ColorName }> = {
  [Grade.Again]: { label: 'Again', color: 'red', tint: 'redTint' },
  [Grade.Hard]: { label: 'Hard', color: 'orange', tint: 'orangeTint' },
  [Grade.Good]: { label: 'Good', color: 'green', tint: 'greenTint' },
  [Grade.Easy]: { label: 'Easy', color: 'blue', tint: 'blueTint' },
};

interface GradeButtonsProps {
  card: Card;
  /** The button of this grade is filled. */
  proposedGrade?: Grade;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, proposedGrade, onGrade }: GradeButtonsProps): ReactNode {
  const colors = useColors();
  const { getNow, playHaptic } = useServices();
  const [now] = useState(getNow);
  const retention = useSetting('retention');
  const weights = useSetting('weights');

  return (
    <View style={styles.row}>
      {GRADES.map((grade) => {
        const { label, color, tint } = APPEARANCES[grade];
        const isProposed = grade === proposedGrade;
        const textColor = isProposed ? 'textOnAccent' : color;
        const interval = formatInterval(gradeCard(card, grade, { now, retention, weights }), now);
        return (
          <Touchable
            key={grade}
            aria-label={`${label}, ${interval}${isProposed ? ', suggested' : ''}`}
            feedback="scale"
            style={[styles.button, { backgroundColor: colors[isProposed ? color : tint] }]}
            onPress={() => {
              playHaptic();
              onGrade(grade);
            }}
          >
            <ThemedText
              variant="caption"
              color={textColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {interval}
            </ThemedText>
            <ThemedText
              variant="bodyEmphasis"
              color={textColor}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: {
    flex: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    borderRadius: CORNER.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
