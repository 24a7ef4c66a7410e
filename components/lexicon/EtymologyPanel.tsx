import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { GreekRow } from '@/components/ui/GreekRow';
import { GreekText } from '@/components/ui/GreekText';
import { SpokenRuns } from '@/components/ui/SpokenRuns';
import { ThemedText } from '@/components/ui/ThemedText';
import { GREEK_STYLES } from '@/constants/typography';
import { LANGUAGE_LABELS } from '@/lib/grammar/labels';
import type { Counterpart } from '@/lib/lexicon/counterparts';
import {
  getEtymologySegments,
  type Etymology,
  type EtymologySegment,
} from '@/lib/lexicon/etymology';

import { EntryPanel } from './EntryPanel';
import { getLemmaRoute } from './lemmaRoute';

const LINK_PROPS = { weight: 'semibold', color: 'accent' } as const;

interface EtymologyPanelProps {
  etymology: Etymology | null;
  counterparts: Counterpart[];
}

export function EtymologyPanel({ etymology, counterparts }: EtymologyPanelProps): ReactNode {
  const router = useRouter();
  const segments = getEtymologySegments(etymology);
  const counterpartRows = counterparts.map(({ lemmaId, language, headword, gloss }) => (
    <Fragment key={lemmaId}>
      <Divider />
      <GreekRow
        title={headword}
        subtitle={`In ${LANGUAGE_LABELS[language].full} · “${gloss}”`}
        onPress={() => router.push(getLemmaRoute(lemmaId))}
      />
    </Fragment>
  ));
  return (
    <EntryPanel title="Etymology" footer={counterpartRows}>
      {segments.length === 0 ? (
        <ThemedText color="textSecondary">No etymology is recorded for this word.</ThemedText>
      ) : (
        <EtymologyText segments={segments} />
      )}
    </EntryPanel>
  );
}

function EtymologyText({ segments }: { segments: EtymologySegment[] }): ReactNode {
  const router = useRouter();
  const runs = segments.map((segment) => ({
    ...segment,
    onPress:
      segment.kind === 'link' ? () => router.push(getLemmaRoute(segment.lemmaId)) : undefined,
  }));
  return (
    <SpokenRuns runs={runs}>
      <ThemedText accessible={false} style={styles.sentence}>
        {runs.map(({ kind, text, onPress }, index) =>
          kind === 'text' ? (
            text
          ) : (
            <GreekText key={index} variant="grid" {...(onPress && LINK_PROPS)} onPress={onPress}>
              {text}
            </GreekText>
          ),
        )}
      </ThemedText>
    </SpokenRuns>
  );
}

const styles = StyleSheet.create({ sentence: { lineHeight: GREEK_STYLES.grid.lineHeight } });
