import { isMap, isScalar, isSeq, parseDocument } from 'yaml';
import { z } from 'zod';

import { readMirrorFile } from '@/content/sources/mirror';
import type { Features } from '@/lib/grammar/features';

import { createForm, removeLengthMarks } from '../phonology/spelling';
import type { ReferenceCell } from './referenceCells';

const TEXTBOOK_FILES = ['dik', 'ltrg', 'pratt'].map(
  (name) => `jtauber/greek-inflexion/test_data/${name}_test.yaml.gz`,
);
const GAME_FILE = 'soliveira3/attic-greek-game/data/paradigms/verbs.json.gz';

type CodeTables = { [Name in keyof Features]: Record<string, Features[Name]> };

// prettier-ignore
const TEXTBOOK_CODES: CodeTables = {
  tense: { P: 'present', I: 'imperfect', F: 'future', A: 'aorist', X: 'perfect', Y: 'pluperfect' },
  voice: { A: 'active', M: 'middle', P: 'passive' },
  mood: { I: 'indicative', S: 'subjunctive', O: 'optative', D: 'imperative', N: 'infinitive', P: 'participle' },
  person: { 1: 'first', 2: 'second', 3: 'third' },
  case: { N: 'nominative', G: 'genitive', D: 'dative', A: 'accusative', V: 'vocative' },
  number: { S: 'singular', P: 'plural' },
  gender: { M: 'm', F: 'f', N: 'n' },
};

/** Matches keys such as "AAI.3P", "XMN" and "PAP.GSF". */
const TEXTBOOK_KEY_PATTERN =
  /^(?<tense>[A-Z])(?<voice>[A-Z])(?<mood>[A-Z])(\.((?<person>\d)|(?<case>[A-Z]))(?<number>[SP])(?<gender>[MFN])?)?$/;

const GAME_CODES: CodeTables = {
  tense: { pres: 'present', impf: 'imperfect', fut: 'future', aor: 'aorist', perf: 'perfect' },
  voice: { act: 'active', mid: 'middle', pass: 'passive', mp: 'mediopassive' },
  mood: { ind: 'indicative', inf: 'infinitive' },
  person: TEXTBOOK_CODES.person,
  number: { sg: 'singular', pl: 'plural' },
};

/** Matches keys such as "aor.act.ind.3.pl" and "pres.mp.inf", but not the dual. */
const GAME_KEY_PATTERN =
  /^(?<tense>\w+)\.(?<voice>\w+)\.(?<mood>\w+)(\.(?<person>\d)\.(?<number>sg|pl))?$/;

const gameCellSchema = z.object({ key: z.string(), forms: z.array(z.string()) });
const gameSchema = z.object({
  lemmas: z.array(z.object({ lemma: z.string(), cells: z.array(gameCellSchema) })),
});

function parseKey(key: string, keyPattern: RegExp, codeTables: CodeTables): Features | null {
  const codes = keyPattern.exec(key)?.groups;
  if (codes === undefined) return null;
  const entries = Object.entries(codeTables).map(([name, table]) => [
    name,
    table[codes[name] ?? ''],
  ]);
  return Object.fromEntries(entries) as Features;
}

/** Returns the features of a textbook key, or null if the key does not name a cell. */
export function parseTextbookKey(key: string): Features | null {
  const features = parseKey(key, TEXTBOOK_KEY_PATTERN, TEXTBOOK_CODES);
  if (features === null) return null;
  const hasSeparatePassive = features.tense === 'future' || features.tense === 'aorist';
  if (features.voice === 'middle' && !hasSeparatePassive) features.voice = 'mediopassive';
  return features;
}

/** Returns the features of an attic-greek-game key, or null for a dual. */
export function parseGameKey(key: string): Features | null {
  return parseKey(key, GAME_KEY_PATTERN, GAME_CODES);
}

function createCell(
  headword: string,
  features: Features,
  markedSpellings: string[],
): ReferenceCell {
  const { text, alternatives } = createForm(features, markedSpellings);
  return { headword: removeLengthMarks(headword), features, spellings: [text, ...alternatives] };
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
    return pairs.flatMap(({ key, value }) => {
      const features = parseTextbookKey(key);
      return features === null ? [] : createCell(headword, features, value.split('/'));
    });
  });
}

export function readTextbookVerbCells(): ReferenceCell[] {
  return TEXTBOOK_FILES.flatMap((file) => parseTextbookCells(readMirrorFile(file).toString()));
}

export function readGameVerbCells(): ReferenceCell[] {
  const { lemmas } = gameSchema.parse(JSON.parse(readMirrorFile(GAME_FILE).toString()));
  return lemmas.flatMap(({ lemma, cells }) =>
    cells.flatMap(({ key, forms }) => {
      const features = parseGameKey(key);
      return features === null ? [] : createCell(lemma, features, forms);
    }),
  );
}
