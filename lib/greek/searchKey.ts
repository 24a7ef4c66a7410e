import { removeDiacritics } from './diacritics';

/** Returns `text` without the differences that search ignores: diacritics, case and final sigma. */
export function createSearchKey(text: string): string {
  // NFKD maps look-alike code points, such as the micro sign, to Greek letters.
  return removeDiacritics(text.normalize('NFKD')).toLowerCase().replaceAll('ς', 'σ');
}
