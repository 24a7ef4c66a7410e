import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { SCREEN_READER_DELAY_MS } from '@/constants/motion';
import { useServices } from '@/contexts/RuntimeContext';

/**
 * Returns a ref to the view that VoiceOver focuses on mount. Unlike an announcement, the view is
 * spoken in its own language.
 */
export function useScreenReaderFocus(): RefObject<View | null> {
  const { moveScreenReaderFocus } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timeout = setTimeout(() => {
      if (viewRef.current) moveScreenReaderFocus(viewRef.current);
    }, SCREEN_READER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [moveScreenReaderFocus]);

  return viewRef;
}
