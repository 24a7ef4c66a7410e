import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ThemedText } from '@/components/ui/ThemedText';
import { useContentQuery } from '@/hooks/useDatabaseQuery';
import type { DeckFilter } from '@/lib/decks/deckFilter';
import { countFilterMatches } from '@/lib/decks/filterMatches';
import { formatCount } from '@/lib/text/numbers';

interface MatchCountProps {
  filter: DeckFilter;
  onChange: (filter: DeckFilter) => void;
}

/** The live number of cards that `filter` selects. If it is 0, offers All forms where that would help. */
export function MatchCount({ filter, onChange }: MatchCountProps): ReactNode {
  const allFormsFilter: DeckFilter = { ...filter, formScope: 'all' };
  const { data: matches } = useContentQuery(['filterMatches', filter], async (reader) => {
    const ownMatches = await countFilterMatches(reader, filter);
    const allFormsMatches =
      ownMatches.cardCount === 0 ? await countFilterMatches(reader, allFormsFilter) : null;
    return { ...ownMatches, allFormsCardCount: allFormsMatches?.cardCount ?? 0 };
  });
  if (!matches) return null;

  if (matches.cardCount > 0) {
    return (
      <ThemedText variant="caption" color="textSecondary" align="center">
        {formatCount(matches.cardCount, 'card')} from {formatCount(matches.lemmaCount, 'word')}
      </ThemedText>
    );
  }
  return (
    <View>
      <ThemedText variant="captionEmphasis" color="orange" align="center">
        No cards match this filter
      </ThemedText>
      {matches.allFormsCardCount > 0 && (
        <Button
          variant="text"
          label={`Use all forms (${formatCount(matches.allFormsCardCount, 'card')})`}
          onPress={() => onChange(allFormsFilter)}
        />
      )}
    </View>
  );
}
