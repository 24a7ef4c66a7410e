import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/RuntimeContext';
import type { NotificationPermission } from '@/services/reminders';

import { useForegroundEffect } from './useForegroundEffect';

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** Checks the permission again on foreground, because the learner changes it in system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { reminders } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.getPermission(),
  });
  useForegroundEffect(() => void refetch());

  async function requestPermission(): Promise<void> {
    await reminders.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
