import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createMemoryFileReader } from '@/dev/fakes/memoryFileStorage';

/** A form of content version 1 that version 2 lacks. */
export const REMOVED_FORM_ID = 'el-kai:base';

/** Returns one of the two databases of buildSampleContent.js as the app's bundled content. */
export function loadSampleContent(contentVersion = 1) {
  const bytes = new Uint8Array(readFileSync(`.cache/test/content-${contentVersion}.db`));
  return {
    manifest: {
      contentVersion,
      byteCount: bytes.length,
      md5: createHash('md5').update(bytes).digest('hex'),
    },
    openDatabaseFile: async () => createMemoryFileReader(bytes),
    openAudioPack: async () => createMemoryFileReader(new Uint8Array()),
  };
}
