import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useGoBack } from '@/hooks/useGoBack';
import type { DeckFilter } from '@/lib/decks/deckFilter';
import { saveDeckFilter } from '@/lib/decks/deckFilterTable';

const DISCARD_PROMPT = {
  title: 'Discard changes?',
  message: "You haven't saved your changes to this deck.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface FilterDraft {
  filter: DeckFilter;
  setFilter: (filter: DeckFilter) => void;
  saveAndClose: () => void;
  hasSaveError: boolean;
}

/** Holds unsaved edits to `savedFilter`, and asks before the screen closes with any. */
export function useFilterDraft(savedFilter: DeckFilter): FilterDraft {
  const { database, services } = useRuntime();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [editedFilter, setFilter] = useState<DeckFilter | null>(null);
  const filter = editedFilter ?? savedFilter;
  const hasChanges = JSON.stringify(filter) !== JSON.stringify(savedFilter);
  const save = useMutation({
    mutationFn: () => saveDeckFilter(database, filter, services.getNow()),
  });

  usePreventRemove(hasChanges && !save.isSuccess, async ({ data }) => {
    if (await services.confirmDestructiveAction(DISCARD_PROMPT)) navigation.dispatch(data.action);
  });

  // The screen closes from an effect, because the render above must lift the prevention first.
  const onSaved = useEffectEvent(goBack);
  useEffect(() => {
    if (save.isSuccess) onSaved();
  }, [save.isSuccess]);

  return {
    filter,
    setFilter,
    saveAndClose: hasChanges ? () => save.mutate() : goBack,
    hasSaveError: save.isError,
  };
}
