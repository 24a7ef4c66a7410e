import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { TabScreen } from '@/components/ui/TabScreen';
import { useStudyOverview } from '@/hooks/useStudyOverview';

import { DeckTable } from './DeckTable';

export function DecksScreen(): ReactNode {
  const overviewQuery = useStudyOverview();
  return (
    <TabScreen title="Decks">
      <ScrollColumn>
        <QueryView query={overviewQuery}>
          {(overview) => <DeckTable decks={overview.decks} />}
        </QueryView>
      </ScrollColumn>
    </TabScreen>
  );
}
