import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { CONTENT_COLUMN, CORNER, GUTTER, SPACE } from '@/constants/layout';
import { GREEK_FONT, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/contexts/ThemeContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_ANSWER_LENGTH, type FieldState } from '@/lib/typing/keyboard';

import { CARD_TEXT_INSET } from './cardLayout';
import { useSingleLineGreekStyle } from './useSingleLineGreekStyle';

const INPUT_HEIGHT = 52;

interface AnswerFieldProps {
  ref: Ref<TextInput>;
  field: FieldState;
  /** Shown before the text, and not editable. */
  particle: string | null;
  errorMessage: string | null;
  usesSystemKeyboard: boolean;
  onChange: (changes: Partial<FieldState>) => void;
  onSubmit: () => void;
}

export function AnswerField({
  ref,
  field,
  particle,
  errorMessage,
  usesSystemKeyboard,
  onChange,
  onSubmit,
}: AnswerFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const visibleText = particle ? `${particle} ${field.text}` : field.text;
  // A line height misaligns the text of a single-line input on iOS, so only the size is applied.
  const { fontSize } = useSingleLineGreekStyle(visibleText, 'title', CARD_TEXT_INSET);

  return (
    <View style={styles.container}>
      <View style={[styles.field, errorMessage !== null && styles.invalidField]}>
        {particle && (
          <View style={styles.particle}>
            <GreekText
              color="accent"
              maxFontSizeMultiplier={MAX_FONT_SCALE.content}
              style={{ fontSize }}
            >
              {particle}
            </GreekText>
          </View>
        )}
        <TextInput
          // iOS keeps its keyboard open when a focused input turns showSoftInputOnFocus off.
          key={String(usesSystemKeyboard)}
          ref={ref}
          aria-label="Your answer"
          value={field.text}
          selection={field.selection}
          onChangeText={(text) => onChange({ text })}
          onSelectionChange={(event) => onChange({ selection: event.nativeEvent.selection })}
          onSubmitEditing={onSubmit}
          showSoftInputOnFocus={usesSystemKeyboard}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableKeyboardShortcuts
          enterKeyHint="done"
          submitBehavior="submit"
          maxLength={MAX_ANSWER_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          selectionColor={colors.accent}
          style={[styles.input, { fontSize, textAlign: particle ? 'left' : 'center' }]}
        />
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <ThemedText
      role="alert"
      variant="captionEmphasis"
      color="red"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
    >
      {message}
    </ThemedText>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    ...CONTENT_COLUMN,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.sm,
    gap: SPACE.xs,
  },
  field: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: CORNER.button,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.red },
  particle: {
    paddingHorizontal: SPACE.md,
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  input: {
    paddingHorizontal: SPACE.md,
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    fontFamily: GREEK_FONT.regular,
    color: colors.textPrimary,
  },
}));
