import type { AudioPlayer, SpeechSynthesizer } from '@/services/audio';

import type { MemoryFileStorage } from '../fakes/memoryFileStorage';

export function createBrowserAudioPlayer(audioFiles: MemoryFileStorage): AudioPlayer {
  const audio = new Audio();
  return {
    async playFile(fileName): Promise<void> {
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(
        new Blob([audioFiles.readFile(fileName)], { type: 'audio/mpeg' }),
      );
      await audio.play();
    },
  };
}

/** Reports a Greek voice, as an iPhone does. A browser without one stays silent. */
export const browserSpeech: SpeechSynthesizer = {
  hasGreekVoice: async () => true,
  async speakGreek(text) {
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'el-GR' }));
  },
};
