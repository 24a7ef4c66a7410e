import { z } from 'zod';

import { readYaml } from '../../lexicon/readTable';
import { addFeatures, type Cell } from '../cells';
import { defineColumn, parseSelector, parseSpellings } from './columns';
import { getLexiconPath } from './paths';

const FILE_NAME = 'irregular.yaml';

const PARADIGMS = readYaml(
  getLexiconPath(FILE_NAME),
  z.record(z.string(), z.record(z.string(), z.record(z.string(), defineColumn(parseSpellings)))),
);

export function getIrregularCells(headword: string): Cell[] {
  const paradigm = PARADIGMS[headword];
  if (!paradigm) throw new Error(`headword "${headword}" has no paradigm in ${FILE_NAME}`);
  return Object.entries(paradigm).flatMap(([groupSelector, group]) => {
    const cells = Object.entries(group).map(([selector, spellings]) => ({
      features: parseSelector(selector),
      spellings,
    }));
    return addFeatures(cells, parseSelector(groupSelector));
  });
}
