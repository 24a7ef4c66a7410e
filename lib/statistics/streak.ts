import { getISODay } from 'date-fns/getISODay';
import { subDays } from 'date-fns/subDays';

import { queryJsonArray } from '@/lib/database/queryAggregate';
import type { Language } from '@/lib/grammar/categories';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

import { listTimeSpans, readActivities } from './activity';

/** Returns the number of consecutive study days with a review. A day without one yet, today, does not end it. */
export async function readStreak(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<number> {
  const studyTimes = await queryJsonArray<number>(
    reader,
    `SELECT json_group_array(start_time) FROM review_totals
     WHERE language = ? AND start_time < ? AND review_count > 0`,
    [language, getStudyDayStart(now, 1).getTime()],
  );
  studyTimes.sort((first, second) => second - first);

  let streakStart = getStudyDayStart(now).getTime();
  let dayCount = studyTimes.some((time) => time >= streakStart) ? 1 : 0;
  for (const time of studyTimes) {
    if (time >= streakStart) continue;
    const previousDayStart = subDays(streakStart, 1).getTime();
    if (time < previousDayStart) break;
    streakStart = previousDayStart;
    dayCount += 1;
  }
  return dayCount;
}

/** Returns whether each study day from Monday to today has a review. */
export async function readStudiedWeekdays(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<boolean[]> {
  const days = listTimeSpans(now, getISODay(getStudyDayStart(now)));
  const activities = await readActivities(reader, language, days);
  return activities.map((activity) => activity.reviewCount > 0);
}
