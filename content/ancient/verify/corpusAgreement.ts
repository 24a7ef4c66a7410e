import { groupByKeys } from '@/content/groupByKeys';
import type { InflectedForm, LexiconEntry, VerificationResult } from '@/content/types';

import { countTokens, hasElisionOrCrasis, isSameWord, type CorpusForm } from './corpus';
import { indexByCorpusLemma } from './corpusLemmas';

interface TokenComparison extends CorpusForm {
  rank: number;
  isMatch: boolean;
  isPrimaryMatch: boolean;
}

const RANK_BANDS = [
  { firstRank: 1, lastRank: 10_000, minimumRate: 0.97 },
  { firstRank: 1, lastRank: 100, minimumRate: null },
  { firstRank: 101, lastRank: 1000, minimumRate: null },
  { firstRank: 1001, lastRank: 5000, minimumRate: null },
  { firstRank: 5001, lastRank: 10_000, minimumRate: 0.92 },
];

function listForms(entries: LexiconEntry[]): InflectedForm[] {
  return entries.flatMap((entry) => entry.generateParadigm().forms);
}

function compareTokens(entries: LexiconEntry[], corpus: CorpusForm[]): TokenComparison[] {
  const entriesByLemma = indexByCorpusLemma(entries);
  // The corpus counts an adverb under its adjective, where the lexicon has a lemma of its own.
  const uninflectedWords = new Set(
    listForms(entries.filter((entry) => entry.partOfSpeech === 'other')).flatMap((form) => [
      form.text,
      ...form.alternatives,
    ]),
  );
  const wholeWords = corpus.filter(({ text }) => !hasElisionOrCrasis(text));

  return [...groupByKeys(wholeWords, ({ lemma }) => [lemma])].flatMap(([lemma, corpusForms]) => {
    const [firstEntry, ...otherEntries] = entriesByLemma.get(lemma) ?? [];
    if (firstEntry === undefined) return [];
    const rank = entries.indexOf(firstEntry) + 1;
    const forms = listForms([firstEntry, ...otherEntries]);
    return corpusForms.map((corpusForm) => {
      const isToken = (spelling: string): boolean => isSameWord(corpusForm.text, spelling);
      const isPrimaryMatch = forms.some((form) => isToken(form.text));
      const isMatch =
        isPrimaryMatch ||
        uninflectedWords.has(corpusForm.text) ||
        forms.some((form) => form.alternatives.some(isToken));
      return { ...corpusForm, rank, isMatch, isPrimaryMatch };
    });
  });
}

/** Measures how many Attic tokens of the lemmas in `entries` are among their generated forms. */
export function measureCorpusAgreement(
  entries: LexiconEntry[],
  corpus: CorpusForm[],
): VerificationResult[] {
  const comparisons = compareTokens(entries, corpus).sort(
    (first, second) => second.tokenCount - first.tokenCount,
  );
  const bandResults = RANK_BANDS.map(({ firstRank, lastRank, minimumRate }) => {
    const band = comparisons.filter(({ rank }) => rank >= firstRank && rank <= lastRank);
    return {
      label: `Ancient, Attic corpus: tokens of ranks ${firstRank} to ${lastRank}`,
      matchCount: countTokens(band.filter(({ isMatch }) => isMatch)),
      totalCount: countTokens(band),
      minimumRate,
      mismatches: band
        .filter(({ isMatch }) => !isMatch)
        .map(({ lemma, tag, text, tokenCount }) => `${lemma} ${tag}: ${text} (${tokenCount})`),
    };
  });
  const primaryResult = {
    label: 'Ancient, Attic corpus: primary forms',
    matchCount: countTokens(comparisons.filter(({ isPrimaryMatch }) => isPrimaryMatch)),
    totalCount: countTokens(comparisons),
    minimumRate: null,
    mismatches: [],
  };
  return [...bandResults, primaryResult];
}
