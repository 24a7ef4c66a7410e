import { groupByKeys } from '@/content/groupByKeys';
import type { LexiconEntry } from '@/content/types';

import { removeAccent } from '../phonology/accent';

/** The corpus lemma under which each of these headwords is counted. */
const MERGED_HEADWORDS: Record<string, string> = {
  δεῖ: 'δέω',
  εἶμι: 'ἔρχομαι',
  ἔγωγε: 'ἐγώ',
  θέλω: 'ἐθέλω',
  αὔξω: 'αὐξάνω',
  ὁδί: 'ὅδε',
  ὅσπερ: 'ὅς',
  ὁστισοῦν: 'ὅστις',
  οὑτοσί: 'οὗτος',
  πρεσβύτερος: 'πρέσβυς',
};

/** The corpus counts a middle under its active, and a compound of εἶμι under that of ἔρχομαι. */
function listCorpusLemmas({ headword, alternativeHeadwords }: LexiconEntry): string[] {
  return [
    headword,
    ...alternativeHeadwords,
    MERGED_HEADWORDS[headword] ?? headword,
    headword.replace(/ομαι$/, 'ω'),
    headword.endsWith('ειμι') ? removeAccent(headword).replace(/ειμι$/, 'έρχομαι') : headword,
  ];
}

/** Maps each corpus lemma to the entries that share its tokens, in rank order. */
export function indexByCorpusLemma(entries: LexiconEntry[]): Map<string, LexiconEntry[]> {
  return groupByKeys(entries, listCorpusLemmas);
}
