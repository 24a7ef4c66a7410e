import { useQuery } from '@tanstack/react-query';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useServices } from '@/contexts/RuntimeContext';

/** Speaks the Modern Greek `text`. The button is absent if the device has no Greek voice. */
export function SpeakButton({ text }: { text: string }): ReactNode {
  const { speech } = useServices();
  const { data: hasGreekVoice } = useQuery({
    queryKey: ['hasGreekVoice'],
    queryFn: () => speech.hasGreekVoice(),
  });

  return (
    <View style={styles.container}>
      {hasGreekVoice && (
        <BarButton icon={Volume2} label="Listen" onPress={() => void speech.speakGreek(text)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the answer does not move when the query resolves.
  container: { height: MIN_TOUCH_SIZE, alignItems: 'center' },
});
