import type { Language } from '@/lib/grammar/categories';
import type { FeatureName, Features } from '@/lib/grammar/features';
import { getSlotCode, parseSlotCode } from '@/lib/grammar/slotCodes';
import { Grade } from '@/lib/scheduling/card';
import type { SqlReader } from '@/services/database';

/** Only recent answers count, so that a spot which the learner has mastered disappears. */
const RECENT_REVIEW_LIMIT = 1000;
export const MIN_TOPIC_REVIEW_COUNT = 20;
/** A topic with a lower accuracy is a weak spot. */
export const WEAK_ACCURACY_LIMIT = 0.9;

const TOPIC_GROUPINGS: FeatureName[][] = [['tense', 'voice'], ['mood'], ['case', 'number']];

/** The accuracy on one part of the grammar, such as the aorist passive or the genitive plural. */
export interface TopicAccuracy {
  features: Features;
  reviewCount: number;
  accuracy: number;
}

interface ReviewTotals {
  features: Features;
  reviewCount: number;
  correctCount: number;
}

/** Returns each topic that has enough recent reviews, weakest first. A card's first grade tests nothing, so it is left out. */
export async function readTopicAccuracies(
  reader: SqlReader,
  language: Language,
): Promise<TopicAccuracy[]> {
  const slotTotals = await readSlotTotals(reader, language);
  return TOPIC_GROUPINGS.flatMap((featureNames) => groupByTopic(slotTotals, featureNames))
    .filter((topic) => topic.reviewCount >= MIN_TOPIC_REVIEW_COUNT)
    .sort((first, second) => first.accuracy - second.accuracy);
}

async function readSlotTotals(reader: SqlReader, language: Language): Promise<ReviewTotals[]> {
  const rows = await reader.queryRows<Omit<ReviewTotals, 'features'> & { slotCode: string }>(
    `WITH recent_logs AS (
       SELECT form_id, grade FROM review_logs
       WHERE language = $language AND previous_state != 'new'
       ORDER BY reviewed_at DESC LIMIT $limit
     )
     SELECT substr(form_id, instr(form_id, ':') + 1) AS slotCode,
            count(*) AS reviewCount, sum(grade != $again) AS correctCount
     FROM recent_logs GROUP BY slotCode`,
    { $language: language, $limit: RECENT_REVIEW_LIMIT, $again: Grade.Again },
  );
  return rows.map(({ slotCode, ...counts }) => ({ features: parseSlotCode(slotCode), ...counts }));
}

function groupByTopic(slotTotals: ReviewTotals[], featureNames: FeatureName[]): TopicAccuracy[] {
  const totalsByCode = new Map<string, ReviewTotals>();
  for (const slot of slotTotals) {
    if (featureNames.some((name) => slot.features[name] === undefined)) continue;
    const features = Object.fromEntries(featureNames.map((name) => [name, slot.features[name]]));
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
