import type { ReactNode } from 'react';

import { GreekText } from '@/components/ui/GreekText';
import { findMatchRange } from '@/lib/lexicon/matchSummaries';

/** The content of a `GreekText`, with the letters that `query` spells emphasized. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactNode {
  const range = findMatchRange(text, query);
  if (range === null) return text;
  return (
    <>
      {text.slice(0, range.start)}
      <GreekText weight="semibold" color="accent">
        {text.slice(range.start, range.end)}
      </GreekText>
      {text.slice(range.end)}
    </>
  );
}
