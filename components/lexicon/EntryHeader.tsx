import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { GUTTER, SPACE } from '@/constants/layout';
import { GREEK_FONT, GREEK_STYLES } from '@/constants/typography';
import { capitalizeText } from '@/lib/grammar/labels';
import { describeWordClass } from '@/lib/lexicon/lemmaLabels';
import type { LemmaEntry } from '@/lib/lexicon/lemmas';
import { formatInteger } from '@/lib/text/numbers';

import { AudioButton } from './AudioButton';

/** The gutters, the header's padding and the comma. */
const HEADWORD_INSET = 2 * (GUTTER + SPACE.xs) + SPACE.md;

export function EntryHeader({ entry }: { entry: LemmaEntry }): ReactNode {
  const headwordStyle = useFittedGreekStyle(entry.headword, 'answer', HEADWORD_INSET);
  const wordClass = capitalizeText(describeWordClass(entry));
  return (
    <View style={styles.header}>
      <View style={styles.citation}>
        <GreekText selectable role="heading" variant="answer" style={[headwordStyle, styles.text]}>
          {entry.headword}
          {entry.citationSuffix !== null && (
            <GreekText color="textSecondary" style={styles.comma}>
              ,
            </GreekText>
          )}
        </GreekText>
        {entry.citationSuffix !== null && (
          <GreekText variant="list" color="textSecondary" style={styles.text}>
            {entry.citationSuffix}
          </GreekText>
        )}
      </View>
      <View style={styles.summary}>
        <View style={styles.facts}>
          <ThemedText variant="title">{entry.gloss}</ThemedText>
          <ThemedText
            aria-label={`Pronounced ${entry.ipa}`}
            variant="callout"
            color="textSecondary"
            style={styles.ipa}
          >
            /{entry.ipa}/
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {wordClass} · #{formatInteger(entry.frequencyRank)} most common
          </ThemedText>
        </View>
        <AudioButton audioKey={entry.audioKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs },
  citation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  comma: { fontSize: GREEK_STYLES.list.fontSize },
  text: { flexShrink: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  facts: { flex: 1, gap: 2 },
  ipa: { fontFamily: GREEK_FONT.regular },
});
