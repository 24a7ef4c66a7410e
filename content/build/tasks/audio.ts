import type { Language } from '@/lib/grammar/categories';

import type { AudioClip } from '../../audio/packClips';
import { createSynthesizer } from '../../audio/synthesizer';
import { transcribeToIpa } from '../../ipa/transcribe';
import type { LexiconEntry } from '../../types';
import { serveBackgroundTask } from '../backgroundTask';

export interface AudioTaskInput {
  language: Language;
  words: Pick<LexiconEntry, 'id' | 'phoneticSpelling'>[];
}

const PROGRESS_INTERVAL = 500;

serveBackgroundTask(async ({ language, words }: AudioTaskInput): Promise<AudioClip[]> => {
  const synthesizeClip = await createSynthesizer(language);
  return words.map(({ id, phoneticSpelling }, index) => {
    if ((index + 1) % PROGRESS_INTERVAL === 0) {
      console.log(`Audio (${language}): ${index + 1} of ${words.length} clips`);
    }
    return { lemmaId: id, mp3: synthesizeClip(transcribeToIpa(phoneticSpelling, language)) };
  });
});
