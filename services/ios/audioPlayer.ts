import { createAudioPlayer, setAudioModeAsync, type AudioPlayer as NativePlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { AudioPlayer } from '../audio';

export function createCacheAudioPlayer(directoryName: string): AudioPlayer {
  let nativePlayer: NativePlayer | undefined;

  return {
    async playFile(fileName): Promise<void> {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      nativePlayer ??= createAudioPlayer();
      nativePlayer.replace({ uri: new File(Paths.cache, directoryName, fileName).uri });
      nativePlayer.play();
    },
  };
}
