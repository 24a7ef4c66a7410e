import type { Language } from '@/lib/grammar/categories';

import { PITCH_MARKS } from '../ipa/ancientIpa';

/** eSpeak's names for the IPA sequences that it does not spell with the same ASCII letter. */
const ESPEAK_NAMES: Record<Language, Record<string, string>> = {
  ancient: {
    ai̯: 'aI',
    oi̯: 'oI',
    au̯: 'aU',
    eu̯: 'eU',
    i̯: 'j',
    u̯: 'w',
    // eSpeak has no aspirated stops and no voiceless trill; these are the nearest sounds.
    ʰ: 'h',
    r̥: 'R',
    r: 'R',
    ɡ: 'g',
    ŋ: 'N',
    ɛ: 'E',
    ɔ: 'O',
    ː: ':',
  },
  modern: {
    t͡s: 'ts',
    d͡z: 'dz',
    i̯: 'j',
    ç: 'C',
    ʝ: 'J^',
    ɟ: 'J',
    ʎ: 'l^',
    ɲ: 'n^',
    ɣ: 'Q',
    θ: 'T',
    ð: 'D',
    ɡ: 'g',
    ŋ: 'N',
    ɱ: 'm',
    ɾ: 'r',
  },
};

const PITCHED_VOWEL_PATTERN = new RegExp(`(.)(?:${Object.values(PITCH_MARKS).join('|')})`, 'g');
const STRESSED_ONSET_PATTERN = /ˈ([^aeiou]*)/g;

/**
 * Converts our IPA to eSpeak's phoneme input. eSpeak writes stress directly before the vowel, and
 * has no pitch accent, so the accented vowel of an Ancient word is stressed instead.
 */
export function convertToEspeakPhonemes(ipa: string, language: Language): string {
  let phonemes = ipa
    .normalize('NFD')
    .replace(PITCHED_VOWEL_PATTERN, "'$1")
    .replace(STRESSED_ONSET_PATTERN, "$1'")
    .replaceAll('.', '')
    .normalize('NFC');
  for (const [symbol, name] of Object.entries(ESPEAK_NAMES[language])) {
    phonemes = phonemes.replaceAll(symbol, name);
  }
  if (/\P{ASCII}/u.test(phonemes)) {
    throw new Error(`IPA "${ipa}" has a symbol without an eSpeak name: "${phonemes}"`);
  }
  return `[[${phonemes}]]`;
}
