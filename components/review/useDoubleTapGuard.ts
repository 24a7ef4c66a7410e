import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Calls `action` unless this tap is the second of a double tap. */
export type TapGuard = (action: () => void) => void;

/**
 * Show answer, the grade buttons and Done replace each other in one position, so the second tap of
 * a double tap would land on a button that the learner has not seen. They share one guard.
 */
export function useDoubleTapGuard(): TapGuard {
  const lastTapTime = useRef(-Infinity);
  return (action) => {
    const tapTime = performance.now();
    if (tapTime - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTime.current = tapTime;
    action();
  };
}
