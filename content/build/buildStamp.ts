import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { CONTENT_SCHEMA } from '@/lib/database/contentSchema';

import { hasMirror } from '../sources/mirror';
import { hashInputs, writeFileAtomically } from './files';
import { AUDIO_PACK_PATH, CACHE_DIRECTORY, DATABASE_PATH, MANIFEST_PATH } from './paths';

export type BuildMode = 'development' | 'release';

/** The record of the last completed build. */
interface BuildStamp {
  inputHash: string;
  outputModificationTimes: (number | null)[];
  hasDictionaries: boolean;
}

const STAMP_PATH = join(CACHE_DIRECTORY, 'stamp.json');
const INPUT_DIRECTORIES = ['content', 'lib/glosses', 'lib/grammar', 'lib/greek', 'lib/lexicon'];

export function hashBuildInputs(mode: BuildMode): string {
  return hashInputs(INPUT_DIRECTORIES, { mode, hasMirror: hasMirror(), schema: CONTENT_SCHEMA });
}

function readOutputModificationTimes(): (number | null)[] {
  return [DATABASE_PATH, AUDIO_PACK_PATH, MANIFEST_PATH].map(
    (filePath) => statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? null,
  );
}

export function writeBuildStamp(inputHash: string, hasDictionaries: boolean): void {
  const outputModificationTimes = readOutputModificationTimes();
  const stamp: BuildStamp = { inputHash, outputModificationTimes, hasDictionaries };
  writeFileAtomically(STAMP_PATH, JSON.stringify(stamp));
}

/** Returns the stamp of the last build if it had these inputs and its outputs are untouched. */
export function findCurrentBuildStamp(inputHash: string): BuildStamp | null {
  if (!existsSync(STAMP_PATH)) return null;
  const stamp = JSON.parse(readFileSync(STAMP_PATH, 'utf8')) as BuildStamp;
  const hasSameOutputs = isDeepStrictEqual(
    stamp.outputModificationTimes,
    readOutputModificationTimes(),
  );
  return stamp.inputHash === inputHash && hasSameOutputs ? stamp : null;
}
