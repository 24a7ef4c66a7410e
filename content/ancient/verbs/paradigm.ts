import { orderStudyForms } from '@/content/studyOrder/orderStudyForms';
import type { InflectedForm, Paradigm } from '@/content/types';

import { conjugateSystem, type Verb } from './conjugate';
import { attachPreverbs } from './preverbs';
import type { SystemCode } from './systems';
import {
  estimateWeights,
  isInSlotGroups,
  type SlotGroup,
  type SlotShareGetter,
  type SystemForms,
} from './weights';

interface VerbLemma {
  headword: string;
  /** The primary spelling, then its variants. */
  verbs: Verb[];
  /** The systems in use. The first one contains the citation form. */
  systems: { code: SystemCode; tokenCount: number }[];
  /** The slots that rank last in every system. */
  rareGroups: SlotGroup[];
  /** The systems that are doubtful in Attic, and so have no common form: ἐτέχθην. */
  rareSystems: SystemCode[];
  isImpersonal: boolean;
}

/** The principal parts in dictionary order. Each comes from the first of its systems in use. */
const PRINCIPAL_PART_SYSTEMS: SystemCode[][] = [
  ['pres.act', 'pres.mp'],
  ['fut.act', 'fut.mid', 'fut.pass'],
  ['aor.act', 'aor.mid'],
  ['aor2.act', 'aor2.mid'],
  ['perf.act'],
  ['perf2.act'],
  ['perf.mp'],
  ['aor.pass'],
  ['aor2.pass'],
];

/** An impersonal verb has the third person singular, the infinitive and the neuter participle. */
function isImpersonalForm({ features }: InflectedForm): boolean {
  if (features.mood === 'infinitive') return true;
  if (features.mood === 'participle') {
    return features.gender === 'n' && features.case !== 'vocative';
  }
  return features.person === 'third' && features.number === 'singular';
}

function conjugateLemma({ verbs, systems, isImpersonal }: VerbLemma): Map<SystemCode, SystemForms> {
  return new Map(
    systems.map(({ code, tokenCount }) => {
      const forms = conjugateSystem(verbs, code);
      if (forms.length === 0) throw new Error(`system "${code}" has no principal part`);
      return [code, { tokenCount, forms: isImpersonal ? forms.filter(isImpersonalForm) : forms }];
    }),
  );
}

/** Returns the primary spelling among `partForms`, then the cited variants of the first of `verbs`. */
function spellPrincipalPart(partForms: InflectedForm[], verbs: Verb[]): string[] {
  const citedSpellings = verbs
    .slice(0, 1)
    .flatMap(({ preverbs, citedVariants = [] }) =>
      citedVariants.map((variant) => attachPreverbs(preverbs, variant)),
    );
  return partForms
    .flatMap(({ text, alternatives }) => [text, ...alternatives])
    .filter((spelling, index) => index === 0 || citedSpellings.includes(spelling));
}

function collectRareForms(
  systemsByCode: Map<SystemCode, SystemForms>,
  rareSystems: SystemCode[],
): Set<InflectedForm> {
  return new Set(
    rareSystems.flatMap((code) => {
      const system = systemsByCode.get(code);
      if (system === undefined)
        throw new Error(`system "${code}" is in rareSlots but not in systems`);
      return system.forms;
    }),
  );
}

/**
 * Generates a verb's forms. The `commonCount` most frequent and the principal parts are common,
 * unless `lemma` marks them as rare.
 */
export function generateVerbParadigm(
  lemma: VerbLemma,
  getSlotShare: SlotShareGetter,
  commonCount: number,
): Paradigm {
  const systemsByCode = conjugateLemma(lemma);
  const systems = [...systemsByCode.values()];
  // `flatMap` copies elements many times slower than `concat`.
  const forms = ([] as InflectedForm[]).concat(...systems.map((system) => system.forms));
  const weights = estimateWeights(systems, getSlotShare, lemma.rareGroups);
  const rareForms = collectRareForms(systemsByCode, lemma.rareSystems);

  // A system starts with the indicative by which a dictionary cites it.
  const [citationForm] = forms;
  const formsByPart = PRINCIPAL_PART_SYSTEMS.map((codes) =>
    codes.flatMap((code) => systemsByCode.get(code)?.forms[0] ?? []),
  ).filter((partForms) => partForms.every((form) => form !== citationForm));
  const primaryParts = formsByPart.map(([form]) => form);

  return {
    forms: orderStudyForms(forms, {
      headword: lemma.headword,
      getWeight: (_form, index) => weights[index] ?? 0,
      commonCount,
      citationFeatures: citationForm?.features ?? null,
      isAlwaysCommon: (form) =>
        primaryParts.includes(form) && !isInSlotGroups(form.features, lemma.rareGroups),
      isNeverCommon: (form) => rareForms.has(form),
    }),
    citationSuffix: null,
    principalParts: [
      lemma.headword,
      ...formsByPart.flatMap((partForms) => spellPrincipalPart(partForms, lemma.verbs)),
    ],
  };
}
