import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** When the focused control unmounts, VoiceOver reads another one, which would cut `message` off. */
const ANNOUNCEMENT_DELAY_MS = 250;

/** Has VoiceOver read `message` on mount and each time it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);
}
