import type { Language } from '@/lib/grammar/categories';

/** The language of a term that has no code, by the language of its lemma. */
export const DEFAULT_LANGUAGE_CODES: Record<Language, string> = { ancient: 'grc', modern: 'el' };

/** The lexicon in which a term of each language is looked up. */
export const LEXICON_LANGUAGES: Record<string, Language> = {
  grc: 'ancient',
  koine: 'ancient',
  el: 'modern',
};

/** The codes are ISO 639 where it has a common one, and plain words otherwise. */
export const LANGUAGE_NAMES: Record<string, string> = {
  pie: 'Proto-Indo-European',
  'proto-greek': 'Proto-Greek',
  'pre-greek': 'a Pre-Greek language',
  grc: 'Ancient Greek',
  koine: 'Koine Greek',
  medieval: 'Medieval Greek',
  katharevousa: 'Katharevousa',
  el: 'Modern Greek',

  akk: 'Akkadian',
  ar: 'Arabic',
  arc: 'Aramaic',
  bg: 'Bulgarian',
  de: 'German',
  egy: 'Egyptian',
  en: 'English',
  es: 'Spanish',
  fa: 'Persian',
  fr: 'French',
  he: 'Hebrew',
  hu: 'Hungarian',
  iranian: 'an Iranian language',
  it: 'Italian',
  ja: 'Japanese',
  la: 'Latin',
  'late-latin': 'Late Latin',
  'medieval-latin': 'Medieval Latin',
  'new-latin': 'New Latin',
  nl: 'Dutch',
  'old-french': 'Old French',
  'old-persian': 'Old Persian',
  ottoman: 'Ottoman Turkish',
  phn: 'Phoenician',
  pt: 'Portuguese',
  ro: 'Romanian',
  ru: 'Russian',
  rup: 'Aromanian',
  sa: 'Sanskrit',
  semitic: 'a Semitic language',
  slavic: 'a Slavic language',
  sq: 'Albanian',
  tr: 'Turkish',
  vec: 'Venetian',
};
