export const CARD_STATES = ['new', 'learning', 'review', 'relearning'] as const;
export type CardState = (typeof CARD_STATES)[number];

export enum Grade {
  Again = 1,
  Hard = 2,
  Good = 3,
  Easy = 4,
}

export const GRADES = [Grade.Again, Grade.Hard, Grade.Good, Grade.Easy] as const;

/** The scheduling state of one form. Times are Unix milliseconds. */
export interface Card {
  formId: string;
  state: CardState;
  /** For a review card, 04:00 of its due day. For a learning or relearning card, the exact time. */
  due: number;
  stability: number;
  difficulty: number;
  reps: number;
  lapses: number;
  /** The index of the current learning or relearning step. */
  learningSteps: number;
  lastReview: number | null;
  updatedAt: number;
}

/** Returns the state of a form that has never been graded. */
export function createNewCard(formId: string): Card {
  return {
    formId,
    state: 'new',
    due: 0,
    stability: 0,
    difficulty: 0,
    reps: 0,
    lapses: 0,
    learningSteps: 0,
    lastReview: null,
    updatedAt: 0,
  };
}
