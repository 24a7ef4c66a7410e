import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { useServices } from '@/contexts/RuntimeContext';
import { useColors } from '@/contexts/ThemeContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';
import {
  DEFAULT_REMINDER_TIME,
  formatReminderTime,
  parseReminderTime,
} from '@/lib/reminders/reminderTime';

export function ReminderRow(): ReactNode {
  const { reminders, getNow, TimePicker } = useServices();
  const colors = useColors();
  const reminderTime = useSetting('reminderTime');
  const updateSetting = useUpdateSetting();
  const { permission, requestPermission } = useNotificationPermission();
  const isOn = reminderTime !== null;

  async function toggleReminder(shouldRemind: boolean): Promise<void> {
    await updateSetting('reminderTime', shouldRemind ? DEFAULT_REMINDER_TIME : null);
    if (shouldRemind) await requestPermission();
  }

  return (
    <>
      <Row
        icon={permission === 'denied' ? BellOff : Bell}
        title="Daily reminder"
        trailing={
          <Toggle
            label="Daily reminder"
            isOn={isOn}
            onChange={(value) => void toggleReminder(value)}
          />
        }
      />
      {isOn && <Divider />}
      {isOn && permission === 'granted' && (
        <Row
          title="Remind me at"
          trailing={
            <TimePicker
              accessibilityLabel="Reminder time"
              accentColor={colors.accent}
              value={parseReminderTime(reminderTime, getNow())}
              onChange={(time) => void updateSetting('reminderTime', formatReminderTime(time))}
            />
          }
        />
      )}
      {isOn && permission === 'denied' && (
        <Row
          role="link"
          title="Notifications off in system settings"
          titleColor="orange"
          subtitle="Tap to open Settings and allow them."
          onPress={() => void reminders.openSystemSettings()}
        />
      )}
      {/* The reminder was turned on from another device, so this one has not been asked yet. */}
      {isOn && permission === 'undetermined' && (
        <Button
          variant="text"
          label="Allow notifications on this device"
          onPress={() => void requestPermission()}
        />
      )}
    </>
  );
}
