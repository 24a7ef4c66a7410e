import type { Features } from '@/lib/grammar/features';

import { addFeatures, matchesSelector, selectCells, type Cell } from '../cells';
import { attachEnding, type Spelling } from '../phonology/attachEnding';
import { ACTIVE_CONJUGATIONS } from './activeEndings';
import { conjugateParts } from './conjugation';
import { DEPENDENT, IMPERFECT, PRESENT } from './simpleTenses';

/** A particle before a simple tense: θα γράψω. */
const PARTICLE_TENSES: { features: Features; particle: string; simpleTense: Features }[] = [
  { features: { tense: 'future', mood: 'indicative' }, particle: 'θα', simpleTense: DEPENDENT },
  {
    features: { tense: 'futureContinuous', mood: 'indicative' },
    particle: 'θα',
    simpleTense: PRESENT,
  },
  { features: { tense: 'present', mood: 'conditional' }, particle: 'θα', simpleTense: IMPERFECT },
  { features: { tense: 'present', mood: 'subjunctive' }, particle: 'να', simpleTense: PRESENT },
  { features: { tense: 'aorist', mood: 'subjunctive' }, particle: 'να', simpleTense: DEPENDENT },
];

const { present, imperfect } = ACTIVE_CONJUGATIONS.ω;
const PRESENT_AUXILIARY = conjugateParts([{ stem: 'έχ', endings: present }], attachEnding);
const PAST_AUXILIARY = conjugateParts([{ stem: 'είχ', endings: imperfect }], attachEnding);
const AUXILIARY_GERUND = 'έχοντας';

/** The forms of έχω that precede the non-finite form: έχω γράψει. */
const PERFECT_AUXILIARIES: Cell[] = [
  ...addFeatures(PRESENT_AUXILIARY, { tense: 'perfect', mood: 'indicative' }),
  ...addFeatures(PAST_AUXILIARY, { tense: 'pluperfect', mood: 'indicative' }),
  ...addFeatures(prependToCells('θα', PRESENT_AUXILIARY), {
    tense: 'futurePerfect',
    mood: 'indicative',
  }),
  ...addFeatures(prependToCells('θα', PAST_AUXILIARY), { tense: 'perfect', mood: 'conditional' }),
  ...addFeatures(prependToCells('να', PRESENT_AUXILIARY), {
    tense: 'perfect',
    mood: 'subjunctive',
  }),
];

/** The non-finite form is spelled like the third person singular of the dependent. */
const NONFINITE: Features = { ...DEPENDENT, person: 'third', number: 'singular' };

function prependToSpellings(words: string, spellings: Spelling[]): Spelling[] {
  const prefix = `${words} `;
  return spellings.map(({ text, endingIndex }) => ({
    text: prefix + text,
    endingIndex: endingIndex === null ? null : prefix.length + endingIndex,
  }));
}

function prependToCells(words: string, cells: Cell[]): Cell[] {
  return cells.map((cell) => ({ ...cell, spellings: prependToSpellings(words, cell.spellings) }));
}

function buildPerfectTenses(nonfinite: Cell): Cell[] {
  return PERFECT_AUXILIARIES.map((auxiliary) => ({
    features: { ...auxiliary.features, voice: nonfinite.features.voice },
    spellings: auxiliary.spellings.flatMap(({ text }) =>
      prependToSpellings(text, nonfinite.spellings),
    ),
  }));
}

function buildPerfectGerund(nonfinite: Cell): Cell {
  return {
    features: { tense: 'perfect', mood: 'participle', voice: 'active' },
    spellings: prependToSpellings(AUXILIARY_GERUND, nonfinite.spellings),
  };
}

/** After a particle, a present that is spelled like the dependent (πάω) is read as perfective. */
function removePerfectiveAlternatives(simpleCells: Cell[]): Cell[] {
  const dependentTexts = selectCells(simpleCells, DEPENDENT)
    .flatMap(({ spellings }) => spellings)
    .map(({ text }) => text);
  return simpleCells.map((cell) => {
    if (!matchesSelector(cell.features, PRESENT)) return cell;
    const spellings = cell.spellings.filter(({ text }) => !dependentTexts.includes(text));
    // A verb with one stem for both aspects (κάνω) has no other spelling.
    return spellings.length > 0 ? { ...cell, spellings } : cell;
  });
}

/** Completes a verb: adds the tenses with θα, να and έχω, which replace the bare dependent. */
export function addCompoundTenses(simpleCells: Cell[]): Cell[] {
  const nonfiniteCells = selectCells(simpleCells, NONFINITE);
  const cellsAfterParticle = removePerfectiveAlternatives(simpleCells);
  return [
    ...simpleCells.filter(({ features }) => !matchesSelector(features, DEPENDENT)),
    ...PARTICLE_TENSES.flatMap(({ features, particle, simpleTense }) =>
      addFeatures(prependToCells(particle, selectCells(cellsAfterParticle, simpleTense)), features),
    ),
    ...nonfiniteCells.flatMap(buildPerfectTenses),
    ...selectCells(nonfiniteCells, { voice: 'active' }).map(buildPerfectGerund),
  ];
}
