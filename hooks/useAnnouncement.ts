import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { SCREEN_READER_DELAY_MS } from '@/constants/motion';

/** Has VoiceOver read the English `message` on mount and each time it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      SCREEN_READER_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);
}
