import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormText } from '@/components/ui/FormText';
import { GreekText } from '@/components/ui/GreekText';
import { ThemedText } from '@/components/ui/ThemedText';
import { useFittedGreekStyle } from '@/components/ui/useFittedGreekStyle';
import type { StudyCard } from '@/lib/cards/studyCard';
import { isUninflected } from '@/lib/lexicon/forms';

import { CARD_TEXT_INSET } from './cardLayout';

export function CardAnswer({ studyCard: { lemma, form } }: { studyCard: StudyCard }): ReactNode {
  const answerStyle = useFittedGreekStyle(form.text, 'answer', CARD_TEXT_INSET);
  if (isUninflected(form)) {
    return (
      <ThemedText variant="figure" align="center">
        {lemma.gloss}
      </ThemedText>
    );
  }
  return (
    <View>
      <FormText form={form} variant="answer" align="center" style={answerStyle} />
      {form.alternatives.length > 0 && (
        <ThemedText variant="callout" color="textSecondary" align="center">
          also{' '}
          <GreekText variant="grid" color="textSecondary">
            {form.alternatives.join(', ')}
          </GreekText>
        </ThemedText>
      )}
    </View>
  );
}
