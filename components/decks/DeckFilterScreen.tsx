import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useUserQuery } from '@/hooks/useDatabaseQuery';
import { useSetting } from '@/hooks/useSettings';
import { readDeckFilter } from '@/lib/decks/deckFilterTable';
import { readChipGroups } from '@/lib/decks/filterChips';
import { DECKS, type Deck } from '@/lib/grammar/categories';
import { DECK_LABELS } from '@/lib/grammar/labels';

import { DeckFilterForm } from './DeckFilterForm';

export function DeckFilterScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ deck: string }>();
  const deck = DECKS.find((candidate) => candidate === parameters.deck);
  return deck ? <DeckFilterLoader deck={deck} /> : <NotFoundScreen />;
}

function DeckFilterLoader({ deck }: { deck: Deck }): ReactNode {
  // A sync can change the active language; an open form keeps the one that it started with.
  const [language] = useState(useSetting('activeLang'));
  const query = useUserQuery(['deckFilter', language, deck], async (reader) => ({
    savedFilter: await readDeckFilter(reader, language, deck),
    chipGroups: await readChipGroups(reader, language, deck),
  }));
  return (
    <Screen>
      {!query.isSuccess && <NavigationBar title={DECK_LABELS[deck]} />}
      <QueryView query={query}>{(result) => <DeckFilterForm {...result} />}</QueryView>
    </Screen>
  );
}
