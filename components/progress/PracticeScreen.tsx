import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewSession } from '@/components/review/ReviewSession';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Features } from '@/lib/grammar/features';
import { createPracticeQueue } from '@/lib/queue/practiceQueue';

/** The route parameters are the features to practice. An unknown value matches no card. */
export function PracticeScreen(): ReactNode {
  const { database } = useRuntime();
  const features = useLocalSearchParams<Features>();
  return (
    <ReviewSession createQueue={(language) => createPracticeQueue(database, language, features)} />
  );
}
