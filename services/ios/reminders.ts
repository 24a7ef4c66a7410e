import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Linking } from 'react-native';

import type { NotificationPermission, ReminderScheduler } from '../reminders';

const REMINDER_ID = 'daily-reminder';

const PERMISSIONS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export function createReminderScheduler(): ReminderScheduler {
  const tapListeners = new Set<() => void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) tapListeners.forEach((listener) => listener());
  }
  // Notifee chooses between the two handlers by the application state at the time of the tap.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return PERMISSIONS[authorizationStatus];
    },
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission({
        badge: false,
        carPlay: false,
      });
      return PERMISSIONS[authorizationStatus];
    },
    async scheduleDailyReminder(firstTime, message) {
      await notifee.createTriggerNotification(
        { id: REMINDER_ID, ...message, ios: { sound: 'default' } },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: firstTime.getTime(),
          repeatFrequency: RepeatFrequency.DAILY,
        },
      );
    },
    cancelReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
