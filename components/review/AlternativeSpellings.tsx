import type { ReactNode } from 'react';

import { MixedText } from '@/components/ui/MixedText';

export function AlternativeSpellings({ spellings }: { spellings: string[] }): ReactNode {
  return spellings.length > 0 && <SpellingNote text={`also ${spellings.join(', ')}`} />;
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
