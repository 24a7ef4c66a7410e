import { useMutation } from '@tanstack/react-query';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BUTTON_HEIGHT, CORNER } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { playAudioClip } from '@/lib/lexicon/audioClips';

/** Plays a lemma's clip. It shows the muted icon if there is none, or if the last attempt failed. */
export function AudioButton({ audioKey }: { audioKey: string | null }): ReactNode {
  const styles = useStyles();
  const { database, services } = useRuntime();
  const playback = useMutation({
    mutationFn: (key: string) => playAudioClip(database, services, key),
  });
  const mutedIcon = <Icon glyph={VolumeX} size="bar" color="textSecondary" />;

  if (audioKey === null) {
    return (
      <View accessible role="img" aria-label="No audio" style={[styles.button, styles.muted]}>
        {mutedIcon}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={playback.isError ? "Couldn't play audio. Try again" : 'Play pronunciation'}
      feedback="scale"
      style={[styles.button, playback.isError && styles.muted]}
      onPress={() => playback.mutate(audioKey)}
    >
      {playback.isError ? mutedIcon : <Icon glyph={Volume2} size="bar" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.accentTint,
  },
  muted: { backgroundColor: colors.fill },
}));
