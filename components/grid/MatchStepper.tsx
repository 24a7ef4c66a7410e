import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import type { Form } from '@/lib/lexicon/forms';

interface MatchStepperProps {
  markedForms: Form[];
  selectedForm: Form | undefined;
  onSelect: (form: Form | undefined) => void;
}

/** Steps through the marked cells, which can be too far apart to be on screen together. */
export function MatchStepper({
  markedForms,
  selectedForm,
  onSelect,
}: MatchStepperProps): ReactNode {
  const matchCount = markedForms.length;
  const index = markedForms.findIndex((form) => form === selectedForm);
  const nextIndex = (index + 1) % matchCount;
  return (
    <Touchable
      aria-label={`Show match ${nextIndex + 1} of ${matchCount}`}
      style={styles.button}
      onPress={() => onSelect(markedForms[nextIndex])}
    >
      <ThemedText variant="captionEmphasis" color="accent" maxFontSizeMultiplier={1}>
        {index < 0 ? `${matchCount} found` : `${index + 1} of ${matchCount}`}
      </ThemedText>
      <Icon glyph={ChevronRight} size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
