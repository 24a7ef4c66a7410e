import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FooterBar } from '@/components/ui/FooterBar';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderRow } from '@/components/ui/SliderRow';
import { Toggle } from '@/components/ui/Toggle';
import { createDefaultDeckFilter, type DeckFilter } from '@/lib/decks/deckFilter';
import type { ChipGroup } from '@/lib/decks/filterChips';
import { DECK_LABELS } from '@/lib/grammar/labels';
import { formatInteger } from '@/lib/text/numbers';

import { FeatureChips } from './FeatureChips';
import { MatchCount } from './MatchCount';
import { useFilterDraft } from './useFilterDraft';

const MAX_RANK_STEPS = [100, 200, 300, 500, 750, 1000, 1500, 2000, 3000, 5000, 7500, 10_000];

const FORM_SCOPE_OPTIONS = [
  { value: 'common', label: 'Common' },
  { value: 'all', label: 'All' },
] as const;

const FORM_SCOPE_FOOTNOTES = {
  common: "New cards come from each word's most used forms.",
  all: 'New cards cover every form of each word, so you meet new words more slowly.',
};

interface DeckFilterFormProps {
  savedFilter: DeckFilter;
  chipGroups: ChipGroup[];
}

export function DeckFilterForm({ savedFilter, chipGroups }: DeckFilterFormProps): ReactNode {
  const { filter, setFilter, saveAndClose, hasSaveError } = useFilterDraft(savedFilter);
  const { language, deck } = filter;
  return (
    <>
      <NavigationBar
        title={DECK_LABELS[deck]}
        trailing={
          <Button
            variant="text"
            label="Reset"
            onPress={() => setFilter(createDefaultDeckFilter(language, deck))}
          />
        }
      />
      <ScrollColumn>
        <RowGroup footnote={FORM_SCOPE_FOOTNOTES[filter.formScope]}>
          <Row
            title="Study this deck"
            trailing={
              <Toggle
                label="Study this deck"
                isOn={filter.enabled}
                onChange={(enabled) => setFilter({ ...filter, enabled })}
              />
            }
          />
          <SliderRow
            title="Most common words"
            steps={MAX_RANK_STEPS}
            value={filter.maxRank}
            formatValue={(maxRank) => `Top ${formatInteger(maxRank)}`}
            onChange={(maxRank) => setFilter({ ...filter, maxRank })}
          />
          <Row
            title="Forms"
            trailing={
              <SegmentedControl
                label="Forms"
                options={FORM_SCOPE_OPTIONS}
                selectedValue={filter.formScope}
                onChange={(formScope) => setFilter({ ...filter, formScope })}
              />
            }
          />
        </RowGroup>
        {chipGroups.map((group) => (
          <FeatureChips key={group.feature} group={group} filter={filter} onChange={setFilter} />
        ))}
      </ScrollColumn>
      <FooterBar>
        {hasSaveError && (
          <ErrorBanner message="Couldn't save this deck. Check that your device has free storage." />
        )}
        <MatchCount filter={filter} onChange={setFilter} />
        <Button label="Save" onPress={saveAndClose} />
      </FooterBar>
    </>
  );
}
