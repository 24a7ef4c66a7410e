import { DIAERESIS, MACRON, ROUGH_BREATHING } from '@/lib/greek/diacritics';

import { splitInitialVowel, type InitialVowel } from './initialVowel';

/** Each preverb as it is spelled before a smooth and a rough breathing (Smyth 72, 124, 449). */
// prettier-ignore
const PREVERBS_BEFORE_VOWEL = {
  ἀμφι: { smooth: 'ἀμφ',  rough: 'ἀμφ' },
  ἀνα:  { smooth: 'ἀν',   rough: 'ἀν' },
  ἀντι: { smooth: 'ἀντ',  rough: 'ἀνθ' },
  ἀπο:  { smooth: 'ἀπ',   rough: 'ἀφ' },
  δια:  { smooth: 'δι',   rough: 'δι' },
  εἰσ:  { smooth: 'εἰσ',  rough: 'εἰσ' },
  ἐσ:   { smooth: 'ἐσ',   rough: 'ἐσ' },
  ἐκ:   { smooth: 'ἐξ',   rough: 'ἐξ' },
  ἐν:   { smooth: 'ἐν',   rough: 'ἐν' },
  ἐπι:  { smooth: 'ἐπ',   rough: 'ἐφ' },
  κατα: { smooth: 'κατ',  rough: 'καθ' },
  μετα: { smooth: 'μετ',  rough: 'μεθ' },
  παρα: { smooth: 'παρ',  rough: 'παρ' },
  περι: { smooth: 'περι', rough: 'περι' },
  προ:  { smooth: 'προ',  rough: 'προ' },
  προσ: { smooth: 'προσ', rough: 'προσ' },
  συν:  { smooth: 'συν',  rough: 'συν' },
  ξυν:  { smooth: 'ξυν',  rough: 'ξυν' },
  ὑπερ: { smooth: 'ὑπερ', rough: 'ὑπερ' },
  ὑπο:  { smooth: 'ὑπ',   rough: 'ὑφ' },
};

/** Stands for a προ that contracts with a following ἐ-: προὔδωκα (Smyth 449 b). */
const CONTRACTED_PRO = 'προὐ';

type PlainPreverb = keyof typeof PREVERBS_BEFORE_VOWEL;
export type Preverb = PlainPreverb | typeof CONTRACTED_PRO;

/** What the ν of a preverb becomes before a stem. The first match applies (Smyth 91–101). */
// prettier-ignore
const NU_ASSIMILATIONS = [
  { stemPattern: /^[πβφψμ]/,         replacement: 'μ', appliesToEn: true },
  { stemPattern: /^[κγχξ]/,          replacement: 'γ', appliesToEn: true },
  { stemPattern: /^λ/,               replacement: 'λ', appliesToEn: true },
  { stemPattern: /^ρ/,               replacement: 'ρ', appliesToEn: false },
  { stemPattern: /^(ζ|σ[βθκμπτφχ])/, replacement: '',  appliesToEn: false },
  { stemPattern: /^σ/,               replacement: 'σ', appliesToEn: false },
];

const FINAL_VOWEL_PATTERN = /[αιο]$/;
const CLOSE_VOWEL_PATTERN = new RegExp(`^[ιυ]${MACRON}?`);

export function isPreverb(text: string): text is Preverb {
  return text === CONTRACTED_PRO || Object.hasOwn(PREVERBS_BEFORE_VOWEL, text);
}

function attachBeforeVowel(
  preverb: PlainPreverb,
  { vowel, breathing, remainder }: InitialVowel,
): string {
  const prefix = PREVERBS_BEFORE_VOWEL[preverb][breathing === ROUGH_BREATHING ? 'rough' : 'smooth'];
  // The ο of προ forms no diphthong with the stem: προΐστημι.
  const markedVowel =
    preverb === 'προ'
      ? vowel.normalize('NFD').replace(CLOSE_VOWEL_PATTERN, `$&${DIAERESIS}`).normalize('NFC')
      : vowel;
  return `${prefix}${markedVowel}${remainder}`;
}

function attachBeforeConsonant(preverb: PlainPreverb, stem: string): string {
  // ρ doubles after a vowel: ἀπορρίπτω (Smyth 80).
  const innerStem = stem.replace(/^ῥ/, FINAL_VOWEL_PATTERN.test(preverb) ? 'ρρ' : 'ρ');
  const assimilation = NU_ASSIMILATIONS.find(
    ({ stemPattern, appliesToEn }) =>
      stemPattern.test(innerStem) && (appliesToEn || preverb !== 'ἐν'),
  );
  return `${preverb.replace(/ν$/, assimilation?.replacement ?? 'ν')}${innerStem}`;
}

function attachPreverb(stem: string, preverb: Preverb): string {
  if (preverb === CONTRACTED_PRO) {
    return stem.startsWith('ἐ') ? `${CONTRACTED_PRO}${stem.slice(1)}` : attachPreverb(stem, 'προ');
  }
  const initial = splitInitialVowel(stem);
  return initial === null
    ? attachBeforeConsonant(preverb, stem)
    : attachBeforeVowel(preverb, initial);
}

/** Prefixes `preverbs`, given in written order, to a stem or a whole form. */
export function attachPreverbs(preverbs: readonly Preverb[], stem: string): string {
  return preverbs.reduceRight(attachPreverb, stem);
}
