import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatCount } from '@/lib/text/numbers';

import type { GradeResult } from './scheduler';

const DAYS_IN_MONTH = 30;
const DAYS_IN_YEAR = 365;

/** Returns the caption of a grade button: "10 min", "4 d", "1.5 mo" or "2 y". */
export function formatInterval({ card, scheduledDays }: GradeResult, now: Date): string {
  if (scheduledDays === 0) return `${countMinutesUntil(card.due, now)} min`;
  if (scheduledDays < DAYS_IN_MONTH) return `${scheduledDays} d`;
  if (scheduledDays < DAYS_IN_YEAR) return `${roundToTenth(scheduledDays / DAYS_IN_MONTH)} mo`;
  return `${roundToTenth(scheduledDays / DAYS_IN_YEAR)} y`;
}

/** Returns the words that follow "due": "now", "in 9 minutes", "tomorrow at 4:00 AM", "in 6 days". */
export function formatDueTime(due: number, now: Date): string {
  const minuteCount = countMinutesUntil(due, now);
  if (minuteCount <= 0) return 'now';
  if (minuteCount < minutesInHour) return `in ${formatCount(minuteCount, 'minute')}`;

  const dayCount = differenceInCalendarDays(due, now);
  if (dayCount === 0) return `today at ${format(due, 'p')}`;
  if (dayCount === 1) return `tomorrow at ${format(due, 'p')}`;
  return `in ${formatCount(dayCount, 'day')}`;
}

function countMinutesUntil(time: number, now: Date): number {
  return Math.ceil((time - now.getTime()) / millisecondsInMinute);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
