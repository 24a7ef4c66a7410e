import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { Language } from '@/lib/grammar/categories';
import { isUninflected } from '@/lib/lexicon/forms';
import type { CardQueue } from '@/lib/queue/cardQueue';
import { createSessionStore } from '@/stores/sessionStore';

import { FlashcardTurn } from './FlashcardTurn';
import { SessionEnd } from './SessionEnd';
import { SessionHeader } from './SessionHeader';
import { TypingTurn } from './TypingTurn';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface ReviewSessionProps {
  /** Called once, when the session starts. */
  createQueue: (language: Language) => CardQueue;
}

export function ReviewSession({ createQueue }: ReviewSessionProps): ReactNode {
  const runtime = useRuntime();
  // A sync can change the language or the mode; a session keeps those that it started with.
  const [{ activeLang: language, mode }] = useState(runtime.settingsStore.getState().settings);
  const [store] = useState(() => createSessionStore(runtime, createQueue(language)));
  const session = useStore(store);
  const { turn, isComplete, reviews, failure, loadNextCard, submitGrade, skipSuspendedCard } =
    session;
  const guardTap = useDoubleTapGuard();
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    void loadNextCard();
  }, [loadNextCard]);
  // The learner can suspend the word on its entry, which opens above the session.
  useFocusEffect(useCallback(() => void skipSuspendedCard(), [skipSuspendedCard]));

  function renderBody(): ReactNode {
    if (turn && mode === 'type' && !isUninflected(turn.form)) {
      return (
        <TypingTurn
          turn={turn}
          guardTap={guardTap}
          onGrade={(grade, typed) => void submitGrade(grade, typed)}
        />
      );
    }
    if (turn) {
      return (
        <FlashcardTurn
          turn={turn}
          guardTap={guardTap}
          onGrade={(grade) => void submitGrade(grade, null)}
        />
      );
    }
    if (isComplete)
      return <SessionEnd language={language} reviews={reviews} onDone={() => guardTap(goBack)} />;
    return failure ? <LoadError onRetry={() => void failure.retry()} /> : <DelayedSpinner />;
  }

  return (
    <ThemeProvider language={language}>
      <Screen>
        <SessionHeader session={session} onClose={goBack} />
        {/* The body ends in the bottom inset, which the offset lets the system keyboard cover. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.body}
        >
          {renderBody()}
        </KeyboardAvoidingView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
