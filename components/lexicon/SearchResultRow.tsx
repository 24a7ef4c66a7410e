import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { SpokenRuns } from '@/components/ui/SpokenRuns';
import { ThemedText } from '@/components/ui/ThemedText';
import { GREEK_STYLES, NO_BREAK_SPACE } from '@/constants/typography';
import { summarizeMatches } from '@/lib/lexicon/matchSummaries';
import type { SearchResult } from '@/lib/lexicon/search';

import { HighlightedText } from './HighlightedText';
import { LemmaRow } from './LemmaRow';

const MAX_SUMMARY_COUNT = 2;

interface SearchResultRowProps {
  result: SearchResult;
  query: string;
}

/** A lemma with the inflected forms that matched `query`, and their parses. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
  query,
}: SearchResultRowProps): ReactNode {
  const { lemma, matchedForms } = result;
  const summaries = summarizeMatches(lemma, matchedForms);
  const hiddenCount = summaries.length - MAX_SUMMARY_COUNT;
  const lines = summaries.slice(0, MAX_SUMMARY_COUNT).map(({ text, parse }, index) => {
    const hasMore = hiddenCount > 0 && index === MAX_SUMMARY_COUNT - 1;
    const description = hasMore ? `${parse} (+${hiddenCount}${NO_BREAK_SPACE}more)` : parse;
    return (
      <SpokenRuns key={index} runs={[{ text }, { text: description }]}>
        <ThemedText accessible={false} variant="caption" color="textSecondary" style={styles.line}>
          <GreekText variant="caption">
            <HighlightedText text={text} query={query} />
          </GreekText>
          {` · ${description}`}
        </ThemedText>
      </SpokenRuns>
    );
  });
  return (
    <LemmaRow
      lemma={lemma}
      query={lines.length > 0 ? undefined : query}
      markedFormIds={matchedForms.map((form) => form.id)}
      details={lines.length > 0 ? lines : undefined}
    />
  );
});

const styles = StyleSheet.create({
  line: { paddingBottom: 2, lineHeight: GREEK_STYLES.caption.lineHeight },
});
