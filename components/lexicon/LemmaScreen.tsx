import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { getGridRoute } from '@/components/grid/gridRoute';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { useContentQuery, useUserQuery } from '@/hooks/useDatabaseQuery';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import { readCounterparts, type Counterpart } from '@/lib/lexicon/counterparts';
import { readForm, type Form } from '@/lib/lexicon/forms';
import { readLemmaProgress, type LemmaProgress } from '@/lib/lexicon/lemmaCards';
import { readLemmaEntry, type LemmaEntry } from '@/lib/lexicon/lemmas';
import { summarizeMatches } from '@/lib/lexicon/matchSummaries';

import { DefinitionsPanel } from './DefinitionsPanel';
import { EntryActions } from './EntryActions';
import { EntryHeader } from './EntryHeader';
import { EtymologyPanel } from './EtymologyPanel';
import { LemmaPage, PageQueryView } from './LemmaPage';
import { LemmaProgressPanel } from './LemmaProgressPanel';
import { useLemmaParameters } from './lemmaRoute';
import { MatchedForms } from './MatchedForms';
import { PrincipalPartsPanel } from './PrincipalPartsPanel';

export function LemmaScreen(): ReactNode {
  return (
    <LemmaPage>
      <EntryLoader />
    </LemmaPage>
  );
}

function EntryLoader(): ReactNode {
  const { lemmaId, markedFormIds } = useLemmaParameters();
  const entryQuery = useContentQuery(['lemmaEntry', lemmaId, markedFormIds], async (reader) => {
    const entry = await readLemmaEntry(reader, lemmaId);
    if (entry === null) return null;
    const forms = await Promise.all(markedFormIds.map((formId) => readForm(reader, formId)));
    return {
      entry,
      markedForms: forms.filter((form) => form !== null),
      counterparts: await readCounterparts(reader, entry),
    };
  });
  const progressQuery = useUserQuery(['lemmaProgress', lemmaId], (reader) =>
    readLemmaProgress(reader, lemmaId),
  );
  return (
    <PageQueryView query={entryQuery}>
      {(content) => (
        <PageQueryView query={progressQuery}>
          {(progress) => <Entry {...content} progress={progress} />}
        </PageQueryView>
      )}
    </PageQueryView>
  );
}

interface EntryProps {
  entry: LemmaEntry;
  markedForms: Form[];
  counterparts: Counterpart[];
  progress: LemmaProgress;
}

function Entry({ entry, markedForms, counterparts, progress }: EntryProps): ReactNode {
  const router = useRouter();
  const summaries = summarizeMatches(entry, markedForms);
  const markedFormIds = markedForms.map((form) => form.id);
  return (
    <>
      <NavigationBar title={LANGUAGE_LABELS[entry.language].full} />
      <ScrollColumn hasBottomInset>
        <EntryHeader entry={entry} />
        <EntryActions
          lemmaId={entry.id}
          isSuspended={progress.isSuspended}
          onOpenGrid={() => router.navigate(getGridRoute(entry.id, markedFormIds))}
        />
        {summaries.length > 0 && <MatchedForms summaries={summaries} />}
        {entry.principalParts.length > 0 && (
          <PrincipalPartsPanel principalParts={entry.principalParts} />
        )}
        <DefinitionsPanel definitions={entry.definitions} />
        <EtymologyPanel etymology={entry.etymology} counterparts={counterparts} />
        <LemmaProgressPanel progress={progress} />
      </ScrollColumn>
    </>
  );
}
