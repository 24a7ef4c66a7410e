/** One consonant, vowel or diphthong. */
export interface Phone {
  symbol: string;
  isNucleus?: boolean;
  isStressed?: boolean;
}

const STRESS_MARK = 'ˈ';
const SYLLABLE_BREAK = '.';

/**
 * Writes the phones of one word with syllable breaks and stress marks. Each syllable begins with
 * the longest consonant cluster that `isOnsetCluster` accepts, or else with one consonant.
 */
export function formatSyllables(
  phones: Phone[],
  isOnsetCluster: (symbols: string[]) => boolean,
): string {
  let transcription = '';
  let consonants: string[] = [];
  for (const { symbol, isNucleus, isStressed } of phones) {
    if (!isNucleus) {
      consonants.push(symbol);
      continue;
    }
    const isFirstSyllable = transcription === '';
    while (!isFirstSyllable && consonants.length > 1 && !isOnsetCluster(consonants)) {
      transcription += consonants.shift();
    }
    const unstressedBoundary = isFirstSyllable ? '' : SYLLABLE_BREAK;
    transcription += (isStressed ? STRESS_MARK : unstressedBoundary) + consonants.join('') + symbol;
    consonants = [];
  }
  return transcription + consonants.join('');
}
