import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import type { StudyCard } from '@/lib/cards/studyCard';
import { isUninflected } from '@/lib/lexicon/forms';

import { FormAnswer } from './FormAnswer';
import { MeaningAnswer } from './MeaningAnswer';
import { SpeakButton } from './SpeakButton';

/** The answer side of a self-graded card. */
export function CardAnswer({ studyCard: { lemma, form } }: { studyCard: StudyCard }): ReactNode {
  const answerRef = useScreenReaderFocus();
  return (
    <View style={styles.answer}>
      {isUninflected(form) ? (
        <MeaningAnswer ref={answerRef} gloss={lemma.gloss} />
      ) : (
        <FormAnswer ref={answerRef} form={form} />
      )}
      {lemma.language === 'modern' && <SpeakButton text={form.text} />}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { gap: SPACE.xs } });
