import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FooterBar } from '@/components/ui/FooterBar';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Grade } from '@/lib/scheduling/card';
import type { Turn } from '@/stores/sessionStore';

import { CardAnswer } from './CardAnswer';
import { CountLine } from './CountLine';
import { FlipIn } from './FlipIn';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { ReviewCard } from './ReviewCard';
import type { TapGuard } from './useDoubleTapGuard';
import { useTurnState } from './useTurnState';

interface FlashcardTurnProps {
  turn: Turn;
  guardTap: TapGuard;
  onGrade: (grade: Grade) => void;
}

/** A self-graded card. The answer is not rendered until it is revealed, so VoiceOver cannot read it. */
export function FlashcardTurn({ turn, guardTap, onGrade }: FlashcardTurnProps): ReactNode {
  const [isRevealed, setIsRevealed] = useTurnState(turn, false);
  const revealAnswer = (): void => setIsRevealed(true);

  return (
    <>
      <ReviewCard turn={turn} isRevealed={isRevealed} onTap={isRevealed ? undefined : revealAnswer}>
        {isRevealed ? (
          <FlipIn>
            <CardAnswer studyCard={turn} />
          </FlipIn>
        ) : (
          <ThemedText color="textSecondary" align="center">
            Tap to reveal
          </ThemedText>
        )}
      </ReviewCard>
      <FooterBar>
        {isRevealed ? (
          <GradeButtons card={turn.card} onGrade={(grade) => guardTap(() => onGrade(grade))} />
        ) : (
          <Button
            label="Show answer"
            onPress={() => guardTap(revealAnswer)}
            style={styles.showAnswer}
          />
        )}
        <CountLine counts={turn.counts} cardState={turn.card.state} />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({ showAnswer: { minHeight: GRADE_BUTTON_HEIGHT } });
