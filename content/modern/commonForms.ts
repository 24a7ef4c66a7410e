import type { PartOfSpeech } from '@/lib/grammar/categories';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { getCommonCount, type CommonCounts } from '../studyOrder/commonCount';
import { orderStudyForms } from '../studyOrder/orderStudyForms';
import type { InflectedForm, StudyForm } from '../types';
import { matchesAnySelector, matchesSelector } from './cells';
import { findPrincipalParts } from './citation';
import type { Lemma } from './lexicon/readLemmas';
import { getSlotShare, getVoiceShare } from './slotShares';

const COMMON_COUNTS: Record<PartOfSpeech, CommonCounts> = {
  verb: [24, 14, 7],
  noun: [5, 5, 3],
  adjective: [10, 8, 4],
  participle: [10, 8, 4],
  pronoun: [19, 12, 6],
  article: [24, 12, 6],
  other: [1, 1, 1],
};

/**
 * The fraction of its share that a form keeps if an earlier form has the same main word. A verb's
 * form keeps more, because it also teaches a construction: θα γράψει after να γράψει.
 */
const REPEATED_VERB_FORM_FRACTION = 0.25;
const REPEATED_NOMINAL_FORM_FRACTION = 0.01;

/** A principal part of a voice with a lower share is not common. */
const MINIMUM_VOICE_SHARE = 0.1;

/** The fraction of its share that a cell keeps for each selector of `rareCells` that it matches. */
const RARE_CELL_FRACTION = 0.03;

interface RankedParadigm {
  lemma: Lemma;
  rank: number;
  forms: InflectedForm[];
  citationForm: InflectedForm;
}

function getFormShare({ features }: InflectedForm, lemma: Lemma): number {
  const matchCount = lemma.rareCells.filter((selector) =>
    matchesSelector(features, selector),
  ).length;
  return getSlotShare(features, lemma.passivePercent) * RARE_CELL_FRACTION ** matchCount;
}

function isCommonPrincipalPart({ features }: InflectedForm, lemma: Lemma): boolean {
  if (features.mood === 'participle') return true;
  return getVoiceShare(features, lemma.passivePercent) >= MINIMUM_VOICE_SHARE;
}

/**
 * Pools the shares of the forms that have one main word on one of them: the citation form, a
 * principal part, or else the most frequent.
 */
function poolShares(
  { lemma, forms, citationForm }: RankedParadigm,
  principalParts: InflectedForm[],
): Map<InflectedForm, number> {
  const repeatedFraction =
    lemma.partOfSpeech === 'verb' ? REPEATED_VERB_FORM_FRACTION : REPEATED_NOMINAL_FORM_FRACTION;
  const entries = forms
    .map((form) => ({
      form,
      share: getFormShare(form, lemma),
      priority: Number(form === citationForm || principalParts.includes(form)),
    }))
    .sort((first, second) => second.priority - first.priority || second.share - first.share);

  const firstEntries = new Map<string, { share: number }>();
  for (const entry of entries) {
    const mainWord = getMainWord(entry.form.text, 'modern');
    const firstEntry = firstEntries.get(mainWord);
    if (firstEntry) {
      firstEntry.share += entry.share * (1 - repeatedFraction);
      entry.share *= repeatedFraction;
    } else {
      firstEntries.set(mainWord, entry);
    }
  }
  return new Map(entries.map(({ form, share }) => [form, share]));
}

/** The count for `rank`, but at most one per word of `candidateForms` other than the headword. */
function countCommonForms(
  { lemma, rank }: RankedParadigm,
  candidateForms: InflectedForm[],
): number {
  const words = candidateForms
    .filter(({ features }) => features.case !== 'vocative')
    .map(({ text }) => getMainWord(text, 'modern'))
    .filter((word) => word !== lemma.headword);
  const wordCount = new Set(words).size;
  return Math.min(getCommonCount(COMMON_COUNTS[lemma.partOfSpeech], rank), wordCount);
}

/** Returns the forms in new-card order, with the common ones marked. */
export function selectCommonForms(paradigm: RankedParadigm): StudyForm[] {
  const { lemma, forms, citationForm } = paradigm;
  const candidateForms = forms.filter(
    ({ features }) => !matchesAnySelector(features, lemma.rareCells),
  );
  // Where the first and second persons are rare, the third teaches the stem: συνεχίστηκε.
  const principalParts = findPrincipalParts(candidateForms);
  const shares = poolShares(paradigm, principalParts);
  const commonParts = principalParts.filter((part) => isCommonPrincipalPart(part, lemma));
  return orderStudyForms(forms, {
    headword: lemma.headword,
    getWeight: (form) => shares.get(form) ?? 0,
    commonCount: countCommonForms(paradigm, candidateForms),
    citationFeatures: citationForm.features,
    isAlwaysCommon: (form) =>
      commonParts.includes(form) || matchesAnySelector(form.features, lemma.commonCells),
  });
}
