import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { SpeechSynthesizer } from '../audio';

const GREEK_LOCALE = 'el-GR';

export const speech: SpeechSynthesizer = {
  async hasGreekVoice() {
    const voices = await getAvailableVoicesAsync();
    return voices.some((voice) => voice.language === GREEK_LOCALE);
  },
  async speakGreek(text) {
    await stop();
    speak(text, { language: GREEK_LOCALE, useApplicationAudioSession: false });
  },
};
