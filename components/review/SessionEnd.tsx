import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { FooterBar } from '@/components/ui/FooterBar';
import { GreekText } from '@/components/ui/GreekText';
import { Panel } from '@/components/ui/Panel';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { ThemedText } from '@/components/ui/ThemedText';
import { SPACE } from '@/constants/layout';
import {
  summarizeSession,
  type SessionReview,
  type SessionSummary,
} from '@/lib/cards/sessionSummary';
import type { Language } from '@/lib/grammar/categories';
import { formatDuration, formatInteger, formatPercentage } from '@/lib/text/numbers';

import { MissedForms } from './MissedForms';

const CONGRATULATIONS: Record<Language, string> = { modern: 'Μπράβο!', ancient: 'Εὖγε!' };

interface SessionEndProps {
  language: Language;
  reviews: SessionReview[];
  onDone: () => void;
}

export function SessionEnd({ language, reviews, onDone }: SessionEndProps): ReactNode {
  return (
    <>
      <ScrollColumn>
        {reviews.length > 0 ? (
          <SessionResults language={language} summary={summarizeSession(reviews)} />
        ) : (
          <StatusMessage
            icon={CircleCheckBig}
            title="Nothing to study"
            message="No cards are waiting right now."
          />
        )}
      </ScrollColumn>
      <FooterBar>
        <Button label="Done" onPress={onDone} />
      </FooterBar>
    </>
  );
}

function SessionResults({
  language,
  summary,
}: {
  language: Language;
  summary: SessionSummary;
}): ReactNode {
  return (
    <View style={styles.results}>
      <View style={styles.title}>
        <GreekText variant="answer" color="accent" align="center" maxFontSizeMultiplier={1}>
          {CONGRATULATIONS[language]}
        </GreekText>
        <ThemedText role="heading" variant="title" align="center">
          Session complete
        </ThemedText>
      </View>
      <Panel isPadded>
        <FigureRow
          align="center"
          figures={[
            { label: 'Cards reviewed', value: formatInteger(summary.cardCount) },
            { label: 'Accuracy', value: formatPercentage(summary.accuracy), color: 'green' },
            { label: 'Time', value: formatDuration(summary.durationMs) },
          ]}
        />
      </Panel>
      {summary.missedForms.length > 0 && <MissedForms forms={summary.missedForms} />}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl, paddingBottom: SPACE.xxl },
  title: { paddingBottom: SPACE.md },
});
