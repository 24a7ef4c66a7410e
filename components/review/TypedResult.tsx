import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import type { StudyCard } from '@/lib/cards/studyCard';
import type { Form } from '@/lib/lexicon/forms';
import type { AnswerResult, WrongAnswer } from '@/lib/typing/checkAnswer';

import { AlternativeSpellings, SpellingNote } from './AlternativeSpellings';
import { DiffLine } from './DiffLine';
import { FormAnswer } from './FormAnswer';
import { SpeakButton } from './SpeakButton';

const CORRECT_VERDICT = { label: 'Correct', icon: CircleCheck, color: 'green' } as const;
const INCORRECT_VERDICT = { label: 'Incorrect', icon: CircleX, color: 'red' } as const;

interface TypedResultProps {
  studyCard: StudyCard;
  result: AnswerResult;
}

/** The answer side of a typed card. */
export function TypedResult({ studyCard: { lemma, form }, result }: TypedResultProps): ReactNode {
  const { label, icon, color } = result.outcome === 'correct' ? CORRECT_VERDICT : INCORRECT_VERDICT;
  const answerText = result.outcome === 'wrong' ? result.expectedText : form.text;
  const verdictRef = useScreenReaderFocus();

  return (
    <View style={styles.result}>
      <View
        ref={verdictRef}
        accessible
        role="heading"
        aria-label={result.outcome === 'wrong' ? `${label}. ${result.explanation}` : label}
        style={styles.verdict}
      >
        <Icon glyph={icon} color={color} />
        <ThemedText variant="heading" color={color}>
          {label}
        </ThemedText>
      </View>
      {result.outcome === 'wrong' ? (
        <Comparison form={form} answer={result} />
      ) : (
        <FormAnswer form={form} />
      )}
      {result.outcome === 'empty' && (
        <ThemedText color="textSecondary" align="center">
          You left this one blank.
        </ThemedText>
      )}
      {result.outcome === 'correct' &&
        ![form.text, ...form.alternatives].includes(result.typedText) && (
          <SpellingNote text={`You typed ${result.typedText}`} />
        )}
      {lemma.language === 'modern' && (
        <View style={styles.speakButton}>
          <SpeakButton text={answerText} />
        </View>
      )}
    </View>
  );
}

function Comparison({ form, answer }: { form: Form; answer: WrongAnswer }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { typedText, expectedText, diff, explanation } = answer;
  const otherSpellings = [form.text, ...form.alternatives].filter((text) => text !== expectedText);
  return (
    <>
      <DiffLine caption="You typed" text={typedText} words={diff.typedWords} variant="title" />
      <DiffLine
        caption="Answer"
        text={expectedText}
        words={diff.expectedWords}
        variant={isShortWindow ? 'prompt' : 'answer'}
      />
      <ThemedText align="center">{explanation}</ThemedText>
      <AlternativeSpellings spellings={otherSpellings} />
    </>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: SPACE.xs, gap: SPACE.sm },
  verdict: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  // Centered vertically on the verdict.
  speakButton: { position: 'absolute', top: -6, right: 0, width: MIN_TOUCH_SIZE },
});
