import type { FeatureName, Features } from '@/lib/grammar/features';

import type { InflectedForm } from '../types';
import type { Spelling } from './phonology/attachEnding';

/** A paradigm cell with its spellings, the primary one first. A cell not in use has none. */
export interface Cell {
  features: Features;
  spellings: Spelling[];
}

/** Returns true if `features` has every value of `selector`. */
export function matchesSelector(features: Features, selector: Features): boolean {
  const names = Object.keys(selector) as FeatureName[];
  return names.every((name) => features[name] === selector[name]);
}

export function matchesAnySelector(features: Features, selectors: Features[]): boolean {
  return selectors.some((selector) => matchesSelector(features, selector));
}

export function selectCells(cells: Cell[], selector: Features): Cell[] {
  return cells.filter(({ features }) => matchesSelector(features, selector));
}

export function addFeatures(cells: Cell[], features: Features): Cell[] {
  return cells.map((cell) => ({
    features: Object.assign({}, cell.features, features),
    spellings: cell.spellings,
  }));
}

/** Replaces the spellings of every cell that the features of an override select. */
export function applyOverrides(cells: Cell[], overrides: Cell[]): Cell[] {
  const unmatched = overrides.find(({ features }) => selectCells(cells, features).length === 0);
  if (unmatched) {
    throw new Error(`selector "${Object.values(unmatched.features).join('.')}" matches no cell`);
  }
  return cells.map((cell) => {
    const override = overrides.find(({ features }) => matchesSelector(cell.features, features));
    return override ? { ...cell, spellings: override.spellings } : cell;
  });
}

export function clearUnusedCells(cells: Cell[], selectors: Features[]): Cell[] {
  return applyOverrides(
    cells,
    selectors.map((features) => ({ features, spellings: [] })),
  );
}

/** Returns one form per cell in use, without duplicate spellings. */
export function convertCellsToForms(cells: Cell[]): InflectedForm[] {
  return cells.flatMap(({ features, spellings }) => {
    const [primary] = spellings;
    if (!primary) return [];
    const alternatives = [...new Set(spellings.map(({ text }) => text))].slice(1);
    return { features, text: primary.text, alternatives, endingIndex: primary.endingIndex };
  });
}
