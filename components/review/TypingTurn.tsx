import { useDeferredValue, type ReactNode } from 'react';

import { FooterBar } from '@/components/ui/FooterBar';
import { useContentQuery } from '@/hooks/useDatabaseQuery';
import { useSetting } from '@/hooks/useSettings';
import { readLemmaForms } from '@/lib/lexicon/forms';
import type { Grade } from '@/lib/scheduling/card';
import { checkAnswer, proposeGrade, type AnswerResult } from '@/lib/typing/checkAnswer';
import type { Turn } from '@/stores/sessionStore';

import { AnswerEditor } from './AnswerEditor';
import { CountLine } from './CountLine';
import { FlipIn } from './FlipIn';
import { GradeButtons } from './GradeButtons';
import { ReviewCard } from './ReviewCard';
import { TypedResult } from './TypedResult';
import type { TapGuard } from './useDoubleTapGuard';
import { useTurnState } from './useTurnState';

interface CheckedAnswer {
  typed: string;
  result: AnswerResult;
}

interface TypingTurnProps {
  turn: Turn;
  guardTap: TapGuard;
  onGrade: (grade: Grade, typed: string) => void;
}

/** A card whose form the learner types. The check proposes a grade, and the learner chooses one. */
export function TypingTurn({ turn, guardTap, onGrade }: TypingTurnProps): ReactNode {
  const { lemma, form, card, counts } = turn;
  const strictness = useSetting('strictness');
  const acceptMonotonicAncient = useSetting('acceptMonotonicAncient');
  // The other forms only explain a wrong answer, so they are read after the card is shown.
  const lemmaId = useDeferredValue(lemma.id);
  const { data: lemmaForms = [] } = useContentQuery(['lemmaForms', lemmaId], (reader) =>
    readLemmaForms(reader, lemmaId),
  );
  const [answer, setAnswer] = useTurnState<CheckedAnswer | null>(turn, null);

  function submitAnswer(typed: string): void {
    const rules = { language: lemma.language, strictness, acceptMonotonicAncient };
    setAnswer({ typed, result: checkAnswer(typed, form, lemmaForms, rules) });
  }

  return (
    <>
      <ReviewCard turn={turn} isRevealed={answer !== null}>
        {answer && (
          <FlipIn>
            <TypedResult studyCard={turn} result={answer.result} />
          </FlipIn>
        )}
      </ReviewCard>
      <AnswerEditor
        turn={turn}
        isOpen={answer === null}
        guardTap={guardTap}
        onSubmit={submitAnswer}
      />
      {answer && (
        <FooterBar>
          <GradeButtons
            card={card}
            proposedGrade={proposeGrade(answer.result)}
            onGrade={(grade) => guardTap(() => onGrade(grade, answer.typed))}
          />
          <CountLine counts={counts} cardState={card.state} />
        </FooterBar>
      )}
    </>
  );
}
