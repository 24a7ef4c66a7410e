import { createAudioPlayer, setAudioModeAsync, type AudioPlayer as NativePlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import type { AudioPlayer } from '../audio';

export function createCacheAudioPlayer(directoryName: string): AudioPlayer {
  let nativePlayer: NativePlayer | undefined;

  return {
    async playFile(fileName): Promise<void> {
      // expo-audio deactivates the session when the clip ends, which restores other apps' volume.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      nativePlayer ??= createAudioPlayer();
      // `replace` stops the previous clip, and rewinds when the file is the same.
      nativePlayer.replace({ uri: new File(Paths.cache, directoryName, fileName).uri });
      nativePlayer.play();
      await waitUntilLoaded(nativePlayer);
    },
  };
}

/** `replace` and `play` succeed for an unplayable file. Only a later status event has the error. */
function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (!error && !isLoaded) return;
      subscription.remove();
      if (error) reject(new Error(`Audio playback failed: ${error}`));
      else resolve();
    });
  });
}
