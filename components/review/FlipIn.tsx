import type { ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { FLIP_DURATION_MS } from '@/constants/motion';

/** Flips `children` into view on mount. With Reduce Motion they fade in instead. */
export function FlipIn({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? styles.fade : styles.flip}>{children}</Animated.View>
  );
}

const TIMING = {
  animationDuration: FLIP_DURATION_MS,
  animationTimingFunction: 'ease-out',
} as const;

const styles = css.create({
  fade: { ...TIMING, animationName: { from: { opacity: 0 }, to: { opacity: 1 } } },
  flip: {
    ...TIMING,
    animationName: {
      from: { opacity: 0, transform: [{ perspective: 800 }, { rotateX: '90deg' }] },
      to: { opacity: 1, transform: [{ perspective: 800 }, { rotateX: '0deg' }] },
    },
  },
});
