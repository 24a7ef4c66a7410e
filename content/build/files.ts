import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const INPUT_FILE_PATTERN = /(?<!\.test)\.(ts|tsv|yaml|json)$/;

/** The release guard reads the build's output, so recording a release must not make it stale. */
const RELEASE_GUARD_DIRECTORY = 'content/build/release';

function listInputFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => INPUT_FILE_PATTERN.test(fileName))
    .map((fileName) => join(directory, fileName))
    .filter((filePath) => !filePath.startsWith(RELEASE_GUARD_DIRECTORY))
    .sort();
}

/** Returns a hash of `parameters`, the dependency versions, and the code and data in `directories`. */
export function hashInputs(directories: string[], parameters: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(parameters));
  for (const filePath of ['package-lock.json', ...directories.flatMap(listInputFiles)]) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Creates the directory if needed. An interrupted write leaves no partial file at `filePath`. */
export function writeFileAtomically(filePath: string, contents: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}
