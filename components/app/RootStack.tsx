import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';

import { wrapInErrorBoundary } from './CrashScreen';
import { SettingSaveError } from './SettingSaveError';
import { useAutomaticSync } from './useAutomaticSync';
import { useClockRefresh } from './useClockRefresh';
import { useDailyReminder } from './useDailyReminder';

/** A session closes with its own button, so that a swipe across the Greek keys cannot end it. */
const SESSION_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootStack(): ReactNode {
  // iOS shows this background behind the screens during a push or a swipe back.
  const { background } = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  useAutomaticSync();
  useClockRefresh();
  useDailyReminder();

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack screenLayout={wrapInErrorBoundary} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="review" options={SESSION_OPTIONS} />
        <Stack.Screen name="practice" options={SESSION_OPTIONS} />
        {/* A swipe back from anywhere but the edge would compete with the slider. */}
        <Stack.Screen name="deck/[deck]" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
      <SettingSaveError />
    </NavigationThemeProvider>
  );
}
