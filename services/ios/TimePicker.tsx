import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import type { TimePickerProps } from '../reminders';

export function TimePicker({ onChange, ...props }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...props}
      mode="time"
      display="compact"
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
