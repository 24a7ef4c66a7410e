import type { FeatureName, Features, FeatureTable } from '@/lib/grammar/features';
import { capitalizeText, FEATURE_LABELS, listLabels } from '@/lib/grammar/labels';
import type { Form } from '@/lib/lexicon/forms';

/** The features that distinguish the tables, row groups, rows and columns of one kind of form. */
export type TableShape = Record<'table' | 'group' | 'row' | 'column', FeatureName[]>;

/** In the order in which their tables appear within a section. */
export const TABLE_SHAPES = {
  finite: { table: [], group: ['mood'], row: ['voice'], column: ['number', 'person'] },
  nonFinite: { table: ['mood'], group: [], row: [], column: ['voice'] },
  declinedParticiple: {
    table: ['mood', 'voice'],
    group: ['number'],
    row: ['case'],
    column: ['gender'],
  },
  adjectival: { table: ['number'], group: [], row: ['case'], column: ['gender'] },
  nominal: { table: ['gender'], group: [], row: ['case'], column: ['number'] },
} satisfies Record<string, TableShape>;

export function getTableShape({ deck, features }: Form): TableShape {
  if (features.mood) {
    if (features.person) return TABLE_SHAPES.finite;
    return features.case ? TABLE_SHAPES.declinedParticiple : TABLE_SHAPES.nonFinite;
  }
  return features.gender && deck !== 'noun' ? TABLE_SHAPES.adjectival : TABLE_SHAPES.nominal;
}

/** Row labels stay on screen while the columns scroll, so the long ones are abbreviated. */
const ROW_LABELS: FeatureTable = {
  ...FEATURE_LABELS,
  mood: {
    ...FEATURE_LABELS.mood,
    indicative: 'indic.',
    subjunctive: 'subj.',
    optative: 'opt.',
    conditional: 'cond.',
    imperative: 'imper.',
  },
  voice: { ...FEATURE_LABELS.voice, mediopassive: 'mid./pass.' },
  case: {
    nominative: 'nom.',
    genitive: 'gen.',
    dative: 'dat.',
    accusative: 'acc.',
    vocative: 'voc.',
  },
};

/** Joins the non-empty `words`, with a capital first letter. */
export function formatTitle(words: string[]): string {
  return capitalizeText(words.filter((word) => word !== '').join(' '));
}

export function getRowLabel(features: Features, shape: TableShape): string {
  return formatTitle(listLabels(features, shape.row, ROW_LABELS));
}

/** Columns sort by number and then by person, but are named the other way round: "1st singular". */
export function getColumnLabel(features: Features, shape: TableShape): string {
  return formatTitle(listLabels(features, shape.column).reverse());
}
