import { z } from 'zod';

import { LANGUAGES } from '@/lib/grammar/categories';

import type { AudioClip } from '../../audio/packClips';
import { createSynthesizer } from '../../audio/synthesizer';
import { transcribeToIpa } from '../../ipa/transcribe';
import { readLexicon } from '../../lexicon/readLexicon';
import { serveBackgroundTask } from '../backgroundTask';

const PROGRESS_INTERVAL = 500;
const ARGUMENTS_SCHEMA = z.tuple([z.enum(LANGUAGES), z.coerce.number()]);

serveBackgroundTask(async (taskArguments): Promise<AudioClip[]> => {
  const [language, maxRank] = ARGUMENTS_SCHEMA.parse(taskArguments);
  const entries = readLexicon(language).slice(0, maxRank);
  const synthesizeClip = await createSynthesizer(language);
  return entries.map(({ id, phoneticSpelling }, index) => {
    if ((index + 1) % PROGRESS_INTERVAL === 0) {
      console.log(`Audio (${language}): ${index + 1} of ${entries.length} clips`);
    }
    return { lemmaId: id, mp3: synthesizeClip(transcribeToIpa(phoneticSpelling, language)) };
  });
});
