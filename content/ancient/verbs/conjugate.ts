import type { InflectedForm } from '@/content/types';
import type { Features } from '@/lib/grammar/features';

import { splitVariants } from '../nominals/caseTable';
import { declineParticiple } from '../nominals/participles';
import { createForm } from '../phonology/spelling';
import {
  accentFiniteForm,
  accentInfinitive,
  accentIrregularForm,
  prefixStem,
  type PrefixedStem,
} from './accent';
import type { Conjugation } from './conjugation';
import { spellPeriphrasis } from './periphrasis';
import { attachPreverbs, type Preverb } from './preverbs';
import { listSystemStems, type PrincipalParts } from './principalParts';
import {
  FINITE_CELLS,
  TENSE_SYSTEMS,
  type FiniteCell,
  type SystemCode,
  type TenseSystem,
} from './systems';

export interface BaseVerb {
  parts: PrincipalParts;
  /** The variants that a dictionary cites beside the primary parts, such as λέξω beside ἐρῶ. */
  citedVariants?: string[];
  /** Tables of whole forms. Each of their cells replaces the cell that the rules would give. */
  irregularForms?: Partial<Record<SystemCode, Conjugation>>;
}

export interface Verb extends BaseVerb {
  preverbs: Preverb[];
}

/** Everything from which one verb forms one system. */
interface SystemSource {
  preverbs: Preverb[];
  stems: { plain: PrefixedStem; augmented: PrefixedStem[]; conjugation: Conjugation }[];
  irregularForms: Conjugation;
}

function resolveSource(
  { preverbs, parts, irregularForms }: Verb,
  systemCode: SystemCode,
): SystemSource {
  const isReduplicated = TENSE_SYSTEMS[systemCode].tense === 'perfect';
  const stems = listSystemStems(parts, systemCode).map(({ stem, augmentedStems, conjugation }) => ({
    plain: prefixStem(preverbs, stem, isReduplicated),
    augmented: augmentedStems.map((augmentedStem) => prefixStem(preverbs, augmentedStem, true)),
    conjugation,
  }));
  return { preverbs, stems, irregularForms: irregularForms?.[systemCode] ?? {} };
}

function spellFiniteCell(
  { preverbs, stems, irregularForms }: SystemSource,
  { tableName, number, person }: FiniteCell,
): string[] {
  const isPast = tableName === 'past';
  const isOptative = tableName === 'optative';
  const irregularCell = irregularForms[tableName]?.[number]?.[person];
  if (irregularCell !== undefined) {
    return splitVariants(irregularCell).map((form) => accentIrregularForm(preverbs, form, isPast));
  }

  const spellings: string[] = [];
  for (const { plain, augmented, conjugation } of stems) {
    const endings = splitVariants(conjugation[tableName]?.[number]?.[person]);
    for (const stem of isPast ? augmented : [plain]) {
      for (const ending of endings) spellings.push(accentFiniteForm(stem, ending, isOptative));
    }
  }
  return spellings;
}

function spellInfinitive({ preverbs, stems, irregularForms }: SystemSource): string[] {
  if (irregularForms.infinitive !== undefined) {
    return splitVariants(irregularForms.infinitive).map((form) => attachPreverbs(preverbs, form));
  }
  return stems.flatMap(({ plain, conjugation: { infinitive, hasPenultInfinitive = false } }) =>
    splitVariants(infinitive).map((ending) => accentInfinitive(plain, ending, hasPenultInfinitive)),
  );
}

/** Returns one declension for each variant of the participle. */
function declineVariants(
  { preverbs, stems, irregularForms }: SystemSource,
  features: Features,
): InflectedForm[][] {
  if (irregularForms.participles !== undefined) {
    return irregularForms.participles.map(({ prefix = '', type }) =>
      declineParticiple(attachPreverbs(preverbs, prefix), type, features),
    );
  }
  return stems.flatMap(({ plain, conjugation: { participles = [] } }) =>
    participles.map(({ prefix = '', type }) =>
      declineParticiple(`${plain.text}-${prefix}`, type, features),
    ),
  );
}

function listParticipleForms(sources: SystemSource[], system: TenseSystem): InflectedForm[] {
  const [primaryForms = [], ...otherDeclensions] = sources.flatMap((source) =>
    declineVariants(source, { mood: 'participle', ...system }),
  );
  if (otherDeclensions.length === 0) return primaryForms;
  return primaryForms.map((form, index) => {
    const variants = [form, ...otherDeclensions.flatMap((forms) => forms[index] ?? [])];
    const [, ...alternatives] = new Set(
      variants.flatMap((variant) => [variant.text, ...variant.alternatives]),
    );
    return { ...form, alternatives };
  });
}

/**
 * Returns every form of one system. `verbs` are the spellings of one lemma, such as συλλέγω and
 * ξυλλέγω: the first gives the primary forms, and the others give alternatives.
 */
export function conjugateSystem(verbs: Verb[], systemCode: SystemCode): InflectedForm[] {
  const system: TenseSystem = TENSE_SYSTEMS[systemCode];
  const sources = verbs.map((verb) => resolveSource(verb, systemCode));
  const participleForms = listParticipleForms(sources, system);
  const forms: InflectedForm[] = [];

  for (const cell of FINITE_CELLS[systemCode]) {
    const simpleSpellings = sources.flatMap((source) => spellFiniteCell(source, cell));
    const isPeriphrastic = simpleSpellings.length === 0 && systemCode === 'perf.mp';
    const spellings = isPeriphrastic ? spellPeriphrasis(participleForms, cell) : simpleSpellings;
    if (spellings.length > 0) forms.push(createForm(cell.features, spellings));
  }

  const infinitives = sources.flatMap(spellInfinitive);
  if (infinitives.length > 0) {
    forms.push(createForm({ mood: 'infinitive', ...system }, infinitives));
  }
  return [...forms, ...participleForms];
}
