export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules a notification for `firstTime` and for that local time on each later day, replacing any other. */
  scheduleDailyReminder(firstTime: Date, message: { title: string; body: string }): Promise<void>;
  cancelReminder(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` when the learner taps the notification. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface TimePickerProps {
  value: Date;
  accessibilityLabel: string;
  accentColor: string;
  onChange(value: Date): void;
}
