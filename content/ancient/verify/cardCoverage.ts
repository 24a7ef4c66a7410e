import type { LexiconEntry, StudyForm, VerificationResult } from '@/content/types';

import {
  agreesWithTag,
  countTokens,
  hasElisionOrCrasis,
  isSameWord,
  type CorpusForm,
} from './corpus';
import { indexByCorpusLemma } from './corpusLemmas';

const MINIMUM_COVERAGE = 0.63;

/** Returns the first `cardCount` common forms, with the forms that their cards show as headwords. */
function selectKnownForms(
  entries: LexiconEntry[],
  cardCount: number,
): Map<LexiconEntry, StudyForm[]> {
  const knownForms = new Map<LexiconEntry, StudyForm[]>();
  let remainingCount = cardCount;
  for (const entry of entries) {
    if (remainingCount === 0) break;
    const { forms } = entry.generateParadigm();
    const cardForms = forms.filter((form) => form.isCommon).slice(0, remainingCount);
    knownForms.set(entry, [...cardForms, ...forms.filter((form) => form.text === entry.headword)]);
    remainingCount -= cardForms.length;
  }
  return knownForms;
}

/** An elided token is recognized by its tag, because its spelling is incomplete. */
function isTokenOf(form: StudyForm, { text, tag }: CorpusForm): boolean {
  if (hasElisionOrCrasis(text)) return agreesWithTag(form.features, tag);
  return [form.text, ...form.alternatives].some((spelling) => isSameWord(text, spelling));
}

/** Measures the share of all Attic tokens, names included, that the first new cards teach. */
export function measureCardCoverage(
  entries: LexiconEntry[],
  corpus: CorpusForm[],
  cardCount: number,
): VerificationResult {
  const knownForms = selectKnownForms(entries, cardCount);
  const entriesByLemma = indexByCorpusLemma([...knownForms.keys()]);
  const coveredForms = corpus.filter((corpusForm) =>
    entriesByLemma
      .get(corpusForm.lemma)
      ?.some((entry) => knownForms.get(entry)?.some((form) => isTokenOf(form, corpusForm))),
  );
  return {
    label: `Ancient, Attic corpus: tokens covered by the first ${cardCount} cards (${knownForms.size} lemmas)`,
    matchCount: countTokens(coveredForms),
    totalCount: countTokens(corpus),
    minimumRate: MINIMUM_COVERAGE,
    mismatches: [],
  };
}
