import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { MixedText } from '@/components/ui/MixedText';
import { Row } from '@/components/ui/Row';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import type { Definition } from '@/lib/lexicon/definitions';
import { numberSenses, selectPreviewSenses } from '@/lib/lexicon/senseOutline';
import { containsGreek } from '@/lib/text/scripts';

import { EntryPanel } from './EntryPanel';

export function DefinitionsPanel({ definitions }: { definitions: Definition[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const senses = numberSenses(definitions);
  const previewSenses = selectPreviewSenses(senses);

  const toggleRow = (
    <>
      <Divider />
      <Row
        title={isExpanded ? 'Show fewer senses' : `Show all ${senses.length} senses`}
        titleColor="accent"
        trailing={<Icon glyph={isExpanded ? ChevronUp : ChevronDown} />}
        hasChevron={false}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
  return (
    <EntryPanel
      title="Definitions"
      caption={definitions[0]?.source}
      footer={previewSenses.length < senses.length && toggleRow}
    >
      {(isExpanded ? senses : previewSenses).map(({ level, marker, text }, index) => (
        <View
          key={index}
          accessible={!containsGreek(text)}
          style={[styles.sense, level === 2 && styles.subsense]}
        >
          {senses.length > 1 && (
            <ThemedText
              variant={level === 1 ? 'bodyEmphasis' : 'body'}
              color={level === 1 ? 'accent' : 'textSecondary'}
              style={styles.marker}
            >
              {marker}
            </ThemedText>
          )}
          <View style={styles.text}>
            <MixedText text={text} />
          </View>
        </View>
      ))}
    </EntryPanel>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: 'row', gap: SPACE.xs },
  subsense: { paddingLeft: SPACE.xl + SPACE.xs },
  marker: { minWidth: SPACE.xl, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
