import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { SPACE } from '@/constants/layout';
import type { Keystroke } from '@/lib/typing/keyboard';

import { Key } from './Key';

interface LetterKeysProps {
  letters: string[];
  onKeystroke: (keystroke: Keystroke) => void;
}

/** The letter keys of one row. They do not depend on the field, so typing never renders them again. */
export const LetterKeys = memo(function LetterKeys({
  letters,
  onKeystroke,
}: LetterKeysProps): ReactNode {
  return letters.map((character) => (
    <Key
      key={character}
      label={character}
      onPress={() => onKeystroke({ kind: 'character', character })}
    >
      <GreekText maxFontSizeMultiplier={1.2} style={styles.letter}>
        {character}
      </GreekText>
    </Key>
  ));
});

const styles = StyleSheet.create({
  // Lower-case letters sit low in their line, and the margin centers them optically.
  letter: { fontSize: 23, lineHeight: 33, marginBottom: SPACE.xs },
});
