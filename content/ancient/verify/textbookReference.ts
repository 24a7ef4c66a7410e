import { isMap, isScalar, isSeq, parseDocument } from 'yaml';

import { readMirrorFile } from '@/content/sources/mirror';
import type { Features } from '@/lib/grammar/features';

import { parseCellKey, type CodeTables } from './cellKeys';
import { createReferenceCell, type ReferenceCell } from './referenceCells';

const TEXTBOOK_FILES = ['dik', 'ltrg', 'pratt', 'pratt_noun'].map(
  (name) => `jtauber/greek-inflexion/test_data/${name}_test.yaml.gz`,
);

// prettier-ignore
const CODES: CodeTables = {
  tense: { P: 'present', I: 'imperfect', F: 'future', A: 'aorist', X: 'perfect', Y: 'pluperfect', Z: 'futurePerfect' },
  voice: { A: 'active', M: 'middle', P: 'passive' },
  mood: { I: 'indicative', S: 'subjunctive', O: 'optative', D: 'imperative', N: 'infinitive', P: 'participle' },
  person: { 1: 'first', 2: 'second', 3: 'third' },
  case: { N: 'nominative', G: 'genitive', D: 'dative', A: 'accusative', V: 'vocative' },
  number: { S: 'singular', P: 'plural' },
  gender: { M: 'm', F: 'f', N: 'n' },
};

/** Matches keys such as "AAI.3P", "XMN" and "PAP.GSF". */
const VERB_KEY_PATTERN =
  /^(?<tense>[A-Z])(?<voice>[A-Z])(?<mood>[A-Z])(\.((?<person>\d)|(?<case>[A-Z]))(?<number>[SP])(?<gender>[MFN])?)?$/;
/** Matches keys such as "GSF". The cells of a noun have no gender. */
const NOUN_KEY_PATTERN = /^(?<case>[A-Z])(?<number>[SP])[MFN]$/;

function parseVerbKey(key: string): Features | null {
  const features = parseCellKey(key, [VERB_KEY_PATTERN], CODES);
  const hasSeparatePassive = features?.tense === 'future' || features?.tense === 'aorist';
  return features?.voice === 'middle' && !hasSeparatePassive
    ? { ...features, voice: 'mediopassive' }
    : features;
}

/** A paradigm repeats a key for a second form, so it is read as a list of pairs, not as a map. */
function listScalarPairs(paradigm: unknown): { key: string; value: string }[] {
  if (!isMap(paradigm)) return [];
  return paradigm.items.flatMap(({ key, value }) =>
    isScalar(key) && isScalar(value) ? { key: String(key.value), value: String(value.value) } : [],
  );
}

/** Parses one of James Tauber's files of textbook paradigms. */
export function parseTextbookCells(yamlText: string): ReferenceCell[] {
  const { contents } = parseDocument(yamlText, { uniqueKeys: false });
  if (!isSeq(contents)) throw new Error('expected yamlText to be a list of paradigms');
  return contents.items.map(listScalarPairs).flatMap((pairs) => {
    const headword = pairs.find(({ key }) => key === 'lemma')?.value ?? '';
    // "APN" is a key of both kinds, so a noun is recognized by its genitive singular.
    const isNoun = pairs.some(({ key }) => key.startsWith('GS'));
    return pairs.flatMap(({ key, value }) => {
      const features = isNoun ? parseCellKey(key, [NOUN_KEY_PATTERN], CODES) : parseVerbKey(key);
      return features === null ? [] : createReferenceCell(headword, features, value.split('/'));
    });
  });
}

export function readTextbookCells(): ReferenceCell[] {
  return TEXTBOOK_FILES.flatMap((file) => parseTextbookCells(readMirrorFile(file).toString()));
}
