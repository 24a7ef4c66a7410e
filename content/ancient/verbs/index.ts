import { z } from 'zod';

import { COMMON_COLUMNS, readTable } from '@/content/lexicon/readTable';
import { getCommonCount, type CommonCounts } from '@/content/studyOrder/commonCount';
import type { Paradigm } from '@/content/types';

import { getFrequencyPerMillion } from '../frequency';
import { getLexiconPath } from '../paths';
import { removeLengthMarks } from '../phonology/spelling';
import type { AncientEntry } from '../types';
import { readBaseVerbs, resolveVerb, WORD_LIST } from './baseVerbs';
import { generateVerbParadigm } from './paradigm';
import { SYSTEM_CODES } from './systems';
import { createSlotShareGetter, readSlotShares, SLOT_GROUPS } from './weights';

const COMMON_COUNTS: CommonCounts = [36, 18, 8];
/** Few forms of an impersonal verb are frequent, whatever its rank. */
const IMPERSONAL_COMMON_COUNTS: CommonCounts = [8, 6, 4];

/** A system in use and its number of Attic tokens, such as "aor.pass=12". */
const SYSTEM_USAGE = z
  .string()
  .transform((text) => text.split('='))
  .pipe(z.tuple([z.enum(SYSTEM_CODES), COMMON_COLUMNS.frequency]))
  .transform(([code, tokenCount]) => ({ code, tokenCount }));

const VERB_ROW = z
  .strictObject({
    ...COMMON_COLUMNS,
    tieBreakFrequency: COMMON_COLUMNS.frequency,
    /** The headword with its long vowels marked. Empty if it has none. */
    spelling: z.string(),
    /** Other headwords under which the verb can be looked up. */
    aliases: WORD_LIST,
    /** The preverbs and the base verb, such as "συν-λέγω2", then the same for each variant. */
    composition: WORD_LIST.pipe(z.array(z.string()).min(1)),
    systems: WORD_LIST.pipe(z.array(SYSTEM_USAGE).min(1)),
    /** The slot groups and systems that hardly occur for this verb. */
    rareSlots: WORD_LIST.pipe(z.array(z.enum([...SLOT_GROUPS, ...SYSTEM_CODES]))),
    otherGlosses: z.string(),
  })
  .refine(({ spelling, headword }) => spelling === '' || removeLengthMarks(spelling) === headword, {
    path: ['spelling'],
    error: 'expected the headword with length marks',
  });

export function readAncientVerbs(): AncientEntry[] {
  const baseVerbs = readBaseVerbs();
  const getSlotShare = createSlotShareGetter(readSlotShares());

  return readTable(getLexiconPath('verbs.tsv'), VERB_ROW).map((row) => {
    const { id, headword, systems, gloss, usage, otherGlosses, etymology, location } = row;
    const generateParadigm = (rank: number): Paradigm => {
      const verbs = row.composition.map((composition) => resolveVerb(composition, baseVerbs));
      const isImpersonal = usage.split(' ').includes('impersonal');
      const rareGroups = SLOT_GROUPS.filter((group) => row.rareSlots.includes(group));
      const rareSystems = SYSTEM_CODES.filter((code) => row.rareSlots.includes(code));
      return generateVerbParadigm(
        { headword, verbs, systems, rareGroups, rareSystems, isImpersonal },
        getSlotShare,
        getCommonCount(isImpersonal ? IMPERSONAL_COMMON_COUNTS : COMMON_COUNTS, rank),
      );
    };
    return {
      id,
      language: 'ancient',
      headword,
      alternativeHeadwords: row.aliases,
      phoneticSpelling: row.spelling || headword,
      partOfSpeech: 'verb',
      gender: null,
      frequencyPerMillion: getFrequencyPerMillion(row.frequency),
      tieBreakFrequency: row.tieBreakFrequency,
      gloss,
      usage,
      otherGlosses,
      etymology,
      location,
      generateParadigm,
    };
  });
}
