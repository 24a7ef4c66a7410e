import type { Form } from '@/lib/lexicon/forms';
import { sumValues } from '@/lib/math/sumValues';
import { Grade } from '@/lib/scheduling/card';

/** A card that stays on screen for longer than this was probably left unattended. */
const MAX_CARD_DURATION_MS = 60_000;

export interface SessionReview {
  form: Form;
  grade: Grade;
  durationMs: number;
}

export interface SessionSummary {
  /** Distinct cards, however often each was shown. */
  cardCount: number;
  /** The fraction of grades other than Again. */
  accuracy: number;
  durationMs: number;
  /** The distinct forms that were graded Again, in the order of their first failure. */
  missedForms: Form[];
}

/** `reviews` must not be empty. */
export function summarizeSession(reviews: SessionReview[]): SessionSummary {
  const failedReviews = reviews.filter((review) => review.grade === Grade.Again);
  const missedFormsById = new Map(failedReviews.map(({ form }) => [form.id, form]));
  const durations = reviews.map(({ durationMs }) =>
    Math.min(Math.max(durationMs, 0), MAX_CARD_DURATION_MS),
  );
  return {
    cardCount: new Set(reviews.map((review) => review.form.id)).size,
    accuracy: 1 - failedReviews.length / reviews.length,
    durationMs: sumValues(durations),
    missedForms: [...missedFormsById.values()],
  };
}
