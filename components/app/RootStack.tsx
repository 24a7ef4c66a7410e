import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';

import { wrapInErrorBoundary } from './CrashScreen';
import { SettingSaveError } from './SettingSaveError';
import { useAutomaticSync } from './useAutomaticSync';
import { useClockRefresh } from './useClockRefresh';
import { useDailyReminder } from './useDailyReminder';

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
        <Stack.Screen
          name="review"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      </Stack>
      <SettingSaveError />
    </>
  );
}
