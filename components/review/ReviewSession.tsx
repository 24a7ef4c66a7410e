import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DelayedSpinner } from '@/components/ui/DelayedSpinner';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { Language } from '@/lib/grammar/categories';
import type { CardQueue } from '@/lib/queue/cardQueue';
import { createSessionStore } from '@/stores/sessionStore';

import { FlashcardTurn } from './FlashcardTurn';
import { SessionEnd } from './SessionEnd';
import { SessionHeader } from './SessionHeader';
import { useDoubleTapGuard } from './useDoubleTapGuard';

interface ReviewSessionProps {
  /** Called once, when the session starts. */
  createQueue: (language: Language) => CardQueue;
}

export function ReviewSession({ createQueue }: ReviewSessionProps): ReactNode {
  const runtime = useRuntime();
  // A sync can change the active language; a session keeps the one that it started with.
  const [language] = useState(runtime.settingsStore.getState().settings.activeLang);
  const [store] = useState(() => createSessionStore(runtime, createQueue(language)));
  const session = useStore(store);
  const { turn, isComplete, reviews, failure, loadNextCard, submitGrade } = session;
  const guardTap = useDoubleTapGuard();
  const goBack = useGoBack();

  useEffect(() => {
    void loadNextCard();
  }, [loadNextCard]);

  function renderBody(): ReactNode {
    if (turn) {
      return (
        <FlashcardTurn
          key={turn.turnNumber}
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
        {renderBody()}
      </Screen>
    </ThemeProvider>
  );
}
