import { readSuspendedLemmaIds } from '@/lib/cards/suspensions';
import { queryJsonArray } from '@/lib/database/queryAggregate';
import type { Language } from '@/lib/grammar/categories';
import { parseFormId } from '@/lib/grammar/slotCodes';
import { getStudyDayStart } from '@/lib/scheduling/studyDay';
import type { SqlReader } from '@/services/database';

import type { CardQueue, QueueHead } from './cardQueue';
import { countQueuedCards, readQueuedCards, type QueuedCard } from './dueCards';
import { readNewCards } from './newCards';
import { combineCounts } from './studyOverview';
import { readStudyScope, type StudyScope } from './studyScope';

/** The part of the queue that is computed once per study day. */
interface DayPlan {
  dayStart: number;
  scope: StudyScope;
  newFormIds: string[];
}

/**
 * The queue behind Start: due cards, then new cards, then learning cards that are nearly due.
 * Due cards are read afresh for each card, so the queue follows undo, sync and the clock.
 */
export function createDailyQueue(
  reader: SqlReader,
  language: Language,
  newPerDay: number,
): CardQueue {
  let cachedPlan: DayPlan | null = null;

  async function getDayPlan(now: Date): Promise<DayPlan> {
    const dayStart = getStudyDayStart(now).getTime();
    if (cachedPlan?.dayStart !== dayStart) {
      const scope = await readStudyScope(reader, language);
      const newCards = await readNewCards(reader, scope, newPerDay, now);
      cachedPlan = { dayStart, scope, newFormIds: newCards.map((card) => card.formId) };
    }
    return cachedPlan;
  }

  async function readHead(now: Date, gradedFormIds: string[]): Promise<QueueHead> {
    const plan = await getDayPlan(now);
    const newFormIds = await filterStillNew(reader, plan.newFormIds);
    const queuedCounts = await countQueuedCards(reader, plan.scope, now);
    const queuedCards = await readQueuedCards(reader, plan.scope, now, 2);
    return {
      formId: chooseNextFormId(queuedCards, newFormIds, gradedFormIds.at(-1)),
      counts: combineCounts(queuedCounts, newFormIds.length),
    };
  }

  return { readHead };
}

function chooseNextFormId(
  queuedCards: QueuedCard[],
  newFormIds: string[],
  lastFormId: string | undefined,
): string | null {
  const dueCard = queuedCards.find((card) => card.isDue);
  // The card whose answer was just displayed is repeated at once only if it is the last one.
  const learnAheadCard = queuedCards.find((card) => card.formId !== lastFormId) ?? queuedCards[0];
  return dueCard?.formId ?? newFormIds[0] ?? learnAheadCard?.formId ?? null;
}

/** Removes the forms that have been started or suspended since `formIds` was planned. */
async function filterStillNew(reader: SqlReader, formIds: string[]): Promise<string[]> {
  const startedFormIds = await queryJsonArray<string>(
    reader,
    `SELECT json_group_array(form_id) FROM json_each(?) CROSS JOIN cards ON form_id = value
     WHERE state != 'new'`,
    [JSON.stringify(formIds)],
  );
  const suspendedLemmaIds = await readSuspendedLemmaIds(reader);
  return formIds.filter(
    (formId) =>
      !startedFormIds.includes(formId) && !suspendedLemmaIds.has(parseFormId(formId).lemmaId),
  );
}
