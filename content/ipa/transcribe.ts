import type { Language } from '@/lib/grammar/categories';

import { transcribeAncientWord } from './ancientIpa';
import { transcribeModernWord } from './modernIpa';

const WORD_TRANSCRIBERS: Record<Language, (word: string) => string> = {
  ancient: transcribeAncientWord,
  modern: transcribeModernWord,
};

/** Returns the IPA, without slashes, of a lexicon entry's `phoneticSpelling`. */
export function transcribeToIpa(phoneticSpelling: string, language: Language): string {
  return phoneticSpelling.split(' ').map(WORD_TRANSCRIBERS[language]).join(' ').normalize('NFC');
}
