import { createHash } from 'node:crypto';

import { LANGUAGES, MAX_FREQUENCY_RANK, type Language } from '@/lib/grammar/categories';

import { packClips, type AudioClip } from '../audio/packClips';
import type { LoadedDefinitions } from '../dictionaries/loadDefinitions';
import { readLexicon } from '../lexicon/readLexicon';
import { hasMirror } from '../sources/mirror';
import { runBackgroundTask } from './backgroundTask';
import type { BuildMode } from './buildStamp';
import {
  createContentDatabase,
  serializeDatabase,
  writeDefinitionsAndAudioKeys,
} from './contentDatabase';
import { CONTENT_VERSION } from './contentVersion';
import { writeFileAtomically } from './files';
import { AUDIO_PACK_PATH, DATABASE_PATH, MANIFEST_PATH } from './paths';
import { rankLemmas, type RankedLemma } from './rankedLemmas';
import type { AudioTaskInput } from './tasks/audio';
import type { DefinitionsTaskInput } from './tasks/definitions';

const MAX_AUDIO_RANKS: Record<BuildMode, number> = {
  development: 1_000,
  release: MAX_FREQUENCY_RANK,
};

function runDefinitionsTask(lemmas: RankedLemma[], mode: BuildMode): Promise<LoadedDefinitions> {
  const entries = lemmas.map(({ entry }) => entry);
  return runBackgroundTask<DefinitionsTaskInput, LoadedDefinitions>({
    fileName: 'definitions.js',
    cacheName: `definitions-${mode}`,
    input: { entries, isRelease: mode === 'release', hasMirror: hasMirror() },
    codeDirectories: ['content/dictionaries', 'content/glosses', 'content/sources', 'lib/greek'],
  });
}

function runAudioTask(
  lemmas: RankedLemma[],
  mode: BuildMode,
  language: Language,
): Promise<AudioClip[]> {
  const words = lemmas
    .filter(({ entry }) => entry.language === language)
    .slice(0, MAX_AUDIO_RANKS[mode])
    .map(({ entry: { id, phoneticSpelling } }) => ({ id, phoneticSpelling }));
  return runBackgroundTask<AudioTaskInput, AudioClip[]>({
    fileName: 'audio.js',
    cacheName: `audio-${language}-${mode}`,
    input: { language, words },
    codeDirectories: ['content/audio', 'content/ipa'],
  });
}

function formatMegabytes(bytes: Uint8Array): string {
  return `${(bytes.length / 1e6).toFixed(1)} MB`;
}

/** Writes the database, the audio pack and the manifest to assets/content. */
export async function buildContent(mode: BuildMode): Promise<{ hasDictionaries: boolean }> {
  const lemmas = rankLemmas(LANGUAGES.map(readLexicon));

  // The background tasks are started first, so that they run while this process writes the forms.
  const [{ definitionsById, hasDictionaries }, clipsByLanguage, database] = await Promise.all([
    runDefinitionsTask(lemmas, mode),
    Promise.all(LANGUAGES.map((language) => runAudioTask(lemmas, mode, language))),
    createContentDatabase(lemmas, CONTENT_VERSION, (lemmaCount) =>
      console.log(`Forms: ${lemmaCount} of ${lemmas.length} lemmas`),
    ),
  ]);

  const audioPack = packClips(clipsByLanguage.flat());
  writeDefinitionsAndAudioKeys(database, definitionsById, audioPack.audioKeysByLemmaId);
  const databaseBytes = serializeDatabase(database);
  const manifest = {
    contentVersion: CONTENT_VERSION,
    byteCount: databaseBytes.length,
    md5: createHash('md5').update(databaseBytes).digest('hex'),
  };

  writeFileAtomically(DATABASE_PATH, databaseBytes);
  writeFileAtomically(AUDIO_PACK_PATH, audioPack.bytes);
  writeFileAtomically(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(
    `Wrote content.db (${formatMegabytes(databaseBytes)}) and audio.pack (${formatMegabytes(audioPack.bytes)}).`,
  );
  return { hasDictionaries };
}
