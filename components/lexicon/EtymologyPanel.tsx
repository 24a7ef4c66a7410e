import { useRouter } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { GreekText } from '@/components/ui/GreekText';
import { Row } from '@/components/ui/Row';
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
      <Row
        title={<GreekText variant="list">{headword}</GreekText>}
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
        <ThemedText style={styles.sentence}>
          {segments.map((segment, index) => (
            <SegmentText key={index} segment={segment} />
          ))}
        </ThemedText>
      )}
    </EntryPanel>
  );
}

function SegmentText({ segment }: { segment: EtymologySegment }): ReactNode {
  const router = useRouter();
  switch (segment.kind) {
    case 'text':
      return segment.text;
    case 'word':
      return <GreekText variant="grid">{segment.text}</GreekText>;
    case 'link':
      return (
        <GreekText
          role="link"
          variant="grid"
          weight="semibold"
          color="accent"
          onPress={() => router.push(getLemmaRoute(segment.lemmaId))}
        >
          {segment.text}
        </GreekText>
      );
  }
}

const styles = StyleSheet.create({ sentence: { lineHeight: GREEK_STYLES.grid.lineHeight } });
