import { addDays } from 'date-fns/addDays';

import type { Language } from '@/lib/grammar/categories';
import { sumValues } from '@/lib/math/sumValues';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

/** A span of whole study days, in Unix milliseconds. `end` is exclusive. */
interface TimeSpan {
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

/** Returns the activity of each of `spans`, in their order. */
export function readActivities(
  reader: SqlReader,
  language: Language,
  spans: TimeSpan[],
): Promise<Activity[]> {
  return reader.queryRows<Activity>(
    `WITH spans AS MATERIALIZED (
       SELECT key AS span_index, value ->> 'start' AS start, value ->> 'end' AS "end"
       FROM json_each($spans)
     )
     SELECT start, "end", total(review_count) AS reviewCount, total(new_count) AS newCount,
            total(missed_count) AS missedCount,
            total(retention_review_count) AS retentionReviewCount, total(lapse_count) AS lapseCount
     FROM spans LEFT JOIN review_totals
       ON language = $language AND start_time >= start AND start_time < "end"
     GROUP BY span_index ORDER BY span_index`,
    { $language: language, $spans: JSON.stringify(spans) },
  );
}

/** Returns the fraction of review-state cards that were recalled, or null if none were reviewed. */
export function calculateRetention(activities: Activity[]): number | null {
  const reviewCount = sumValues(activities.map((activity) => activity.retentionReviewCount));
  const lapseCount = sumValues(activities.map((activity) => activity.lapseCount));
  return reviewCount === 0 ? null : (reviewCount - lapseCount) / reviewCount;
}
