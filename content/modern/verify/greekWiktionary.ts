import { parse } from 'csv-parse/sync';

import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';

import type { ReferenceForm } from './reference';

type ColumnName =
  | 'form'
  | 'lemma'
  | 'pos'
  | 'gender'
  | 'ptosi'
  | 'number'
  | 'person'
  | 'tense'
  | 'aspect'
  | 'mood'
  | 'verbform'
  | 'voice'
  | 'degree';
type LexiconRow = Record<ColumnName, string>;

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  NOUN: 'noun',
  ADJ: 'adjective',
  VERB: 'verb',
};

const TAG_FEATURES: Record<string, Features> = {
  Masc: { gender: 'm' },
  Fem: { gender: 'f' },
  Neut: { gender: 'n' },
  Nom: { case: 'nominative' },
  Gen: { case: 'genitive' },
  Acc: { case: 'accusative' },
  Voc: { case: 'vocative' },
  Sing: { number: 'singular' },
  Plur: { number: 'plural' },
  1: { person: 'first' },
  2: { person: 'second' },
  3: { person: 'third' },
  Act: { voice: 'active' },
  Pass: { voice: 'passive' },
  Cmp: { degree: 'comparative' },
  Sup: { degree: 'superlative' },
};

/** Keyed by the columns verbform, mood, tense and aspect. */
const VERB_FEATURES: Record<string, Features> = {
  'Fin,Ind,Pres,Imp': { tense: 'present', mood: 'indicative' },
  'Fin,Ind,Past,Imp': { tense: 'imperfect', mood: 'indicative' },
  'Fin,Ind,Past,Perf': { tense: 'aorist', mood: 'indicative' },
  'Fin,Ind,,Perf': { tense: 'aorist', mood: 'subjunctive' },
  'Fin,Imp,,Ind': { tense: 'present', mood: 'imperative' },
  'Fin,Imp,,Perf': { tense: 'aorist', mood: 'imperative' },
  'Conv,,,Imp': { tense: 'present', mood: 'participle' },
  'Part,,,Perf': { tense: 'perfect', mood: 'participle' },
};

const PLURAL_IMPERATIVE = /(τε|σθε)$/;
const PRESENT_PARTICIPLE = /[όύώά]μεν/;

/** The source tags every imperative as singular and every declined participle as perfect. */
function correctFeatures(features: Features, word: string): Features {
  if (features.mood === 'imperative' && PLURAL_IMPERATIVE.test(word)) {
    return { ...features, number: 'plural' };
  }
  if (features.mood === 'participle' && PRESENT_PARTICIPLE.test(word)) {
    return { ...features, tense: 'present' };
  }
  return features;
}

function parseRow(row: LexiconRow): ReferenceForm[] {
  const partOfSpeech = PARTS_OF_SPEECH[row.pos];
  const gender = partOfSpeech === 'noun' ? '' : row.gender;
  const features = [gender, row.ptosi, row.number, row.person, row.voice, row.degree].reduce(
    (rowFeatures, tag) => ({ ...rowFeatures, ...TAG_FEATURES[tag] }),
    VERB_FEATURES[[row.verbform, row.mood, row.tense, row.aspect].join()] ?? {},
  );
  if (!partOfSpeech || !(features.case ?? features.mood)) return [];
  const { lemma: headword, form: word } = row;
  return [{ headword, partOfSpeech, features: correctFeatures(features, word), word }];
}

/** Parses the lexicon derived from Greek Wiktionary, a CSV file with one form per row. */
export function parseGreekWiktionary(csv: string): ReferenceForm[] {
  return parse<LexiconRow>(csv, { columns: true }).flatMap(parseRow);
}
