import { useState, type ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';
import { useSetting } from '@/hooks/useSettings';

import { RankedLemmas } from './RankedLemmas';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

export function LexiconScreen(): ReactNode {
  const language = useSetting('activeLang');
  const [query, setQuery] = useState('');
  return (
    <TabScreen title="Lexicon">
      <SearchField query={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <RankedLemmas key={language} language={language} />
      ) : (
        <SearchResults language={language} query={query} />
      )}
    </TabScreen>
  );
}
