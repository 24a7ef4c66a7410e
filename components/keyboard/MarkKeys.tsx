import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/RuntimeContext';
import type { Language } from '@/lib/grammar/categories';
import { capitalizeText } from '@/lib/grammar/labels';
import { getMarkKeyState, MARK_KEYS, type FieldState } from '@/lib/typing/keyboard';
import type { Mark } from '@/lib/typing/marks';
import { getMarkName } from '@/lib/typing/names';
import { ORTHOGRAPHIES } from '@/lib/typing/spellings';

import { Key } from './Key';

interface MarkKeysProps {
  language: Language;
  field: FieldState;
  showsNames: boolean;
  onToggle: (mark: Mark) => void;
}

/** The diacritic keys. Each previews its mark on the letter before the caret. */
export function MarkKeys({ language, field, showsNames, onToggle }: MarkKeysProps): ReactNode {
  const { playHaptic } = useServices();

  return MARK_KEYS[language].map((mark) => {
    const { preview, isEnabled, isSelected } = getMarkKeyState(field, mark);
    const name = getMarkName(mark, ORTHOGRAPHIES[language]);
    const color = isSelected ? 'textOnAccent' : 'accent';
    return (
      <Key
        key={mark}
        label={capitalizeText(name)}
        background={isSelected ? 'accent' : 'raised'}
        disabled={!isEnabled}
        isSelected={isSelected}
        onPress={() => {
          playHaptic();
          onToggle(mark);
        }}
      >
        <View style={styles.content}>
          <GreekText color={color} maxFontSizeMultiplier={1} style={styles.preview}>
            {preview}
          </GreekText>
          {showsNames && (
            <ThemedText color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
              {name}
            </ThemedText>
          )}
        </View>
      </Key>
    );
  });
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  // The largest size that fits a key. At the size of the letter keys, the breathings look alike.
  preview: { fontSize: 27, lineHeight: 38 },
});
