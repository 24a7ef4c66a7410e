import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SliderRow } from '@/components/ui/SliderRow';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';
import { NEW_PER_DAY_RANGE, RETENTION_RANGE } from '@/lib/settings/settings';
import { formatInteger, formatPercentage } from '@/lib/text/numbers';

import { ReminderRow } from './ReminderRow';

/** Single cards up to 30, where one card matters, and fives above that. */
const NEW_PER_DAY_STEPS = listIntegers(NEW_PER_DAY_RANGE.minimum, NEW_PER_DAY_RANGE.maximum).filter(
  (count) => count <= 30 || count % 5 === 0,
);

const RETENTION_STEPS = listIntegers(
  RETENTION_RANGE.minimum * 100,
  RETENTION_RANGE.maximum * 100,
).map((percentage) => percentage / 100);

export function ScheduleGroup(): ReactNode {
  const newPerDay = useSetting('newPerDay');
  const retention = useSetting('retention');
  const updateSetting = useUpdateSetting();
  return (
    <RowGroup title="Schedule">
      <SliderRow
        title="New cards per day"
        steps={NEW_PER_DAY_STEPS}
        value={newPerDay}
        formatValue={formatInteger}
        onChange={(value) => void updateSetting('newPerDay', value)}
      />
      <SliderRow
        title="Desired retention"
        steps={RETENTION_STEPS}
        value={retention}
        formatValue={formatPercentage}
        description="The share of due cards you aim to remember. A higher target means more reviews."
        onChange={(value) => void updateSetting('retention', value)}
      />
      <ReminderRow />
    </RowGroup>
  );
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
