import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';

import { wrapInErrorBoundary } from './CrashScreen';
import { SettingSaveError } from './SettingSaveError';
import { useAutomaticSync } from './useAutomaticSync';
import { useClockRefresh } from './useClockRefresh';
import { useDailyReminder } from './useDailyReminder';

/** A session closes with its own button, so that a swipe across the Greek keys cannot end it. */
const SESSION_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootStack(): ReactNode {
  const colors = useColors();
  useAutomaticSync();
  useClockRefresh();
  useDailyReminder();

  return (
    <>
      <Stack
        screenLayout={wrapInErrorBoundary}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="review" options={SESSION_OPTIONS} />
        <Stack.Screen name="practice" options={SESSION_OPTIONS} />
      </Stack>
      <SettingSaveError />
    </>
  );
}
