import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Language } from '@/lib/grammar/categories';

import { useSetting } from './useSettings';

/** The active language as of the screen's last focus, so that a switch does not render hidden tabs. */
export function useDisplayedLanguage(): Language {
  const activeLanguage = useSetting('activeLang');
  const isFocused = useIsFocused();
  const [displayedLanguage, setDisplayedLanguage] = useState(activeLanguage);
  if (isFocused && displayedLanguage !== activeLanguage) setDisplayedLanguage(activeLanguage);
  return displayedLanguage;
}
