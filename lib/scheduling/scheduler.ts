import { millisecondsInDay } from 'date-fns/constants';
import {
  forgetting_curve,
  fsrs,
  Rating,
  State,
  StrategyMode,
  type CardInput,
  type Grade as FsrsGrade,
} from 'ts-fsrs';

import { Grade, type Card, type CardState } from './card';
import { countStudyDaysBetween, getStudyDayStart } from './studyDay';

const FSRS_STATES: Record<CardState, State> = {
  new: State.New,
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
};

const CARD_STATES_BY_FSRS_STATE: Record<State, CardState> = {
  [State.New]: 'new',
  [State.Learning]: 'learning',
  [State.Review]: 'review',
  [State.Relearning]: 'relearning',
};

const FSRS_GRADES: Record<Grade, FsrsGrade> = {
  [Grade.Again]: Rating.Again,
  [Grade.Hard]: Rating.Hard,
  [Grade.Good]: Rating.Good,
  [Grade.Easy]: Rating.Easy,
};

export interface SchedulingOptions {
  now: Date;
  retention: number;
  weights: readonly number[];
  /** Fuzz spreads out the due dates of forms that were learned together. Defaults to true. */
  isFuzzEnabled?: boolean;
}

export interface GradeResult {
  /** Keeps the `updatedAt` of the input card; saving it assigns a new one. */
  card: Card;
  elapsedDays: number;
  /** 0 while the card is in learning or relearning. */
  scheduledDays: number;
}

/** Applies one FSRS-6 review to `card`. */
export function gradeCard(card: Card, grade: Grade, options: SchedulingOptions): GradeResult {
  const { now, retention, weights, isFuzzEnabled = true } = options;
  const scheduler = fsrs({ request_retention: retention, w: weights, enable_fuzz: isFuzzEnabled });
  // The default seed includes the time. This one makes a previewed interval equal the saved one.
  scheduler.useStrategy(StrategyMode.SEED, () => `${card.formId}/${card.reps}`);

  const elapsedDays = getElapsedDays(card, now);
  const next = scheduler.next(
    convertToFsrsCard(card, elapsedDays, now),
    now,
    FSRS_GRADES[grade],
  ).card;
  const due = next.state === State.Review ? getStudyDayStart(now, next.scheduled_days) : next.due;

  return {
    card: {
      ...card,
      state: CARD_STATES_BY_FSRS_STATE[next.state],
      due: due.getTime(),
      stability: next.stability,
      difficulty: next.difficulty,
      reps: next.reps,
      lapses: next.lapses,
      learningSteps: next.learning_steps,
      lastReview: now.getTime(),
    },
    elapsedDays,
    scheduledDays: next.scheduled_days,
  };
}

/** Returns the probability, from 0 to 1, that the learner recalls `card` at `now`. */
export function getRetrievability(card: Card, now: Date, weights: readonly number[]): number {
  if (card.state === 'new') return 0;
  return forgetting_curve(weights, getElapsedDays(card, now), card.stability);
}

function getElapsedDays(card: Card, now: Date): number {
  if (card.lastReview === null) return 0;
  return Math.max(0, countStudyDaysBetween(new Date(card.lastReview), now));
}

function convertToFsrsCard(card: Card, elapsedDays: number, now: Date): CardInput {
  return {
    state: FSRS_STATES[card.state],
    due: now,
    stability: card.stability,
    difficulty: card.difficulty,
    reps: card.reps,
    lapses: card.lapses,
    learning_steps: card.learningSteps,
    elapsed_days: elapsedDays,
    scheduled_days: 0,
    // ts-fsrs counts UTC dates since last_review. This value makes that count equal elapsedDays.
    last_review: new Date(now.getTime() - elapsedDays * millisecondsInDay),
  };
}
