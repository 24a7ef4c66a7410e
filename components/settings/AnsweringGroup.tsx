import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ThemedText } from '@/components/ui/ThemedText';
import { Toggle } from '@/components/ui/Toggle';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useSetting, useUpdateSetting } from '@/hooks/useSettings';

import { STRICTNESS_LABELS } from './strictnessLabels';

const MODE_OPTIONS = [
  { value: 'flash', label: 'Flashcard' },
  { value: 'type', label: 'Typing' },
] as const;

export function AnsweringGroup(): ReactNode {
  const router = useRouter();
  const mode = useSetting('mode');
  const strictness = useSetting('strictness');
  const acceptsMonotonic = useSetting('acceptMonotonicAncient');
  const updateSetting = useUpdateSetting();
  return (
    <RowGroup title="Answering">
      <Row
        title="Mode"
        trailing={
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            selectedValue={mode}
            onChange={(value) => void updateSetting('mode', value)}
          />
        }
      />
      <Row
        title="Diacritics"
        trailing={
          <ThemedText
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            style={{ maxWidth: '45%' }}
          >
            {STRICTNESS_LABELS[strictness]}
          </ThemedText>
        }
        onPress={() => router.navigate('/diacritics')}
      />
      <Row
        title="Accept monotonic spelling"
        subtitle="Ancient: ημέρα counts for ἡμέρᾳ"
        trailing={
          <Toggle
            label="Accept monotonic spelling"
            isOn={acceptsMonotonic}
            onChange={(isOn) => void updateSetting('acceptMonotonicAncient', isOn)}
          />
        }
      />
    </RowGroup>
  );
}
