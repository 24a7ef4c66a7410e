import type { Language } from '@/lib/grammar/categories';

import type { LexiconEntry, VerificationResult } from '../types';
import { createVerificationResult } from '../verificationResult';
import { loadDefinitions, type DefinitionOptions } from './loadDefinitions';

/** Measures the share of each language's lemmas with a dictionary definition and an etymology. */
export async function verifyDictionaries(
  entries: LexiconEntry[],
  readFile?: DefinitionOptions['readFile'],
): Promise<VerificationResult[]> {
  const { definitionsById } = await loadDefinitions(entries, { isRelease: true, readFile });
  const hasDefinition = ({ id }: LexiconEntry): boolean =>
    (definitionsById.get(id) ?? []).some(({ source }) => source !== 'Deltos');
  const hasEtymology = ({ etymology }: LexiconEntry): boolean => etymology !== '';

  function measureCoverage(
    label: string,
    language: Language,
    isCovered: (entry: LexiconEntry) => boolean,
    minimumRate: number,
  ): VerificationResult {
    const languageEntries = entries.filter((entry) => entry.language === language);
    const mismatches = languageEntries
      .filter((entry) => !isCovered(entry))
      .map(({ location, headword, gloss }) => `${location}: ${headword} "${gloss}"`);
    const totalCount = languageEntries.length;
    return createVerificationResult({ label, totalCount, minimumRate, mismatches });
  }

  return [
    measureCoverage('Ancient lemmas with LSJ definitions', 'ancient', hasDefinition, 0.97),
    measureCoverage('Modern lemmas with Wiktionary definitions', 'modern', hasDefinition, 0.85),
    measureCoverage('Ancient lemmas with an etymology', 'ancient', hasEtymology, 0.85),
    measureCoverage('Modern lemmas with an etymology', 'modern', hasEtymology, 0.9),
  ];
}
