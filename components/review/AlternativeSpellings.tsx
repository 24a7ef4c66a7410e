import type { ReactNode } from 'react';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';

export function AlternativeSpellings({ spellings }: { spellings: string[] }): ReactNode {
  if (spellings.length === 0) return null;
  return (
    <ThemedText variant="callout" color="textSecondary" align="center">
      also{' '}
      <GreekText variant="grid" color="textSecondary">
        {spellings.join(', ')}
      </GreekText>
    </ThemedText>
  );
}
