import type { Language } from '@/lib/grammar/categories';

import { readAncientLexicon } from '../ancient';
import { readModernLexicon } from '../modern';
import type { LexiconEntry } from '../types';

/** Returns the entries of one language in rank order. */
export function readLexicon(language: Language): LexiconEntry[] {
  return language === 'ancient' ? readAncientLexicon() : readModernLexicon();
}
