import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { SPACE } from '@/constants/layout';
import type { DeckFilter } from '@/lib/decks/deckFilter';
import {
  getChipLabel,
  isChipSelected,
  selectChips,
  toggleChip,
  type ChipGroup,
} from '@/lib/decks/filterChips';
import { capitalizeText } from '@/lib/grammar/labels';

interface FeatureChipsProps {
  group: ChipGroup;
  filter: DeckFilter;
  onChange: (filter: DeckFilter) => void;
}

export function FeatureChips({
  group: { feature, values },
  filter,
  onChange,
}: FeatureChipsProps): ReactNode {
  return (
    <View style={styles.group}>
      <GroupLabel>{capitalizeText(feature)}</GroupLabel>
      <View style={styles.chips}>
        <Chip
          label="Any"
          isSelected={filter.selectedValues[feature].length === 0}
          onPress={() => onChange(selectChips(filter, feature, []))}
        />
        {values.map((value) => (
          <Chip
            key={value}
            label={getChipLabel(feature, value)}
            isSelected={isChipSelected(filter, feature, value)}
            onPress={() => onChange(toggleChip(filter, feature, value))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
