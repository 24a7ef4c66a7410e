import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';
import { useDisplayedLanguage } from '@/hooks/useDisplayedLanguage';
import { parseRankQuery } from '@/lib/lexicon/rankQuery';

import { RankedLemmas } from './RankedLemmas';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function LexiconScreen(): ReactNode {
  const language = useDisplayedLanguage();
  const [query, setQuery] = useState('');
  const firstRank = query.trim() === '' ? 1 : parseRankQuery(query);
  return (
    <TabScreen title="Lexicon">
      <SearchField query={query} onChange={setQuery} />
      {firstRank !== null ? (
        <RankedLemmas key={language} language={language} firstIndex={firstRank - 1} />
      ) : (
        <SearchResults language={language} query={query} />
      )}
    </TabScreen>
  );
}
