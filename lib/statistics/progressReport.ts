import type { Language } from '@/lib/grammar/categories';
import type { SqlReader } from '@/services/database';

import { calculateRetention, listTimeSpans, readActivities, type Activity } from './activity';
import { readForecast } from './forecast';
import { readStreak, readStudiedWeekdays } from './streak';
import { readVocabulary, type Vocabulary } from './vocabulary';
import { readTopicAccuracies, type TopicAccuracy } from './weakSpots';

/** The bars of the review chart for each period. */
export const PERIODS = {
  week: { spanCount: 7, daysPerSpan: 1 },
  month: { spanCount: 30, daysPerSpan: 1 },
  year: { spanCount: 52, daysPerSpan: 7 },
};
export type Period = keyof typeof PERIODS;

/** The figures that both Study and Progress show. */
export interface ProgressSummary {
  streakDayCount: number;
  /** From Monday to today. */
  studiedWeekdays: boolean[];
  vocabulary: Vocabulary;
  topics: TopicAccuracy[];
}

export interface PeriodReport {
  period: Period;
  now: Date;
  activities: Activity[];
  retention: number | null;
  forecast: number[];
}

/** Returns null if `language` has never been studied. */
export async function readProgressSummary(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<ProgressSummary | null> {
  const logs = await reader.queryRows('SELECT 1 FROM review_logs WHERE language = ? LIMIT 1', [
    language,
  ]);
  if (logs.length === 0) return null;
  return {
    streakDayCount: await readStreak(reader, language, now),
    studiedWeekdays: await readStudiedWeekdays(reader, language, now),
    vocabulary: await readVocabulary(reader, language),
    topics: await readTopicAccuracies(reader, language),
  };
}

export async function readPeriodReport(
  reader: SqlReader,
  language: Language,
  period: Period,
  now: Date,
): Promise<PeriodReport> {
  const { spanCount, daysPerSpan } = PERIODS[period];
  const spans = listTimeSpans(now, spanCount, daysPerSpan);
  const activities = await readActivities(reader, language, spans);
  const forecast = await readForecast(reader, language, now);
  return { period, now, activities, retention: calculateRetention(activities), forecast };
}
