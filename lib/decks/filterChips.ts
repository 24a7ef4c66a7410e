import type { Deck, Language } from '@/lib/grammar/categories';
import { FEATURE_VALUES, type FeatureValue } from '@/lib/grammar/features';
import { capitalizeText, FEATURE_LABELS } from '@/lib/grammar/labels';
import type { SqlReader } from '@/services/database';

import { FILTER_FEATURES, type DeckFilter, type FilterFeature } from './deckFilter';

type ChipValue = FeatureValue<FilterFeature>;

export interface ChipGroup {
  feature: FilterFeature;
  values: ChipValue[];
}

const DISTINCT_VALUE_COLUMNS = FILTER_FEATURES.map(
  (name) => `group_concat(DISTINCT "${name}") AS "${name}"`,
).join(', ');

/** Returns the chips whose values occur in the deck. A feature with a single value offers no choice. */
export async function readChipGroups(
  reader: SqlReader,
  language: Language,
  deck: Deck,
): Promise<ChipGroup[]> {
  const [row] = await reader.queryRows<Record<FilterFeature, string | null>>(
    `SELECT ${DISTINCT_VALUE_COLUMNS} FROM slots WHERE language = ? AND deck = ?`,
    [language, deck],
  );
  return FILTER_FEATURES.map((feature) => {
    const occurringValues = (row?.[feature]?.split(',') ?? []).flatMap((value) =>
      value === 'mediopassive' ? ['middle', 'passive'] : value,
    );
    return { feature, values: sortInGrammarOrder(feature, occurringValues) };
  }).filter((group) => group.values.length > 1);
}

export function getChipLabel<Feature extends FilterFeature>(
  feature: Feature,
  value: FeatureValue<Feature>,
): string {
  return capitalizeText(FEATURE_LABELS[feature][value]);
}

export function isChipSelected(
  filter: DeckFilter,
  feature: FilterFeature,
  value: ChipValue,
): boolean {
  return filter.selectedValues[feature].some((selectedValue) => selectedValue === value);
}

export function toggleChip(
  filter: DeckFilter,
  feature: FilterFeature,
  value: ChipValue,
): DeckFilter {
  const otherValues = filter.selectedValues[feature].filter(
    (selectedValue) => selectedValue !== value,
  );
  return selectChips(
    filter,
    feature,
    isChipSelected(filter, feature, value) ? otherValues : [...otherValues, value],
  );
}

export function selectChips(
  filter: DeckFilter,
  feature: FilterFeature,
  values: ChipValue[],
): DeckFilter {
  return {
    ...filter,
    selectedValues: { ...filter.selectedValues, [feature]: sortInGrammarOrder(feature, values) },
  };
}

function sortInGrammarOrder(feature: FilterFeature, values: string[]): ChipValue[] {
  return FEATURE_VALUES[feature].filter((value) => values.includes(value));
}
