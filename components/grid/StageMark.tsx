import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import type { LearningStage } from '@/lib/lexicon/lemmaCards';

import { STAGE_MARK_SIZE } from './gridLayout';

interface StageMarkProps {
  stage: LearningStage;
  /** Read by VoiceOver, which skips a mark without one. */
  label?: string;
}

/** An empty, half-filled or filled circle, so that the stage does not depend on color alone. */
export function StageMark({ stage, label }: StageMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible={label !== undefined}
      aria-label={label}
      style={[styles.circle, styles[stage]]}
    >
      {stage === 'learning' && <View style={styles.half} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: STAGE_MARK_SIZE,
    height: STAGE_MARK_SIZE,
    borderRadius: STAGE_MARK_SIZE / 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
  new: { borderColor: colors.textSecondary },
  learning: { borderColor: colors.orange },
  learned: { borderColor: colors.green, backgroundColor: colors.green },
  half: { width: '50%', height: '100%', backgroundColor: colors.orange },
}));
