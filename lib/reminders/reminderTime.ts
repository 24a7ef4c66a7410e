import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

export const DEFAULT_REMINDER_TIME = '19:00';

/** Returns the local time `reminderTime` ("HH:MM") on the calendar day of `day`. */
export function parseReminderTime(reminderTime: string, day: Date): Date {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function formatReminderTime(time: Date): string {
  return format(time, 'HH:mm');
}

/** Returns the first occurrence of `reminderTime` after `now`. */
export function getNextReminderTime(reminderTime: string, now: Date): Date {
  const timeToday = parseReminderTime(reminderTime, now);
  return timeToday > now ? timeToday : parseReminderTime(reminderTime, addDays(now, 1));
}
