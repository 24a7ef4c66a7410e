import { useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/contexts/RuntimeContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSetting } from '@/hooks/useSettings';
import { applyReminder } from '@/lib/reminders/applyReminder';

import { openStudyTab } from './openStudyTab';

/** Keeps the scheduled notification in step with the setting, and opens Study when it is tapped. */
export function useDailyReminder(): void {
  const { reminders, getNow } = useServices();
  const router = useRouter();
  const reminderTime = useSetting('reminderTime');
  const { permission } = useNotificationPermission();

  const updateSchedule = useCallback(() => {
    if (permission === undefined) return;
    void applyReminder(reminders, permission === 'granted' ? reminderTime : null, getNow());
  }, [reminders, reminderTime, permission, getNow]);

  useEffect(updateSchedule, [updateSchedule]);
  // The time zone may have changed while the app was in the background.
  useForegroundEffect(updateSchedule);

  useEffect(() => reminders.subscribeToTaps(() => openStudyTab(router)), [reminders, router]);
}
