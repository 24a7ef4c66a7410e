import { groupByKeys } from '@/content/groupByKeys';
import { readMirrorFile } from '@/content/sources/mirror';

import { parseCellKey, type CodeTables } from './cellKeys';
import { createReferenceCell, type ReferenceCell } from './referenceCells';

const UNIMORPH_FILE = 'unimorph/grc/grc.gz';

const CODES: CodeTables = {
  case: { NOM: 'nominative', GEN: 'genitive', DAT: 'dative', ACC: 'accusative', VOC: 'vocative' },
  number: { SG: 'singular', PL: 'plural' },
  gender: { MASC: 'm', FEM: 'f', NEUT: 'n' },
};

/** Matches keys such as "N;GEN;SG" and "ADJ;GEN;SG;FEM", but not the dual. */
const KEY_PATTERN = /^\w+;(?<case>\w+);(?<number>SG|PL)(;(?<gender>\w+))?$/;
/** Separates the articles and variants in a form such as "οἱ, αἱ πρέσβεις / πρέσβεες". */
const WORD_SEPARATOR_PATTERN = /[ ,/]+/;

/** Parses UniMorph lines of headword, form and key. The variants of a cell are separate lines. */
export function parseUnimorphCells(text: string): ReferenceCell[] {
  const rows = text.split('\n').map((line) => line.split('\t'));
  const rowsByCell = groupByKeys(rows, ([headword, , key]) => [`${headword}\t${key}`]);
  return [...rowsByCell].flatMap(([cellName, cellRows]) => {
    const [headword = '', key = ''] = cellName.split('\t');
    const features = parseCellKey(key, [KEY_PATTERN], CODES);
    if (features === null) return [];
    // An adjective of two endings has no gender code for its masculine and feminine.
    if (key.startsWith('ADJ')) features.gender ??= 'm';
    const spellings = cellRows.flatMap(([, form = '']) => form.split(WORD_SEPARATOR_PATTERN));
    return createReferenceCell(headword, features, spellings);
  });
}

export function readUnimorphCells(): ReferenceCell[] {
  return parseUnimorphCells(readMirrorFile(UNIMORPH_FILE).toString());
}
