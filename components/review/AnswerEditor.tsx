import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { GreekKeyboard } from '@/components/keyboard/GreekKeyboard';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';
import type { StudyCard } from '@/lib/cards/studyCard';
import { findInputError } from '@/lib/typing/inputError';
import { EMPTY_FIELD, type FieldState } from '@/lib/typing/keyboard';
import { getParticle } from '@/lib/typing/particle';

import { AnswerField } from './AnswerField';
import type { TapGuard } from './useDoubleTapGuard';

interface AnswerEditorProps {
  studyCard: StudyCard;
  guardTap: TapGuard;
  /** Called only with text that can be graded. */
  onSubmit: (typed: string) => void;
}

/** The answer field and the keyboard that edits it. */
export function AnswerEditor({ studyCard, guardTap, onSubmit }: AnswerEditorProps): ReactNode {
  const usesSystemKeyboard = useSetting('keyboard') === 'system';
  const updateSetting = useUpdateSetting();
  const isScreenFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const [field, setField] = useState(EMPTY_FIELD);
  // After the first rejection, the message follows the text until the learner has corrected it.
  const [wasRejected, setWasRejected] = useState(false);
  const inputError = findInputError(field.text);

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
      <AnswerField
        ref={inputRef}
        field={field}
        particle={getParticle(studyCard.form.text)}
        errorMessage={wasRejected ? inputError : null}
        usesSystemKeyboard={usesSystemKeyboard}
        onChange={(changes) => setField((currentField) => ({ ...currentField, ...changes }))}
        onSubmit={submitText}
      />
      <GreekKeyboard
        language={studyCard.lemma.language}
        field={field}
        isCollapsed={usesSystemKeyboard}
        onEdit={editField}
        onSwitchKeyboard={() => guardTap(switchKeyboard)}
        onCheck={() => guardTap(submitText)}
      />
    </>
  );
}
