import { readTable, readYaml } from '@/content/lexicon/readTable';

import { getFrequencyPerMillion } from '../frequency';
import { getLexiconPath } from '../paths';
import { removeLengthMarks } from '../phonology/spelling';
import type { AncientEntry } from '../types';
import { generateNominalParadigm, type NominalLemma, type NominalPartOfSpeech } from './paradigm';
import {
  IRREGULAR_CELLS_BY_HEADWORD,
  NOMINAL_ROW,
  NOUN_ROW,
  type IrregularCells,
  type NominalRow,
} from './rows';
import { readSlotShares } from './slotShares';

interface LexiconFiles {
  partOfSpeech: NominalPartOfSpeech;
  tableFile: string;
  irregularFile?: string;
}

const LEXICON_FILES: LexiconFiles[] = [
  { partOfSpeech: 'noun', tableFile: 'nouns.tsv', irregularFile: 'irregularNouns.yaml' },
  {
    partOfSpeech: 'adjective',
    tableFile: 'adjectives.tsv',
    irregularFile: 'irregularAdjectives.yaml',
  },
  { partOfSpeech: 'pronoun', tableFile: 'pronouns.tsv', irregularFile: 'irregularPronouns.yaml' },
  { partOfSpeech: 'article', tableFile: 'articles.tsv', irregularFile: 'irregularArticles.yaml' },
  { partOfSpeech: 'other', tableFile: 'other.tsv' },
];

function readIrregularCells(fileName: string, rows: NominalRow[]): Record<string, IrregularCells> {
  const cellsByHeadword = readYaml(getLexiconPath(fileName), IRREGULAR_CELLS_BY_HEADWORD);
  for (const headword of Object.keys(cellsByHeadword)) {
    const rowCount = rows.filter((row) => row.headword === headword).length;
    if (rowCount !== 1) {
      throw new Error(`${fileName}: expected 1 row with headword "${headword}", found ${rowCount}`);
    }
  }
  return cellsByHeadword;
}

function createEntry(lemma: NominalLemma, location: string): AncientEntry {
  const { row, partOfSpeech } = lemma;
  const [phoneticSpelling = row.headword, ...otherSpellings] = row.spellings;
  return {
    id: row.id,
    language: 'ancient',
    headword: row.headword,
    alternativeHeadwords: [...otherSpellings.map(removeLengthMarks), ...row.aliases],
    phoneticSpelling,
    partOfSpeech,
    gender: row.gender[0] ?? null,
    frequencyPerMillion: getFrequencyPerMillion(row.frequency),
    tieBreakFrequency: row.tieBreakFrequency,
    gloss: row.gloss,
    usage: row.usage,
    otherGlosses: '',
    etymology: row.etymology,
    location,
    generateParadigm: (rank) => generateNominalParadigm(lemma, rank),
  };
}

/** Reads every Ancient word other than the verbs. */
export function readAncientNominals(): AncientEntry[] {
  const sharesByGroup = readSlotShares(getLexiconPath('nominalSlotShares.tsv'));
  return LEXICON_FILES.flatMap(({ partOfSpeech, tableFile, irregularFile }) => {
    const rowSchema = partOfSpeech === 'noun' ? NOUN_ROW : NOMINAL_ROW;
    const rows = readTable(getLexiconPath(tableFile), rowSchema);
    const cellsByHeadword = irregularFile ? readIrregularCells(irregularFile, rows) : {};
    return rows.map((row) => {
      const group = partOfSpeech === 'noun' ? `noun ${row.gender[0]}` : partOfSpeech;
      const slotShares = sharesByGroup.get(group) ?? new Map<string, number>();
      const irregularCells = cellsByHeadword[row.headword];
      return createEntry({ row, partOfSpeech, irregularCells, slotShares }, row.location);
    });
  });
}
