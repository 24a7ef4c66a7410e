import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useServices } from '@/contexts/RuntimeContext';
import { useColors } from '@/contexts/ThemeContext';

interface ToggleProps {
  /** Read by VoiceOver. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  const { playHaptic } = useServices();
  // Switch sets alignSelf to flex-start on iOS. The wrapper lets a row center it.
  return (
    <View>
      <Switch
        // Switch does not convert aria-label on iOS.
        accessibilityLabel={label}
        value={isOn}
        trackColor={{ true: colors.accent, false: colors.border }}
        thumbColor={colors.thumb}
        onValueChange={(value) => {
          playHaptic();
          onChange(value);
        }}
      />
    </View>
  );
}
