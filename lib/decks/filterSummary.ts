import { capitalizeText } from '@/lib/grammar/labels';
import { formatInteger } from '@/lib/text/numbers';

import { FILTER_FEATURES, type DeckFilter } from './deckFilter';
import { getChipLabel } from './filterChips';

/** Returns the line below a deck's name: "Off", "Top 10,000" or "Aorist, indicative · top 500". */
export function summarizeFilter(filter: DeckFilter): string {
  if (!filter.enabled) return 'Off';
  const chipLabels = FILTER_FEATURES.flatMap((feature) =>
    filter.selectedValues[feature].map((value) => getChipLabel(feature, value).toLowerCase()),
  );
  const parts = [
    chipLabels.join(', '),
    `top ${formatInteger(filter.maxRank)}`,
    filter.formScope === 'all' ? 'all forms' : '',
  ];
  return capitalizeText(parts.filter((part) => part !== '').join(' · '));
}
