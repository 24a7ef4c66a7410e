import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Divider } from '@/components/ui/Divider';
import { Panel } from '@/components/ui/Panel';
import { CONTENT_COLUMN, CORNER, GUTTER, SPACE } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Turn } from '@/stores/sessionStore';

import { CardHeader } from './CardHeader';
import { CardPrompt } from './CardPrompt';

/** The answer area's share of the window height. It is reserved, so that a reveal does not move the prompt. */
const ANSWER_HEIGHT_RATIO = 0.29;

interface ReviewCardProps {
  turn: Turn;
  isRevealed: boolean;
  onTap?: () => void;
  /** The answer area, below the prompt, or null for a card without one. */
  children: ReactNode;
}

export function ReviewCard({ turn, isRevealed, onTap, children }: ReviewCardProps): ReactNode {
  const { height } = useWindowDimensions();
  const isCompact = useIsShortWindow();
  const scrollRef = useRef<ScrollView>(null);
  const [answerOffset, setAnswerOffset] = useState(0);
  const tapGesture = Gesture.Tap()
    .withTestId('cardTap')
    .enabled(onTap !== undefined)
    .runOnJS(true)
    .onStart(() => onTap?.());

  // With large text, the answer starts below the visible part of the card.
  const scrollOffset = isRevealed ? answerOffset : 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [scrollOffset, turn]);

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Panel style={styles.card}>
        <CardHeader studyCard={turn} />
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.fill}
        >
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} style={styles.faces}>
              <View style={[styles.prompt, isCompact && styles.compactPrompt]}>
                <CardPrompt key={turn.turnNumber} studyCard={turn} isCompact={isCompact} />
              </View>
              {children !== null && (
                <View onLayout={(event) => setAnswerOffset(event.nativeEvent.layout.y)}>
                  <Divider />
                  <View
                    style={[
                      styles.answer,
                      isCompact && styles.compactAnswer,
                      { minHeight: height * ANSWER_HEIGHT_RATIO },
                    ]}
                  >
                    {children}
                  </View>
                </View>
              )}
            </View>
          </GestureDetector>
        </ScrollView>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1, padding: GUTTER, paddingTop: SPACE.xs },
  compactContainer: { paddingTop: 0, paddingBottom: SPACE.sm },
  card: { flex: 1, borderRadius: CORNER.reviewCard },
  fill: { flexGrow: 1 },
  faces: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  prompt: { flexGrow: 1, paddingBottom: SPACE.lg, justifyContent: 'center' },
  compactPrompt: { paddingBottom: SPACE.sm },
  answer: { paddingVertical: SPACE.lg, justifyContent: 'center' },
  compactAnswer: { paddingVertical: SPACE.sm },
});
