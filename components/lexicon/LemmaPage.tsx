import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { parseFormId } from '@/lib/grammar/slotCodes';

import { useLemmaParameters } from './lemmaRoute';

/** The page of the route's lemma, in the accent of that lemma's language. New parameters reset it. */
export function LemmaPage({ children }: { children: ReactNode }): ReactNode {
  const { lemmaId, markedFormIds } = useLemmaParameters();
  return (
    <ThemeProvider language={parseFormId(lemmaId).language}>
      <Screen key={[lemmaId, ...markedFormIds].join()}>{children}</Screen>
    </ThemeProvider>
  );
}

interface PageQueryViewProps<Result> {
  /** A null result means that the lexicon lacks the lemma. */
  query: UseQueryResult<Result | null>;
  /** Renders the whole page, including its navigation bar. */
  children: (result: Result) => ReactNode;
}

/** Renders a query's result, or its loading, error or not-found state below a Back button. */
export function PageQueryView<Result>({ query, children }: PageQueryViewProps<Result>): ReactNode {
  const router = useRouter();
  if (query.isSuccess && query.data !== null) return children(query.data);
  return (
    <>
      <NavigationBar />
      <ScrollColumn hasBottomInset>
        <QueryView query={query}>
          {() => (
            <StatusMessage
              icon={BookX}
              title="Word not found"
              message="This link leads to a word that isn't in the lexicon."
              action={{ label: 'Search the Lexicon', onPress: () => router.dismissTo('/lexicon') }}
            />
          )}
        </QueryView>
      </ScrollColumn>
    </>
  );
}
