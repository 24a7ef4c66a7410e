export const DAILY_LIMIT_PER_LEMMA = 6;

interface LemmaSupply {
  lemmaKey: number;
  /** The lemma's eligible forms that have not been started. */
  availableCount: number;
  startedTodayCount: number;
}

export interface LemmaQuota {
  lemmaKey: number;
  cardCount: number;
}

/**
 * Divides `allowance` among `supplies`, which are in frequency order. A lemma exceeds its daily
 * limit only if the allowance cannot be filled otherwise.
 */
export function allocateNewCards(supplies: LemmaSupply[], allowance: number): LemmaQuota[] {
  const quotas = supplies.map((supply) => ({ ...supply, cardCount: 0 }));
  let remainingCount = allowance;

  for (const quota of quotas) {
    const remainingLimit = Math.max(0, DAILY_LIMIT_PER_LEMMA - quota.startedTodayCount);
    quota.cardCount = Math.min(quota.availableCount, remainingLimit, remainingCount);
    remainingCount -= quota.cardCount;
  }
  for (const quota of quotas) {
    const extraCount = Math.min(quota.availableCount - quota.cardCount, remainingCount);
    quota.cardCount += extraCount;
    remainingCount -= extraCount;
  }

  return quotas
    .filter((quota) => quota.cardCount > 0)
    .map(({ lemmaKey, cardCount }) => ({ lemmaKey, cardCount }));
}
