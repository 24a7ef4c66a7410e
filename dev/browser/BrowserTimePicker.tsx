import type { ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';
import { formatReminderTime, parseReminderTime } from '@/lib/reminders/reminderTime';
import type { TimePickerProps } from '@/services/reminders';

export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={formatReminderTime(value)}
      onChange={({ target }) =>
        target.value !== '' && onChange(parseReminderTime(target.value, value))
      }
      style={{ background: colors.fill, color: colors.textPrimary }}
    />
  );
}
