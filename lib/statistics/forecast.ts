import type { Language } from '@/lib/grammar/categories';
import { countCardsByDue } from '@/lib/queue/dueCards';
import { readStudyScope } from '@/lib/queue/studyScope';
import { countStudyDaysBetween, getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

export const FORECAST_DAY_COUNT = 14;

/** Returns how many cards of the enabled decks fall due on each study day from today. Today includes overdue cards. */
export async function readForecast(
  reader: SqlReader,
  language: Language,
  now: Date,
): Promise<number[]> {
  const scope = await readStudyScope(reader, language);
  const rows = await countCardsByDue(reader, scope, getStudyDayStart(now, FORECAST_DAY_COUNT));
  const cardCounts = Array<number>(FORECAST_DAY_COUNT).fill(0);
  for (const { due, cardCount } of rows) {
    const dayIndex = Math.max(0, countStudyDaysBetween(now, new Date(due)));
    cardCounts[dayIndex] = (cardCounts[dayIndex] ?? 0) + cardCount;
  }
  return cardCounts;
}
