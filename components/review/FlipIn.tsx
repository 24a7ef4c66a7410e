import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FLIP_DURATION_MS } from '@/constants/motion';

/** Flips `children` into view on mount. With Reduce Motion they fade in instead. */
export function FlipIn({ children }: { children: ReactNode }): ReactNode {
  const startAngle = useReducedMotion() ? 0 : 90;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: FLIP_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ perspective: 800 }, { rotateX: `${startAngle * (1 - progress.get())}deg` }],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
