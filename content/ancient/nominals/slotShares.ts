import { z } from 'zod';

import { COMMON_COLUMNS, readTable } from '@/content/lexicon/readTable';
import { getOrCreateValue } from '@/content/memoize';

const SLOT_SHARE_ROW = z.strictObject({
  /** A part of speech, and for nouns also the gender: "adjective", "noun f". */
  group: z.string(),
  slot: z.string(),
  percent: COMMON_COLUMNS.frequency,
});

/** Returns, for each group of words, the percentage of its Attic tokens that each slot code has. */
export function readSlotShares(filePath: string): Map<string, Map<string, number>> {
  const sharesByGroup = new Map<string, Map<string, number>>();
  for (const { group, slot, percent } of readTable(filePath, SLOT_SHARE_ROW)) {
    getOrCreateValue(sharesByGroup, group, () => new Map()).set(slot, percent);
  }
  return sharesByGroup;
}
