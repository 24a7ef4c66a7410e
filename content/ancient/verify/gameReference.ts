import { z } from 'zod';

import { readMirrorFile } from '@/content/sources/mirror';

import { parseCellKey, type CodeTables } from './cellKeys';
import { createReferenceCell, type ReferenceCell } from './referenceCells';

const GAME_FILES = ['nouns', 'adjectives', 'verbs'].map(
  (name) => `soliveira3/attic-greek-game/data/paradigms/${name}.json.gz`,
);

const CODES: CodeTables = {
  tense: { pres: 'present', impf: 'imperfect', fut: 'future', aor: 'aorist', perf: 'perfect' },
  voice: { act: 'active', mid: 'middle', pass: 'passive', mp: 'mediopassive' },
  mood: { ind: 'indicative', inf: 'infinitive' },
  person: { 1: 'first', 2: 'second', 3: 'third' },
  case: { nom: 'nominative', gen: 'genitive', dat: 'dative', acc: 'accusative', voc: 'vocative' },
  number: { sg: 'singular', pl: 'plural' },
  gender: { m: 'm', f: 'f', n: 'n' },
};

/** Match keys such as "gen.sg.f", "aor.act.ind.3.pl" and "pres.mp.inf", but not the dual. */
const KEY_PATTERNS = [
  /^(?<case>\w+)\.(?<number>sg|pl)(\.(?<gender>\w))?$/,
  /^(?<tense>\w+)\.(?<voice>\w+)\.(?<mood>ind|inf)(\.(?<person>\d)\.(?<number>sg|pl))?$/,
];

const CELL = z.object({ key: z.string(), forms: z.array(z.string()) });
const PARADIGMS = z.object({
  lemmas: z.array(z.object({ lemma: z.string(), cells: z.array(CELL) })),
});

/** Parses one paradigm file of attic-greek-game. */
export function parseGameCells(jsonText: string): ReferenceCell[] {
  return PARADIGMS.parse(JSON.parse(jsonText)).lemmas.flatMap(({ lemma, cells }) =>
    cells.flatMap(({ key, forms }) => {
      const features = parseCellKey(key, KEY_PATTERNS, CODES);
      return features === null ? [] : createReferenceCell(lemma, features, forms);
    }),
  );
}

export function readGameCells(): ReferenceCell[] {
  return GAME_FILES.flatMap((file) => parseGameCells(readMirrorFile(file).toString()));
}
