import { readSuspendedLemmaIds, SUSPENDED_LEMMA_KEYS } from '@/lib/cards/suspensions';
import type { Language } from '@/lib/grammar/categories';
import { FEATURE_NAMES, type Features } from '@/lib/grammar/features';
import { parseFormId } from '@/lib/grammar/slotCodes';
import type { CardState } from '@/lib/scheduling/card';
import type { SqlReader } from '@/services/database';

import { QUEUE_KIND_BY_STATE, type CardQueue, type QueueCounts, type QueueHead } from './cardQueue';

const PRACTICE_CARD_LIMIT = 20;

const HAS_FEATURES = FEATURE_NAMES.map(
  (name) => `($features ->> '${name}' IS NULL OR "${name}" = $features ->> '${name}')`,
).join(' AND ');

interface PracticeCard {
  formId: string;
  state: CardState;
}

/**
 * Shows once each of the started, unsuspended cards with `features` that the learner is least
 * likely to recall, whether or not they are due. Deck filters do not apply.
 */
export function createPracticeQueue(
  reader: SqlReader,
  language: Language,
  features: Features,
): CardQueue {
  let practiceCards: PracticeCard[] | undefined;

  async function readHead(now: Date, gradedFormIds: string[]): Promise<QueueHead> {
    practiceCards ??= await readPracticeCards(reader, language, features, now);
    const suspendedLemmaIds = await readSuspendedLemmaIds(reader);
    const remainingCards = practiceCards.filter(
      ({ formId }) =>
        !gradedFormIds.includes(formId) && !suspendedLemmaIds.has(parseFormId(formId).lemmaId),
    );
    const counts: QueueCounts = { new: 0, learning: 0, due: 0 };
    for (const card of remainingCards) counts[QUEUE_KIND_BY_STATE[card.state]] += 1;
    return { formId: remainingCards[0]?.formId ?? null, counts };
  }

  return { readHead };
}

/** FSRS retrievability falls as elapsed time divided by stability rises, so that ratio gives the order. */
function readPracticeCards(
  reader: SqlReader,
  language: Language,
  features: Features,
  now: Date,
): Promise<PracticeCard[]> {
  return reader.queryRows<PracticeCard>(
    `SELECT form_id AS formId, state FROM cards
     WHERE language = $language AND state != 'new'
       AND +slot_key IN (SELECT slot_key FROM slots WHERE ${HAS_FEATURES})
       AND lemma_key NOT IN (${SUSPENDED_LEMMA_KEYS})
     ORDER BY ($now - last_review) / stability DESC LIMIT $limit`,
    {
      $language: language,
      $features: JSON.stringify(features),
      $now: now.getTime(),
      $limit: PRACTICE_CARD_LIMIT,
    },
  );
}
