import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES, type Colors } from '@/constants/colors';
import type { Language } from '@/lib/grammar/categories';

const ThemeContext = createContext<Colors>(PALETTES.light.modern);

/** Provides the colors of the system's appearance, with the accent of `language`. */
export function ThemeProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={PALETTES[colorScheme][language]}>{children}</ThemeContext>;
}

export function useColors(): Colors {
  return use(ThemeContext);
}
