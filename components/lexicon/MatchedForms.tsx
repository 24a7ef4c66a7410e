import type { ReactNode } from 'react';

import { GreekText } from '@/components/ui/GreekText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { capitalizeText } from '@/lib/grammar/labels';
import type { MatchSummary } from '@/lib/lexicon/matchSummaries';

/** The inflected forms through which a search led to the entry, with every parse. */
export function MatchedForms({ summaries }: { summaries: MatchSummary[] }): ReactNode {
  return (
    <RowGroup title="Matches your search">
      {summaries.map(({ text, parse }) => (
        <Row
          key={parse}
          title={<GreekText variant="list">{text}</GreekText>}
          subtitle={capitalizeText(parse)}
        />
      ))}
    </RowGroup>
  );
}
