import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { GreekKeyboard } from '@/components/keyboard/GreekKeyboard';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';
import { findInputError } from '@/lib/typing/inputError';
import { EMPTY_FIELD, type FieldState } from '@/lib/typing/keyboard';
import { getParticle } from '@/lib/typing/particle';
import type { Turn } from '@/stores/sessionStore';

import { AnswerField } from './AnswerField';
import type { TapGuard } from './useDoubleTapGuard';
import { useTurnState } from './useTurnState';

interface AnswerEditorProps {
  turn: Turn;
  /** A closed editor takes no space, and keeps its keys mounted for the next card. */
  isOpen: boolean;
  guardTap: TapGuard;
  /** Called only with text that can be graded. */
  onSubmit: (typed: string) => void;
}

/** The answer field and the keyboard that edits it. */
export function AnswerEditor({ turn, isOpen, guardTap, onSubmit }: AnswerEditorProps): ReactNode {
  const usesSystemKeyboard = useSetting('keyboard') === 'system';
  const updateSetting = useUpdateSetting();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const [field, setField] = useTurnState(turn, EMPTY_FIELD);
  // After the first rejection, the message follows the text until the learner has corrected it.
  const [wasRejected, setWasRejected] = useTurnState(turn, false);
  const inputError = findInputError(field.text);
  // The mark keys are cleared in the background after the editor closes, not with the next card.
  const wasOpen = useDeferredValue(isOpen);

  useEffect(() => {
    if (isScreenFocused) inputRef.current?.focus();
  }, [isScreenFocused]);

  function editField(updateField: (field: FieldState) => FieldState): void {
    setField(updateField);
    inputRef.current?.focus();
  }

  function submitText(): void {
    if (inputError === null) onSubmit(field.text);
    else setWasRejected(true);
  }

  function switchKeyboard(): void {
    void updateSetting('keyboard', usesSystemKeyboard ? 'inApp' : 'system');
  }

  return (
    <>
      {isOpen && (
        <AnswerField
          ref={inputRef}
          field={field}
          particle={getParticle(turn.form.text)}
          errorMessage={wasRejected ? inputError : null}
          usesSystemKeyboard={usesSystemKeyboard}
          onChange={(changes) => setField((currentField) => ({ ...currentField, ...changes }))}
          onSubmit={submitText}
        />
      )}
      <View collapsable={false} aria-hidden={!isOpen} style={!isOpen && styles.closed}>
        <GreekKeyboard
          language={turn.lemma.language}
          field={wasOpen ? field : EMPTY_FIELD}
          isCollapsed={usesSystemKeyboard}
          onEdit={editField}
          onSwitchKeyboard={() => guardTap(switchKeyboard)}
          onCheck={() => guardTap(submitText)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ closed: { height: 0, overflow: 'hidden' } });
