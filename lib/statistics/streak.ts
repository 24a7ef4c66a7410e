import { getISODay } from 'date-fns/getISODay';

import type { Language } from '@/lib/grammar/categories';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

import { listTimeSpans } from './activity';

const DAYS_PER_QUERY = 100;

/** Returns the number of consecutive study days with a review. A day without one yet, today, does not end it. */
export async function readStreak(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<number> {
  const [hasStudiedToday] = await readStudiedDays(reader, language, now, 1);
  let earlierDayCount = 0;
  let lastMissedIndex = -1;
  while (lastMissedIndex === -1) {
    const lastDay = getStudyDayStart(now, -1 - earlierDayCount);
    const studiedDays = await readStudiedDays(reader, language, lastDay, DAYS_PER_QUERY);
    lastMissedIndex = studiedDays.lastIndexOf(false);
    earlierDayCount += DAYS_PER_QUERY - 1 - lastMissedIndex;
  }
  return earlierDayCount + (hasStudiedToday ? 1 : 0);
}

/** Returns whether each study day from Monday to today has a review. */
export function readStudiedWeekdays(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<boolean[]> {
  return readStudiedDays(reader, language, now, getISODay(getStudyDayStart(now)));
}

/** Returns whether each of the `dayCount` study days up to that of `lastDay` has a review, oldest first. */
async function readStudiedDays(
  reader: SqlReader,
  language: Language,
  lastDay: Date,
  dayCount: number,
): Promise<boolean[]> {
  const days = listTimeSpans(lastDay, dayCount);
  const rows = await reader.queryRows<{ next_reviewed_at: number | null }>(
    `SELECT (
       SELECT min(reviewed_at) FROM review_logs WHERE language = ? AND reviewed_at >= value
     ) AS next_reviewed_at
     FROM json_each(?) ORDER BY key`,
    [language, JSON.stringify(days.map((day) => day.start))],
  );
  return days.map((day, index) => (rows[index]?.next_reviewed_at ?? Infinity) < day.end);
}
