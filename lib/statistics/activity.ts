import { addDays } from 'date-fns/addDays';

import { queryAggregate } from '@/lib/database/queryAggregate';
import type { Language } from '@/lib/grammar/categories';
import { Grade } from '@/lib/scheduling/card';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

/** A span of whole study days, in Unix milliseconds. `end` is exclusive. */
export interface TimeSpan {
  start: number;
  end: number;
}

/** The grades of one span. */
export interface Activity extends TimeSpan {
  reviewCount: number;
  /** How many of `reviewCount` were a card's first grade. */
  newCount: number;
  /** How many of `reviewCount` were not Again. */
  correctCount: number;
  /** How many of `reviewCount` were of a card in the review state. Retention is measured on these. */
  retentionReviewCount: number;
  retainedCount: number;
}

/** Returns `spanCount` consecutive spans of `dayCount` study days, oldest first. The last ends with the day of `now`. */
export function listTimeSpans(now: Date, spanCount: number, dayCount = 1): TimeSpan[] {
  const spans: TimeSpan[] = [];
  let start = getStudyDayStart(now, 1 - spanCount * dayCount);
  while (spans.length < spanCount) {
    const end = addDays(start, dayCount);
    spans.push({ start: start.getTime(), end: end.getTime() });
    start = end;
  }
  return spans;
}

export function readActivity(
  reader: SqlReader,
  language: Language,
  span: TimeSpan,
): Promise<Activity> {
  return queryAggregate(
    reader,
    `SELECT $start AS start, $end AS "end", count(*) AS reviewCount,
            total(previous_state = 'new') AS newCount,
            total(grade != $again) AS correctCount,
            total(previous_state = 'review') AS retentionReviewCount,
            total(previous_state = 'review' AND grade != $again) AS retainedCount
     FROM review_logs WHERE language = $language AND reviewed_at >= $start AND reviewed_at < $end`,
    { $language: language, $start: span.start, $end: span.end, $again: Grade.Again },
  );
}

/** Returns the fraction of review-state cards that were recalled, or null if none were reviewed. */
export function calculateRetention(activities: Activity[]): number | null {
  const reviewCount = activities.reduce((sum, activity) => sum + activity.retentionReviewCount, 0);
  const retainedCount = activities.reduce((sum, activity) => sum + activity.retainedCount, 0);
  return reviewCount === 0 ? null : retainedCount / reviewCount;
}
