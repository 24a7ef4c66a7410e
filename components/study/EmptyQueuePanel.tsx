import { useRouter } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { Panel } from '@/components/ui/Panel';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { Language } from '@/lib/grammar/categories';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';

const EXPLANATIONS = {
  allDecksOff: {
    icon: Layers,
    title: 'All decks are off',
    remedy: 'Turn on a deck',
    link: { label: 'Open Decks', path: '/decks' },
  },
  noMatchingCards: {
    icon: SlidersHorizontal,
    title: 'No cards match your filters',
    remedy: 'Widen a filter',
    link: { label: 'Open Decks', path: '/decks' },
  },
  newCardsOff: {
    icon: CirclePause,
    title: 'New cards are paused',
    remedy: 'Allow some new cards per day',
    link: { label: 'Open Settings', path: '/settings' },
  },
};

interface EmptyQueuePanelProps {
  cause: keyof typeof EXPLANATIONS;
  language: Language;
}

/** Explains which of the learner's choices leaves nothing to study, and links to it. */
export function EmptyQueuePanel({ cause, language }: EmptyQueuePanelProps): ReactNode {
  const router = useRouter();
  const { icon, title, remedy, link } = EXPLANATIONS[cause];
  return (
    <Panel>
      <StatusMessage
        icon={icon}
        title={title}
        message={`${remedy} to study ${LANGUAGE_LABELS[language].full}.`}
        action={{ label: link.label, onPress: () => router.navigate(link.path) }}
      />
    </Panel>
  );
}
