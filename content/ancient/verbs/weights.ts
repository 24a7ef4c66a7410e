import { z } from 'zod';

import { COMMON_COLUMNS, readTable } from '@/content/lexicon/readTable';
import { getOrCreateValue } from '@/content/memoize';
import type { InflectedForm } from '@/content/types';
import type { Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { getLexiconPath } from '../paths';

/** Returns a slot's fraction of the Attic verb tokens. */
export type SlotShareGetter = (features: Features) => number;

export interface SystemForms {
  /** How many Attic tokens of the lemma belong to the system. */
  tokenCount: number;
  forms: InflectedForm[];
}

/** The share of a slot that does not occur in the corpus. */
const UNATTESTED_SLOT_SHARE = 1e-6;

/** How many tokens the shares of all verbs count for, against the tokens of one lemma. */
const PRIOR_TOKEN_COUNT = 10;

/** The groups of slots that a lemma may hardly use, such as the imperative of δύναμαι. */
export const SLOT_GROUPS = [
  'firstPerson',
  'secondPerson',
  'indicative',
  'imperative',
  'participle',
] as const;
export type SlotGroup = (typeof SLOT_GROUPS)[number];

const SLOT_GROUP_PREDICATES: Record<SlotGroup, (features: Features) => boolean> = {
  firstPerson: ({ person }) => person === 'first',
  secondPerson: ({ person }) => person === 'second',
  indicative: ({ mood }) => mood === 'indicative',
  imperative: ({ mood }) => mood === 'imperative',
  participle: ({ mood }) => mood === 'participle',
};

export function isInSlotGroups(features: Features, groups: SlotGroup[]): boolean {
  return groups.some((group) => SLOT_GROUP_PREDICATES[group](features));
}

const SLOT_SHARE_ROW = z.object({ slot: z.string(), perMillion: COMMON_COLUMNS.frequency });

/** A second aorist or perfect has the shares of the first, because the corpus tags them alike. */
export function createSlotShareGetter(sharesBySlotCode: Map<string, number>): SlotShareGetter {
  function lookUpShare(features: Features): number {
    const slotCode = getSlotCode(features.variant ? { ...features, variant: undefined } : features);
    return sharesBySlotCode.get(slotCode) ?? UNATTESTED_SLOT_SHARE;
  }

  // Verbs share the `Features` object of each cell.
  const cache = new WeakMap<Features, number>();
  return (features) => getOrCreateValue(cache, features, lookUpShare);
}

export function readSlotShares(): Map<string, number> {
  const rows = readTable(getLexiconPath('verbSlotShares.tsv'), SLOT_SHARE_ROW);
  return new Map(rows.map(({ slot, perMillion }) => [slot, perMillion / 1e6]));
}

/**
 * Estimates the token count of each form of `systems`, in their order, by dividing the tokens of its
 * system by their slot shares. The prior gives a rare verb the usual mix of tenses. The slots in
 * `rareGroups` count as unattested.
 */
export function estimateWeights(
  systems: SystemForms[],
  getSlotShare: SlotShareGetter,
  rareGroups: SlotGroup[],
): number[] {
  const weights: number[] = [];
  for (const { tokenCount, forms } of systems) {
    const shares = forms.map(({ features }) =>
      isInSlotGroups(features, rareGroups) ? UNATTESTED_SLOT_SHARE : getSlotShare(features),
    );
    const systemShare = shares.reduce((sum, share) => sum + share, 0);
    for (const share of shares) {
      weights.push(share * (tokenCount / systemShare + PRIOR_TOKEN_COUNT));
    }
  }
  return weights;
}
