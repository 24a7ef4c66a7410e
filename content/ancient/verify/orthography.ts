import type { InflectedForm, LexiconEntry, VerificationResult } from '@/content/types';
import { createVerificationResult } from '@/content/verificationResult';

import { findAccentError, findSpellingError } from '../phonology/validation';

/** The proclitics and enclitics that are written without an accent (Smyth 179, 181). */
const UNACCENTED_WORDS = new Set([
  ...['ὁ', 'ἡ', 'οἱ', 'αἱ', 'ἐν', 'εἰς', 'ἐς', 'ἐκ', 'ἐξ', 'εἰ', 'ὡς', 'οὐ', 'οὐκ', 'οὐχ'],
  ...['μου', 'μοι', 'με', 'σου', 'σοι', 'σε', 'οὑ', 'ἑ', 'νιν', 'τις', 'τι', 'του', 'τῳ'],
  ...['που', 'ποι', 'πῃ', 'πη', 'πω', 'πως', 'γε', 'τε', 'τοι', 'περ', 'νυν'],
]);

/** An enclitic that is written as a suffix leaves the accent unchanged: ὥστε, ᾧτινι (Smyth 186). */
const ENCLITIC_SUFFIX_PATTERN = /(γε|δε|θε|περ|τε|τοι|χι|τις?|τιν(ος|ι|α|ες|ων|ας)|τισιν?)$/;

function findWordError(word: string, form: InflectedForm, entry: LexiconEntry): string | null {
  const spellingError = findSpellingError(word);
  if (spellingError !== null || UNACCENTED_WORDS.has(word)) return spellingError;

  // Final -αι and -οι are long in an optative, a dative (γήραι) and an adverb (οἴκοι).
  const isFinalDiphthongLong =
    form.features.mood === 'optative' ||
    form.features.case === 'dative' ||
    entry.partOfSpeech === 'other';
  const accentError = findAccentError(word, isFinalDiphthongLong);
  const allowsEncliticSuffix = entry.partOfSpeech === 'pronoun' || entry.partOfSpeech === 'other';
  if (accentError === null || !allowsEncliticSuffix) return accentError;
  return findAccentError(word.replace(ENCLITIC_SUFFIX_PATTERN, ''), isFinalDiphthongLong);
}

/** Checks every spelling of every form against the rules of accent and breathing. */
export function checkOrthography(entries: LexiconEntry[]): VerificationResult {
  const mismatches: string[] = [];
  let totalCount = 0;
  for (const entry of entries) {
    for (const form of entry.generateParadigm().forms) {
      for (const word of [form.text, ...form.alternatives].join(' ').split(' ')) {
        const error = findWordError(word, form, entry);
        if (error !== null) mismatches.push(`${entry.location}: ${word}: ${error}`);
        totalCount += 1;
      }
    }
  }
  const label = 'Ancient: generated words that obey the rules of accent and breathing';
  return createVerificationResult({ label, totalCount, minimumRate: 1, mismatches });
}
