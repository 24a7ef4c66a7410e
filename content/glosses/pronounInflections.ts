import type { PronounForms, PronounInflections } from '@/lib/glosses/glossInflections';
import type { Gender, GrammaticalNumber } from '@/lib/grammar/features';

import { ENGLISH_EXCEPTIONS } from './englishExceptions';
import { getFirstSense } from './glossColumns';
import { deriveDegrees } from './nominalInflections';

/** The pronouns that change with gender. Each row is found by its masculine. */
const GENDER_SERIES: Record<Gender, string>[] = [
  { m: 'he', f: 'she', n: 'it' },
  { m: 'himself', f: 'herself', n: 'itself' },
  { m: 'who', f: 'who', n: 'which' },
  { m: 'the very one who', f: 'the very one who', n: 'the very thing that' },
  { m: 'whoever', f: 'whoever', n: 'whatever' },
  { m: 'someone', f: 'someone', n: 'something' },
  { m: 'anyone', f: 'anyone', n: 'anything' },
  { m: 'anyone at all', f: 'anyone at all', n: 'anything at all' },
  { m: 'no one', f: 'no one', n: 'nothing' },
  { m: 'nobody', f: 'nobody', n: 'nothing' },
];

/** The pronouns that only their whole gloss identifies: τίς, αὐτός and τοιοῦτος. */
const GENDER_SERIES_BY_GLOSS: Record<string, Record<Gender, string>> = {
  'who, what': { m: 'who', f: 'who', n: 'what' },
  'self, same': { m: 'he himself', f: 'she herself', n: 'it itself' },
  'such, of this kind': { m: 'such', f: 'such', n: 'such a thing' },
};

/** The personal pronouns that are also demonstratives, by their whole gloss: Modern αυτός. */
const DEMONSTRATIVES_BY_GLOSS: Record<string, Record<GrammaticalNumber, string>> = {
  'he, this': { singular: 'this', plural: 'these' },
};

const CASE_FORMS: PronounForms[] = [
  { subject: 'I', object: 'me', possessive: 'my' },
  { subject: 'you', object: 'you', possessive: 'your' },
  { subject: 'he', object: 'him', possessive: 'his' },
  { subject: 'she', object: 'her', possessive: 'her' },
  { subject: 'it', object: 'it', possessive: 'its' },
  { subject: 'we', object: 'us', possessive: 'our' },
  { subject: 'they', object: 'them', possessive: 'their' },
  { subject: 'he himself', object: 'him' },
  { subject: 'she herself', object: 'her' },
  { subject: 'it itself', object: 'it' },
  { subject: 'they themselves', object: 'them' },
  { subject: 'who', object: 'whom' },
  { subject: 'whoever', object: 'whomever' },
];

/** Returns whether an adjective with this gloss is a numeral, a quantifier or a possessive. */
export function isDeterminer(sense: string): boolean {
  const { numerals, determiners, pronounNumbers } = ENGLISH_EXCEPTIONS;
  const isNumeral = sense.split(' ').every((word) => numerals.has(word));
  return isNumeral || determiners.has(sense) || pronounNumbers.has(sense);
}

function inflectPronoun(word: string, number: GrammaticalNumber): PronounForms {
  const [singular, plural] = ENGLISH_EXCEPTIONS.pronounNumbers.get(word) ?? [word, word];
  const subject = number === 'singular' ? singular : plural;
  const caseForms = CASE_FORMS.find((forms) => forms.subject === subject);
  return caseForms ?? { subject, object: subject, ...deriveDegrees(subject) };
}

export function derivePronounInflections(gloss: string): PronounInflections {
  const sense = getFirstSense(gloss);
  const series = GENDER_SERIES_BY_GLOSS[gloss] ?? GENDER_SERIES.find(({ m }) => m === sense);
  const inflectGender = (gender: Gender, number: GrammaticalNumber): PronounForms => ({
    ...inflectPronoun(series?.[gender] ?? sense, number),
    demonstrative: DEMONSTRATIVES_BY_GLOSS[gloss]?.[number],
  });
  const inflectGenders = (number: GrammaticalNumber): Record<Gender, PronounForms> => ({
    m: inflectGender('m', number),
    f: inflectGender('f', number),
    n: inflectGender('n', number),
  });
  return {
    kind: 'pronoun',
    singular: inflectGenders('singular'),
    plural: inflectGenders('plural'),
  };
}
