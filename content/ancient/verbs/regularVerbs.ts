import { removeAccent } from '../phonology/accent';
import { addAugment } from './augment';
import { joinConsonants, type ConsonantClass } from './consonants';
import type { PrincipalParts } from './principalParts';
import { reduplicateStem } from './reduplication';

interface RegularClass {
  /** Matches the end of the unaccented present stem. The other tenses replace the match. */
  pattern: RegExp;
  /** The vowel that stands before the tense suffixes. */
  vowel?: string;
  /** The consonant that stands before the tense suffixes. */
  consonant?: ConsonantClass;
  /** The end of a future or an aorist that is not formed with σ. */
  future?: string;
  aorist?: string;
}

/** The first class that matches applies (Smyth 532–544, 555–596). */
// prettier-ignore
const REGULAR_CLASSES: RegularClass[] = [
  { pattern: /(?<=[ειῑρ])α$/,    vowel: 'ᾱ' },                                                 // θηράω
  { pattern: /[αε]$/,            vowel: 'η' },                                                 // τιμάω, ποιέω
  { pattern: /ο$/,               vowel: 'ω' },                                                 // δηλόω
  { pattern: /(?<=[ιῑυῡ])$/ },                                                                 // παιδεύω
  { pattern: /(?<![αεο])ιζ$/,    vowel: 'ι', consonant: 'dental', future: 'ιῶ' },              // νομίζω
  { pattern: /[ζδθ]$/,                       consonant: 'dental' },                            // ἀναγκάζω
  { pattern: /(πτ|[πβφ])$/,                  consonant: 'labial' },                            // καλύπτω
  { pattern: /(ττ|σσ|[κγχ])$/,               consonant: 'velar' },                             // φυλάττω
  { pattern: /(?<=[ειῑρῥ])αιν$/, vowel: 'α', consonant: 'nu', future: 'ανῶ', aorist: 'ᾱνα' },  // περαίνω
  { pattern: /αιν$/,             vowel: 'α', consonant: 'nu', future: 'ανῶ', aorist: 'ηνα' },  // σημαίνω
  { pattern: /ῡν$/,              vowel: 'υ', consonant: 'nu', future: 'υνῶ', aorist: 'ῡνα' },  // ἡδύνω
];

/** Derives the principal parts of a regular verb from its present, active or middle. */
export function deriveRegularParts(present: string): PrincipalParts {
  const presentStem = removeAccent(present).replace(/(ω|ομαι)$/, '');
  const regularClass = REGULAR_CLASSES.find(({ pattern }) => pattern.test(presentStem));
  if (regularClass === undefined) {
    throw new Error(`base verb "${present}" is not regular; expected a row of principal parts`);
  }

  const { pattern, vowel = '', consonant, future, aorist } = regularClass;
  const root = presentStem.replace(pattern, '');
  const attachSuffix = (suffix: string): string =>
    `${root}${vowel}${consonant ? joinConsonants(consonant, suffix) : suffix}`;
  return {
    // Tragedy and Thucydides write σσ for the ττ of other Attic authors (Smyth 78).
    present: [...new Set([present, present.replace(/ττ(?=(ω|ομαι)$)/, 'σσ')])],
    future: [future ? `${root}${future}` : attachSuffix('σω')],
    aorist: addAugment(aorist ? `${root}${aorist}` : attachSuffix('σα')),
    perfect: reduplicateStem(attachSuffix('κα')),
    perfectMiddle: reduplicateStem(attachSuffix('μαι')).map((part) =>
      consonant === 'nu' ? `${part}[${part.replace(/σμαι$/, 'ν')}-]` : part,
    ),
    aoristPassive: addAugment(attachSuffix('θην')),
    futurePassive: [attachSuffix('θησομαι')],
  };
}
