import type { PartOfSpeech } from '@/lib/grammar/categories';
import type { Features } from '@/lib/grammar/features';

import type { ReferenceForm } from './reference';

interface KaikkiEntry {
  word: string;
  pos: string;
  /** Only the cells of an inflection table have a `source`. */
  forms?: { form: string; tags?: string[]; source?: string }[];
}

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  noun: 'noun',
  adj: 'adjective',
  verb: 'verb',
};

const MASCULINE_CITATION: Features = { case: 'nominative', number: 'singular', gender: 'm' };

/** A cell has the features of every row whose tags it has. */
const TAG_FEATURES: [tags: string[], features: Features][] = [
  [['nominative'], { case: 'nominative' }],
  [['genitive'], { case: 'genitive' }],
  [['accusative'], { case: 'accusative' }],
  [['vocative'], { case: 'vocative' }],
  [['singular'], { number: 'singular' }],
  [['plural'], { number: 'plural' }],
  [['masculine'], { gender: 'm' }],
  [['feminine'], { gender: 'f' }],
  [['neuter'], { gender: 'n' }],
  [['first-person'], { person: 'first' }],
  [['second-person'], { person: 'second' }],
  [['third-person'], { person: 'third' }],
  [['active'], { voice: 'active' }],
  [['passive'], { voice: 'passive' }],
  [['indicative', 'present'], { tense: 'present', mood: 'indicative' }],
  [['indicative', 'imperfect'], { tense: 'imperfect', mood: 'indicative' }],
  [['indicative', 'past'], { tense: 'aorist', mood: 'indicative' }],
  [['dependent'], { tense: 'aorist', mood: 'subjunctive' }],
  [['imperative', 'imperfective'], { tense: 'present', mood: 'imperative' }],
  [['imperative', 'perfective'], { tense: 'aorist', mood: 'imperative' }],
  [['participle', 'present', 'active'], { tense: 'present', mood: 'participle' }],
  [
    ['participle', 'present', 'passive'],
    { tense: 'present', mood: 'participle', ...MASCULINE_CITATION },
  ],
  [
    ['participle', 'past', 'passive'],
    { tense: 'perfect', mood: 'participle', ...MASCULINE_CITATION },
  ],
];

/** A whole word in a cell, which may also hold brackets, notes and bare suffixes (‑ομε). */
const WHOLE_WORD = /(?<![-‑ά-ώΐ])[ά-ώΐ]{2,}/g;

function convertTags(cellTags: string[]): Features {
  return TAG_FEATURES.filter(([tags]) => tags.every((tag) => cellTags.includes(tag))).reduce(
    (cellFeatures, [, features]) => ({ ...cellFeatures, ...features }),
    {},
  );
}

function parseEntry({ word: headword, pos, forms = [] }: KaikkiEntry): ReferenceForm[] {
  const partOfSpeech = PARTS_OF_SPEECH[pos];
  if (!partOfSpeech) return [];
  return forms.flatMap(({ form, tags = [], source }) => {
    const features = convertTags(tags);
    if (!source || !(features.case ?? features.mood)) return [];
    const words = form.match(WHOLE_WORD) ?? [];
    return words.map((word) => ({ headword, partOfSpeech, features, word }));
  });
}

/** Parses the kaikki.org extract of English Wiktionary, which has one JSON entry per line. */
export function parseEnglishWiktionary(jsonLines: string): ReferenceForm[] {
  return jsonLines
    .trim()
    .split('\n')
    .flatMap((line) => parseEntry(JSON.parse(line) as KaikkiEntry));
}
