import type { ReactNode } from 'react';

import { LemmaPage, PageQueryView } from '@/components/lexicon/LemmaPage';
import { useLemmaParameters } from '@/components/lexicon/lemmaRoute';
import { useContentQuery, useUserQuery } from '@/hooks/useDatabaseQuery';
import { readLemmaForms } from '@/lib/lexicon/forms';
import { readLemmaCards } from '@/lib/lexicon/lemmaCards';
import { readLemma } from '@/lib/lexicon/lemmas';

import { LemmaGrid } from './LemmaGrid';

export function GridScreen(): ReactNode {
  return (
    <LemmaPage>
      <GridLoader />
    </LemmaPage>
  );
}

function GridLoader(): ReactNode {
  const { lemmaId, markedFormIds } = useLemmaParameters();
  const paradigmQuery = useContentQuery(['paradigm', lemmaId], async (reader) => {
    const lemma = await readLemma(reader, lemmaId);
    return lemma && { lemma, forms: await readLemmaForms(reader, lemmaId) };
  });
  const cardsQuery = useUserQuery(['lemmaCards', lemmaId], async (reader, now) => ({
    ...(await readLemmaCards(reader, lemmaId)),
    now,
  }));
  return (
    <PageQueryView query={paradigmQuery}>
      {(paradigm) => (
        <PageQueryView query={cardsQuery}>
          {(cards) => <LemmaGrid {...paradigm} {...cards} markedFormIds={markedFormIds} />}
        </PageQueryView>
      )}
    </PageQueryView>
  );
}
