import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GreekButtonLabel, UNGROUPED_PROPS } from '@/components/ui/GreekButtonLabel';
import { GreekText } from '@/components/ui/GreekText';
import { Row } from '@/components/ui/Row';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import { SPACE } from '@/constants/layout';
import { describeWordClass } from '@/lib/lexicon/lemmaLabels';
import type { Lemma } from '@/lib/lexicon/lemmas';
import { formatInteger } from '@/lib/text/numbers';

import { HighlightedText } from './HighlightedText';
import { getLemmaRoute } from './lemmaRoute';

/** The gutters, the row's padding, the rank and the chevron. */
const HEADWORD_INSET = 160;

interface LemmaRowProps {
  lemma: Lemma;
  /** Highlighted where the headword begins with it. */
  query?: string;
  markedFormIds?: string[];
  /** Replaces the word class below the headword. */
  details?: ReactNode;
}

/** A row that opens a lemma's entry. */
export function LemmaRow({ lemma, query = '', markedFormIds, details }: LemmaRowProps): ReactNode {
  const router = useRouter();
  const headwordStyle = useFittedGreekStyle(lemma.headword, 'list', HEADWORD_INSET);
  const wordClass = describeWordClass(lemma);
  const rank = formatInteger(lemma.frequencyRank);

  function openEntry(): void {
    Keyboard.dismiss();
    router.navigate(getLemmaRoute(lemma.id, markedFormIds));
  }

  return (
    <Row
      {...UNGROUPED_PROPS}
      title={
        <View style={styles.labels}>
          <View style={styles.headline}>
            <GreekButtonLabel
              aria-label={lemma.headword}
              onPress={openEntry}
              style={styles.shrinking}
            >
              <GreekText variant="list" style={headwordStyle}>
                <HighlightedText text={lemma.headword} query={query} />
              </GreekText>
            </GreekButtonLabel>
            <ThemedText
              aria-label={`${lemma.gloss}, ${wordClass}, rank ${rank}`}
              style={styles.shrinking}
            >
              {lemma.gloss}
            </ThemedText>
          </View>
          {details ?? (
            <ThemedText accessible={false} variant="caption" color="textSecondary">
              {wordClass}
            </ThemedText>
          )}
        </View>
      }
      trailing={
        <ThemedText
          accessible={false}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1}
        >
          #{rank}
        </ThemedText>
      }
      onPress={openEntry}
    />
  );
}

const styles = StyleSheet.create({
  labels: { paddingBottom: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  shrinking: { flexShrink: 1 },
});
