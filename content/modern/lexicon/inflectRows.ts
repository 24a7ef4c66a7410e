import { FEATURE_VALUES } from '@/lib/grammar/features';

import {
  addFeatures,
  applyOverrides,
  clearUnusedCells,
  matchesAnySelector,
  type Cell,
} from '../cells';
import type { Nominal } from '../nominals/declension';
import { declineAdjective, declineDerivedAdjective } from '../nominals/declineAdjective';
import { declineNoun } from '../nominals/declineNoun';
import { markGlides } from '../phonology/synizesis';
import { addCompoundTenses } from '../verbs/compoundTenses';
import type { PrincipalPart } from '../verbs/conjugation';
import { conjugateSimpleTenses, type Verb } from '../verbs/simpleTenses';
import { getIrregularCells } from './irregularParadigms';
import type {
  AdjectiveRow,
  InflectionClass,
  NominalRow,
  NounRow,
  UninflectedRow,
  VerbRow,
} from './rows';

function markWords(words: string[], glideSpellings: string[]): string[] {
  return words.map((word) => markGlides(word, glideSpellings));
}

export function generateUninflectedCells({ headword, variants }: UninflectedRow): Cell[] {
  const spellings = [headword, ...variants].map((text) => ({ text, endingIndex: null }));
  return [{ features: {}, spellings }];
}

function declineRow<ClassName>(
  row: NominalRow & { inflectionClass: InflectionClass<ClassName> },
  declineNominal: (nominal: Nominal<ClassName>) => Cell[],
): Cell[] {
  if (row.inflectionClass === 'indeclinable') return generateUninflectedCells(row);
  if (row.inflectionClass === 'irregular') return getIrregularCells(row.headword);
  const isPluralOnly = matchesAnySelector({ number: 'singular' }, row.unusedCells);
  return declineNominal({
    headwords: markWords([row.headword, ...row.variants], row.synizesis),
    headwordNumber: isPluralOnly ? 'plural' : 'singular',
    classNames: row.inflectionClass,
    mobileStress: row.stress,
  });
}

export function generateNounCells(row: NounRow): Cell[] {
  const cells = applyOverrides(declineRow(row, declineNoun), row.overrides);
  return clearUnusedCells(cells, row.unusedCells);
}

export function generateAdjectiveCells(row: AdjectiveRow): Cell[] {
  const degreeCells = FEATURE_VALUES.degree.flatMap((degree) =>
    addFeatures(declineDerivedAdjective(markWords(row[degree], row.synizesis)), { degree }),
  );
  const positiveCells = applyOverrides(declineRow(row, declineAdjective), row.overrides);
  return clearUnusedCells([...positiveCells, ...degreeCells], row.unusedCells);
}

function createVerb(row: VerbRow): Verb {
  // A glide is marked only before a vowel, which for the stem of πι-ώ is in the ending.
  const markParts = <Endings>(parts: PrincipalPart<Endings>[]): PrincipalPart<Endings>[] =>
    parts.map(({ stem, endings }) => ({
      stem: markGlides(`${stem}ω`, row.synizesis).slice(0, -1),
      endings,
    }));
  return {
    present: markParts(row.present),
    perfective: markParts(row.perfective),
    passivePresent: markParts(row.passivePresent),
    passivePerfective: markParts(row.passivePerfective),
    perfectParticiple: markWords(row.perfectParticiple, row.synizesis),
    presentParticiple: markWords(row.presentParticiple, row.synizesis),
    augment: row.augment,
    imperfect: markParts(row.imperfect),
    aorist: markParts(row.aorist),
    passiveAorist: markParts(row.passiveAorist),
  };
}

/** A verb without a present stem (είμαι) takes its simple tenses from the irregular paradigms. */
export function generateVerbCells(row: VerbRow): Cell[] {
  const simpleCells =
    row.present.length === 0 && row.passivePresent.length === 0
      ? getIrregularCells(row.headword)
      : conjugateSimpleTenses(createVerb(row));
  const cells = addCompoundTenses(applyOverrides(simpleCells, row.overrides));
  return clearUnusedCells(cells, row.unusedCells);
}
