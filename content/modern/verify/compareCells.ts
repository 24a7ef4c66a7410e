import { getSlotCode } from '@/lib/grammar/slotCodes';
import { getMainWord } from '@/lib/lexicon/searchMainWord';

import { type Cell } from '../cells';
import type { ReferenceTable } from './reference';

export interface CellComparison {
  /** `primary` and `alternative` name the spelling that the reference confirms. */
  outcome: 'primary' | 'alternative' | 'mismatch' | 'unused';
  description: string;
}

function getOutcome(
  words: string[] | undefined,
  expectedWords: string[],
): CellComparison['outcome'] {
  if (!words) return 'mismatch';
  if (words.length === 0) return 'unused';
  const matchIndex = words.findIndex((word) => expectedWords.includes(word));
  if (matchIndex === -1) return 'mismatch';
  return matchIndex === 0 ? 'primary' : 'alternative';
}

/** Compares each cell of `table` with `cells`. A cell that `cells` lacks is a mismatch. */
export function compareCells(
  headword: string,
  cells: Cell[],
  table: ReferenceTable,
): CellComparison[] {
  const wordsBySlotCode = new Map(
    cells.map(({ features, spellings }) => [
      getSlotCode(features),
      spellings.map(({ text }) => getMainWord(text, 'modern')),
    ]),
  );
  const indeclinableWords = wordsBySlotCode.get(getSlotCode({}));
  return [...table].map(([slotCode, expectedWords]) => {
    const words = wordsBySlotCode.get(slotCode) ?? indeclinableWords;
    const generatedText = [...new Set(words)].join('/') || 'nothing';
    return {
      outcome: getOutcome(words, expectedWords),
      description: `${headword} ${slotCode}: generated ${generatedText}, reference ${expectedWords.join('/')}`,
    };
  });
}
