import type { ReminderScheduler } from '@/services/reminders';

import { getNextReminderTime } from './reminderTime';

const REMINDER_MESSAGE = {
  title: 'Time for Greek',
  body: 'A few minutes of review keeps your forms fresh.',
};

/** Makes the system's schedule match the `reminderTime` setting. */
export function applyReminder(
  scheduler: ReminderScheduler,
  reminderTime: string | null,
  now: Date,
): Promise<void> {
  if (reminderTime === null) return scheduler.cancelReminder();
  return scheduler.scheduleDailyReminder(getNextReminderTime(reminderTime, now), REMINDER_MESSAGE);
}
