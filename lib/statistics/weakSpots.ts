import type { Language } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';
import { Grade } from '@/lib/scheduling/card';
import type { SqlReader } from '@/services/database';

/** Only recent answers count, so that a spot which the learner has mastered disappears. */
const RECENT_REVIEW_LIMIT = 1000;
export const MIN_TOPIC_REVIEW_COUNT = 20;
/** A topic with a lower accuracy is a weak spot. */
export const WEAK_ACCURACY_LIMIT = 0.9;

type TopicFeature = 'tense' | 'voice' | 'mood' | 'case' | 'number';

const TOPIC_GROUPINGS: TopicFeature[][] = [['tense', 'voice'], ['mood'], ['case', 'number']];

/** The accuracy on one part of the grammar, such as the aorist passive or the genitive plural. */
export interface TopicAccuracy {
  features: Features;
  reviewCount: number;
  accuracy: number;
}

interface SlotTotals extends Record<TopicFeature, string | null> {
  reviewCount: number;
  correctCount: number;
}

/** Returns each topic that has enough recent reviews, weakest first. A card's first grade tests nothing, so it is left out. */
export async function readTopicAccuracies(
  reader: SqlReader,
  language: Language,
): Promise<TopicAccuracy[]> {
  const slotTotals = await reader.queryRows<SlotTotals>(
    `WITH recent_logs AS (
       SELECT form_id, grade FROM review_logs
       WHERE language = $language AND previous_state != 'new'
       ORDER BY reviewed_at DESC LIMIT $limit
     ),
     slot_totals AS (
       SELECT slot_key, count(*) AS reviewCount, sum(grade != $again) AS correctCount
       FROM recent_logs CROSS JOIN cards USING (form_id) GROUP BY slot_key
     )
     SELECT reviewCount, correctCount, tense, voice, mood, "case", number
     FROM slot_totals CROSS JOIN slots USING (slot_key)`,
    { $language: language, $limit: RECENT_REVIEW_LIMIT, $again: Grade.Again },
  );
  return TOPIC_GROUPINGS.flatMap((featureNames) => groupByTopic(slotTotals, featureNames))
    .filter((topic) => topic.reviewCount >= MIN_TOPIC_REVIEW_COUNT)
    .sort((first, second) => first.accuracy - second.accuracy);
}

function groupByTopic(slotTotals: SlotTotals[], featureNames: TopicFeature[]): TopicAccuracy[] {
  const totalsByCode = new Map<
    string,
    { features: Features; reviewCount: number; correctCount: number }
  >();
  for (const slot of slotTotals) {
    if (featureNames.some((name) => slot[name] === null)) continue;
    const features: Features = Object.fromEntries(featureNames.map((name) => [name, slot[name]]));
    const code = getSlotCode(features);
    const totals = totalsByCode.get(code) ?? { features, reviewCount: 0, correctCount: 0 };
    totals.reviewCount += slot.reviewCount;
    totals.correctCount += slot.correctCount;
    totalsByCode.set(code, totals);
  }
  return [...totalsByCode.values()].map(({ features, reviewCount, correctCount }) => ({
    features,
    reviewCount,
    accuracy: correctCount / reviewCount,
  }));
}
