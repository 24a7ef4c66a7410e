import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GreekText } from '@/components/ui/GreekText';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { CONTENT_COLUMN, SPACE } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { Language } from '@/lib/grammar/categories';
import {
  applyKeystroke,
  EMPTY_FIELD,
  LETTER_ROWS,
  type FieldState,
  type Keystroke,
} from '@/lib/typing/keyboard';

import { Key } from './Key';
import { LetterKeys } from './LetterKeys';
import { MarkKeys } from './MarkKeys';

interface GreekKeyboardProps {
  language: Language;
  field: FieldState;
  /** Above the system keyboard, only one row remains: the diacritics, the switch key and Check. */
  isCollapsed: boolean;
  onEdit: (updateField: (field: FieldState) => FieldState) => void;
  onSwitchKeyboard: () => void;
  onCheck: () => void;
}

export function GreekKeyboard({
  language,
  field,
  isCollapsed,
  onEdit,
  onSwitchKeyboard,
  onCheck,
}: GreekKeyboardProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  const sendKeystroke = useCallback(
    (keystroke: Keystroke) => onEdit((currentField) => applyKeystroke(currentField, keystroke)),
    [onEdit],
  );

  const markKeys = (
    <MarkKeys
      language={language}
      field={field}
      showsNames={language === 'modern' && !isCollapsed}
      onToggle={(mark) => sendKeystroke({ kind: 'mark', mark })}
    />
  );

  const checkKey = (
    <Key label="Check" flex={isCollapsed ? 2 : 3} background="accent" onPress={onCheck}>
      <ThemedText
        variant={isCollapsed ? 'bodyEmphasis' : 'heading'}
        color="textOnAccent"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      >
        Check
      </ThemedText>
    </Key>
  );

  return (
    <View style={[styles.keyboard, { paddingBottom: bottom + SPACE.xs }]}>
      {isCollapsed ? (
        <View style={styles.row}>
          <Key label="Use the Greek keys" flex={1.3} onPress={onSwitchKeyboard}>
            <GreekText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
              αβγ
            </GreekText>
          </Key>
          {markKeys}
          {checkKey}
        </View>
      ) : (
        <>
          <View style={styles.row}>{markKeys}</View>
          <View style={styles.row}>
            <LetterKeys letters={LETTER_ROWS.top} onKeystroke={sendKeystroke} />
          </View>
          <View style={styles.row}>
            <LetterKeys letters={LETTER_ROWS.middle} onKeystroke={sendKeystroke} />
          </View>
          <View style={styles.row}>
            <LetterKeys letters={LETTER_ROWS.bottom} onKeystroke={sendKeystroke} />
            <Key
              label="Delete"
              flex={2}
              onPress={() => sendKeystroke({ kind: 'backspace' })}
              onLongPress={() => onEdit(() => EMPTY_FIELD)}
            >
              <Icon glyph={Delete} size="bar" color="textPrimary" />
            </Key>
          </View>
          <View style={styles.row}>
            <Key label="Use the system keyboard" flex={2} onPress={onSwitchKeyboard}>
              <Icon glyph={Keyboard} size="bar" color="textPrimary" />
            </Key>
            <Key
              label="Space"
              flex={4}
              onPress={() => sendKeystroke({ kind: 'character', character: ' ' })}
            >
              <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>space</ThemedText>
            </Key>
            {checkKey}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keyboard: { paddingTop: SPACE.xs, paddingHorizontal: SPACE.xs / 2, backgroundColor: colors.fill },
  row: { ...CONTENT_COLUMN, flexDirection: 'row' },
}));
