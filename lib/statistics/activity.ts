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
  /** How many of `reviewCount` were Again. */
  missedCount: number;
  /** How many of `reviewCount` were of a card in the review state. Retention is measured on these. */
  retentionReviewCount: number;
  /** How many of `retentionReviewCount` were Again. */
  lapseCount: number;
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
            count(*) FILTER (WHERE previous_state = 'new') AS newCount,
            count(*) FILTER (WHERE grade = $again) AS missedCount,
            count(*) FILTER (WHERE previous_state = 'review') AS retentionReviewCount,
            count(*) FILTER (WHERE grade = $again AND previous_state = 'review') AS lapseCount
     FROM review_logs WHERE language = $language AND reviewed_at >= $start AND reviewed_at < $end`,
    { $language: language, $start: span.start, $end: span.end, $again: Grade.Again },
  );
}

/** Returns the fraction of review-state cards that were recalled, or null if none were reviewed. */
export function calculateRetention(activities: Activity[]): number | null {
  const reviewCount = activities.reduce((sum, activity) => sum + activity.retentionReviewCount, 0);
  const lapseCount = activities.reduce((sum, activity) => sum + activity.lapseCount, 0);
  return reviewCount === 0 ? null : (reviewCount - lapseCount) / reviewCount;
}
