import type { DeckFilter } from '@/lib/decks/deckFilter';
import { readDeckFilters } from '@/lib/decks/deckFilterTable';
import type { Language } from '@/lib/grammar/categories';
import { sumValues } from '@/lib/math/sumValues';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

import { getTotalCount, type QueueCounts } from './cardQueue';
import { countQueuedCards, readEarliestDue, type QueuedCardCounts } from './dueCards';
import { hasUnstartedForms, readNewCards } from './newCards';
import { readStudyScope, type StudyScope } from './studyScope';

type StudyStatus =
  | { kind: 'ready' }
  /** `nextCardAt` is the next due time or the next allowance, whichever is earlier. */
  | { kind: 'caughtUp'; nextCardAt: number }
  | { kind: 'allDecksOff' }
  | { kind: 'noMatchingCards' }
  /** Only new cards match, and `newPerDay` is 0. */
  | { kind: 'newCardsOff' };

export interface DeckOverview {
  filter: DeckFilter;
  counts: QueueCounts;
}

/** What a session started at `now` would contain. */
export interface StudyOverview {
  language: Language;
  now: Date;
  status: StudyStatus;
  counts: QueueCounts;
  /** Every deck, enabled or not. Their counts add up to `counts`. */
  decks: DeckOverview[];
}

export async function readStudyOverview(
  reader: SqlReader,
  language: Language,
  newPerDay: number,
  now: Date,
): Promise<StudyOverview> {
  const scope = await readStudyScope(reader, language);
  const queuedCounts = await countQueuedCards(reader, scope, now);
  const newCards = await readNewCards(reader, scope, newPerDay, now);

  const counts = combineCounts(queuedCounts, newCards.length);
  const decks = (await readDeckFilters(reader, language)).map((filter) => ({
    filter,
    counts: combineCounts(
      queuedCounts.filter((row) => row.deck === filter.deck),
      newCards.filter((card) => card.deck === filter.deck).length,
    ),
  }));

  const learnAheadCount = sumValues(queuedCounts.map((row) => row.learnAheadCount));
  const status: StudyStatus =
    getTotalCount(counts) > learnAheadCount
      ? { kind: 'ready' }
      : await readIdleStatus(reader, scope, newPerDay, now);
  return { language, now, status, counts, decks };
}

export function combineCounts(queuedCounts: QueuedCardCounts[], newCount: number): QueueCounts {
  return {
    new: newCount,
    learning: sumValues(queuedCounts.map((row) => row.learningCount)),
    due: sumValues(queuedCounts.map((row) => row.reviewCount)),
  };
}

/** Determines why there is nothing to study at `now`. */
async function readIdleStatus(
  reader: SqlReader,
  scope: StudyScope,
  newPerDay: number,
  now: Date,
): Promise<StudyStatus> {
  if (scope.filters.length === 0) return { kind: 'allDecksOff' };

  const earliestDue = await readEarliestDue(reader, scope);
  const hasNewCards = await hasUnstartedForms(reader, scope);
  if (hasNewCards && newPerDay > 0) {
    const nextDayStart = getStudyDayStart(now, 1).getTime();
    return { kind: 'caughtUp', nextCardAt: Math.min(earliestDue ?? nextDayStart, nextDayStart) };
  }
  if (earliestDue !== null) return { kind: 'caughtUp', nextCardAt: earliestDue };
  return { kind: hasNewCards ? 'newCardsOff' : 'noMatchingCards' };
}
