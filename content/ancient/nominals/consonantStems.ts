import { removeAccent } from '../phonology/accent';
import { countSyllables } from '../phonology/syllables';
import { deriveNeuter } from './adjectiveEndings';
import { overrideCells, type CaseTable } from './caseTable';
import { accentLikeStem, attachEndings } from './stems';

/** Declines a third-declension word from its nominative and its accented stem: φύλαξ, φύλακ. */
type ConsonantDeclension = (nominative: string, stem: string) => CaseTable;

// prettier-ignore
export const CONSONANT_ENDINGS: CaseTable = {
  singular: {                   genitive: 'ος', dative: 'ι', accusative: 'α' },
  plural:   { nominative: 'ες', genitive: 'ων',              accusative: 'ας', vocative: 'ες' },
};

/** A stem of one syllable accents the ending in the genitive and dative (Smyth 252). */
const MONOSYLLABLE_ENDINGS = overrideCells(CONSONANT_ENDINGS, {
  singular: { genitive: 'ός', dative: 'ί' },
  plural: { genitive: 'ῶν' },
});

/** What the end of a stem becomes with the σ of the dative plural. The first match applies. */
const CHANGES_BEFORE_SIGMA = [
  { stemEnd: /οντ$/, result: 'ου-σ' }, // γέρουσι
  { stemEnd: /αντ$/, result: 'ᾱ-σ' }, // γίγασι
  { stemEnd: /(κτ|[κγχ])$/, result: '-ξ' }, // νυξί, φύλαξι
  { stemEnd: /[πβφ]$/, result: '-ψ' }, // φλεψί
  { stemEnd: /(ντ|[τδθν])$/, result: '-σ' }, // πλακοῦσι, ἐλπίσι, δαίμοσι
];

function formDativePlural(stem: string): string {
  const unaccentedStem = removeAccent(stem);
  const change = CHANGES_BEFORE_SIGMA.find(({ stemEnd }) => stemEnd.test(unaccentedStem));
  const base = change
    ? unaccentedStem.replace(change.stemEnd, change.result)
    : `${unaccentedStem}-σ`;
  return countSyllables(stem) === 1 ? `${base}ί(ν)` : accentLikeStem(`${base}ι(ν)`, stem);
}

/** Returns the stem as a word of its own, which cannot end in a dental: γέρον, ἐλπί. */
function formBareStem(nominative: string, stem: string): string {
  return accentLikeStem(stem.replace(/[τδθ]$/, ''), nominative);
}

function declineStem(nominative: string, stem: string): CaseTable {
  const endings = countSyllables(stem) === 1 ? MONOSYLLABLE_ENDINGS : CONSONANT_ENDINGS;
  return overrideCells(attachEndings(stem, endings), {
    singular: { nominative, vocative: nominative },
    plural: { dative: formDativePlural(stem) },
  });
}

/** The classes differ in the accusative and vocative singular (Smyth 247, 249). */
export const CONSONANT_DECLENSIONS = {
  φύλαξ: declineStem,
  δαίμων: (nominative, stem) =>
    overrideCells(declineStem(nominative, stem), {
      singular: { vocative: formBareStem(nominative, stem) },
    }),
  ἐλπίς: (nominative, stem) =>
    overrideCells(declineStem(nominative, stem), {
      singular: { vocative: `${formBareStem(nominative, stem)} / ${nominative}` },
    }),
  χάρις: (nominative, stem) =>
    overrideCells(declineStem(nominative, stem), {
      singular: {
        accusative: nominative.replace(/ς$/, '-ν'),
        vocative: nominative.replace(/ς$/, '(ς)'),
      },
    }),
  σῶμα: (nominative, stem) =>
    deriveNeuter(declineStem(nominative, stem), nominative, accentLikeStem(`${stem}-α`, stem)),
} satisfies Record<string, ConsonantDeclension>;

/** Declines the neuter of an adjective such as εὔελπις or ἄρρην, which is its bare stem. */
export function declineBareStemNeuter(nominative: string, stem: string): CaseTable {
  return CONSONANT_DECLENSIONS.σῶμα(formBareStem(nominative, stem), stem);
}
