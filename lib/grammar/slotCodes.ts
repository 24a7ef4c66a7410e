import type { Language } from './categories';
import { FEATURE_NAMES, lookUpFeature, type Features, type FeatureTable } from './features';

/** Form ids are stored in user databases and in iCloud, so these codes and their order are permanent. */
const FEATURE_CODES: FeatureTable = {
  tense: {
    present: 'pres',
    imperfect: 'impf',
    future: 'fut',
    futureContinuous: 'futcont',
    aorist: 'aor',
    perfect: 'perf',
    pluperfect: 'plup',
    futurePerfect: 'futperf',
  },
  mood: {
    indicative: 'ind',
    subjunctive: 'subj',
    optative: 'opt',
    conditional: 'cond',
    imperative: 'imp',
    infinitive: 'inf',
    participle: 'ptcp',
  },
  voice: { active: 'act', middle: 'mid', passive: 'pass', mediopassive: 'mp' },
  person: { first: '1', second: '2', third: '3' },
  case: { nominative: 'nom', genitive: 'gen', dative: 'dat', accusative: 'acc', vocative: 'voc' },
  number: { singular: 'sg', plural: 'pl' },
  gender: { m: 'm', f: 'f', n: 'n' },
  degree: { comparative: 'comp', superlative: 'sup' },
  variant: { secondAorist: 'aor2', secondPerfect: 'perf2', weak: 'weak' },
};

const FEATURES_BY_CODE = new Map(
  FEATURE_NAMES.flatMap((name) =>
    Object.entries(FEATURE_CODES[name]).map(([value, code]) => [code, { name, value }]),
  ),
);

const UNINFLECTED_SLOT_CODE = 'base';
const FORM_ID_SEPARATOR = ':';
const ANCIENT_LEMMA_ID_PREFIX = 'grc-';

interface FormIdParts {
  language: Language;
  lemmaId: string;
  slotCode: string;
}

/** Returns the permanent code of a paradigm cell, such as `aor.ind.act.3.pl`. */
export function getSlotCode(features: Features): string {
  let slotCode = '';
  for (const name of FEATURE_NAMES) {
    const code = features[name] && lookUpFeature(FEATURE_CODES, features, name);
    if (code) slotCode = slotCode === '' ? code : `${slotCode}.${code}`;
  }
  return slotCode === '' ? UNINFLECTED_SLOT_CODE : slotCode;
}

const featuresBySlotCode = new Map<string, Features>();

/** The inverse of `getSlotCode`. It ignores each part of `slotCode` that names no feature. */
export function parseSlotCode(slotCode: string): Readonly<Features> {
  const cachedFeatures = featuresBySlotCode.get(slotCode);
  if (cachedFeatures) return cachedFeatures;

  const features: Record<string, string> = {};
  for (const code of slotCode.split('.')) {
    const feature = FEATURES_BY_CODE.get(code);
    if (feature) features[feature.name] = feature.value;
  }
  featuresBySlotCode.set(slotCode, features);
  return features;
}

/** Returns the permanent id of a form, such as `grc-luo:aor.ind.act.3.pl`. */
export function createFormId(lemmaId: string, slotCode: string): string {
  return `${lemmaId}${FORM_ID_SEPARATOR}${slotCode}`;
}

export function parseFormId(formId: string): FormIdParts {
  const [lemmaId = '', slotCode = ''] = formId.split(FORM_ID_SEPARATOR);
  const language = lemmaId.startsWith(ANCIENT_LEMMA_ID_PREFIX) ? 'ancient' : 'modern';
  return { language, lemmaId, slotCode };
}
