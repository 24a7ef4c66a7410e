import { createStore, type StoreApi } from 'zustand';

import { saveReview, undoReview, type SavedReview } from '@/lib/cards/reviews';
import type { SessionReview } from '@/lib/cards/sessionSummary';
import { readStudyCard, type StudyCard } from '@/lib/cards/studyCard';
import { readIsSuspended } from '@/lib/cards/suspensions';
import type { CardQueue, QueueCounts } from '@/lib/queue/cardQueue';
import type { Grade } from '@/lib/scheduling/card';

import type { AppRuntime } from './appRuntime';

/** One display of a card. A card that returns in the same session gets a new `turnNumber`. */
export interface Turn extends StudyCard {
  turnNumber: number;
  counts: QueueCounts;
  shownAt: Date;
}

interface SessionFailure {
  operation: 'load' | 'grade' | 'undo';
  retry: () => Promise<void>;
}

export interface SessionState {
  /** Null before the first card is loaded, after a failed load, and when the session is complete. */
  turn: Turn | null;
  isComplete: boolean;
  /** The session's grades, oldest first, without undone ones. */
  reviews: (SessionReview & SavedReview)[];
  failure: SessionFailure | null;
  loadNextCard: () => Promise<void>;
  submitGrade: (grade: Grade, typed: string | null) => Promise<void>;
  undoLastGrade: () => Promise<void>;
  /** Moves on without a grade if the displayed card's lemma has been suspended. */
  skipSuspendedCard: () => Promise<void>;
}

export function createSessionStore(runtime: AppRuntime, queue: CardQueue): StoreApi<SessionState> {
  const { database, services, settingsStore } = runtime;
  let turnCount = 0;
  let isBusy = false;

  return createStore<SessionState>((set, get) => {
    /** Runs `action` unless another is running, and records its failure with a way to retry. */
    async function runOperation(
      operation: SessionFailure['operation'],
      action: () => Promise<void>,
    ): Promise<void> {
      if (isBusy) return;
      isBusy = true;
      try {
        await action();
      } catch {
        set({ failure: { operation, retry: () => runOperation(operation, action) } });
      } finally {
        isBusy = false;
      }
    }

    /** Never rejects: it follows a committed write, which a retry must not repeat. */
    async function showCard(
      reviews: SessionState['reviews'],
      requestedFormId?: string,
    ): Promise<void> {
      try {
        const now = services.getNow();
        const head = await queue.readHead(
          now,
          reviews.map((review) => review.form.id),
        );
        const formId = requestedFormId ?? head.formId;
        const studyCard = formId === null ? null : await readStudyCard(database, formId);
        turnCount += 1;
        const turn = studyCard && {
          ...studyCard,
          turnNumber: turnCount,
          counts: head.counts,
          shownAt: now,
        };
        set({ reviews, turn, isComplete: turn === null, failure: null });
      } catch {
        const failure: SessionFailure = { operation: 'load', retry: get().loadNextCard };
        set({ reviews, turn: null, isComplete: false, failure });
      }
    }

    async function saveGrade(grade: Grade, typed: string | null): Promise<void> {
      const { turn, reviews } = get();
      if (turn === null) return;
      const now = services.getNow();
      const { retention, weights } = settingsStore.getState().settings;
      const review = { logId: services.createUuid(), formId: turn.form.id, grade, typed };
      const savedReview = await saveReview(database, review, { now, retention, weights });
      const durationMs = now.getTime() - turn.shownAt.getTime();
      await showCard([...reviews, { ...savedReview, form: turn.form, grade, durationMs }]);
    }

    async function revertLastGrade(): Promise<void> {
      const { reviews } = get();
      const lastReview = reviews.at(-1);
      if (lastReview === undefined) return;
      await undoReview(database, lastReview, services.getNow());
      await showCard(reviews.slice(0, -1), lastReview.form.id);
    }

    async function replaceSuspendedCard(): Promise<void> {
      const { turn, reviews } = get();
      if (turn && (await readIsSuspended(database, turn.lemma.id))) await showCard(reviews);
    }

    return {
      turn: null,
      isComplete: false,
      reviews: [],
      failure: null,
      loadNextCard: () => runOperation('load', () => showCard(get().reviews)),
      submitGrade: (grade, typed) => runOperation('grade', () => saveGrade(grade, typed)),
      undoLastGrade: () => runOperation('undo', revertLastGrade),
      skipSuspendedCard: () => runOperation('load', replaceSuspendedCard),
    };
  });
}
