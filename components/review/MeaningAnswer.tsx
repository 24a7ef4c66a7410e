import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';

/** Splits "with (+ gen.)" before the case that a preposition takes. */
const CASE_NOTE_START = /(?= \()/;

/** The meaning of an uninflected word, one sense a line. */
export function MeaningAnswer({ ref, gloss }: { ref: Ref<View>; gloss: string }): ReactNode {
  const senses = gloss.split(', ');
  return (
    <View ref={ref} accessible aria-label={`Answer: ${gloss}`} style={styles.senses}>
      {senses.map((sense) => {
        const [meaning, caseNote] = sense.split(CASE_NOTE_START);
        return (
          <ThemedText key={sense} variant={senses.length > 2 ? 'title' : 'figure'} align="center">
            {meaning}
            <ThemedText variant="heading" color="textSecondary">
              {caseNote}
            </ThemedText>
          </ThemedText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ senses: { gap: SPACE.xs } });
