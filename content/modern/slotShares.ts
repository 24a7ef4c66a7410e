import { z } from 'zod';

import type { Features } from '@/lib/grammar/features';
import { getSlotCode } from '@/lib/grammar/slotCodes';

import { readYaml } from '../lexicon/readTable';
import { getLexiconPath } from './lexicon/paths';

const SHARE = z.number().positive();
const SHARES_BY_SLOT_CODE = z.record(z.string(), SHARE);

const SLOT_SHARES = readYaml(
  getLexiconPath('slotShares.yaml'),
  z.object({
    noun: SHARES_BY_SLOT_CODE,
    adjective: SHARES_BY_SLOT_CODE,
    verb: SHARES_BY_SLOT_CODE,
    factors: z.object({
      comparative: SHARE,
      superlative: SHARE,
      participle: SHARE,
      weak: SHARE,
      weakNominative: SHARE,
    }),
  }),
);

function lookUpShare(tableName: 'noun' | 'adjective' | 'verb', features: Features): number {
  const slotCode = getSlotCode(features);
  const share = SLOT_SHARES[tableName][slotCode];
  if (share === undefined) {
    throw new Error(`slotShares.yaml has no share for slot "${slotCode}" under "${tableName}"`);
  }
  return share;
}

function getDeclinedShare(features: Features): number {
  const { number, gender, degree, mood, variant } = features;
  const share = lookUpShare(gender ? 'adjective' : 'noun', { case: features.case, number, gender });
  if (degree) return share * SLOT_SHARES.factors[degree];
  if (mood === 'participle') return share * SLOT_SHARES.factors.participle;
  if (variant !== 'weak') return share;
  return share * SLOT_SHARES.factors[features.case === 'nominative' ? 'weakNominative' : 'weak'];
}

/** Returns the fraction of a verb's finite tokens that are in the voice of `features`. */
export function getVoiceShare({ voice }: Features, passivePercent: number | null): number {
  if (passivePercent === null) return 1;
  return (voice === 'passive' ? passivePercent : 100 - passivePercent) / 100;
}

/** Returns the relative frequency of a cell within its lemma. */
export function getSlotShare(features: Features, passivePercent: number | null): number {
  if (features.case) return getDeclinedShare(features);
  const { tense, mood, person, number } = features;
  if (!mood) return 1;
  return (
    lookUpShare('verb', { tense, mood, person, number }) * getVoiceShare(features, passivePercent)
  );
}
