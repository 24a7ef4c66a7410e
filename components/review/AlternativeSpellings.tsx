import type { ReactNode } from 'react';

import { MixedText } from '@/components/ui/MixedText';

const MAX_SPELLING_COUNT = 4;

export function AlternativeSpellings({ spellings }: { spellings: string[] }): ReactNode {
  if (spellings.length === 0) return null;
  const list = spellings.slice(0, MAX_SPELLING_COUNT).join(', ');
  const omittedCount = spellings.length - MAX_SPELLING_COUNT;
  const remainder = omittedCount > 0 ? ` and ${omittedCount} more in the grid` : '';
  return <SpellingNote text={`also ${list}${remainder}`} />;
}

/** A line below the answer that quotes other spellings. */
export function SpellingNote({ text }: { text: string }): ReactNode {
  return (
    <MixedText
      text={text}
      variant="callout"
      color="textSecondary"
      align="center"
      greekProps={{ variant: 'grid' }}
    />
  );
}
