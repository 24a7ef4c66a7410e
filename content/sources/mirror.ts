import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

const DEFAULT_MIRROR_DIRECTORY = '../shared/sources';

/** Returns the directory of the local copy of the public sources, which may not exist. */
export function getMirrorDirectory(): string {
  return process.env.DELTOS_SOURCES_DIRECTORY ?? DEFAULT_MIRROR_DIRECTORY;
}

export function hasMirror(): boolean {
  return existsSync(getMirrorDirectory());
}

export function hasMirrorFile(relativePath: string): boolean {
  return existsSync(join(getMirrorDirectory(), relativePath));
}

/** Returns the decompressed bytes of a mirror file. `relativePath` includes the `.gz` extension. */
export function readMirrorFile(relativePath: string): Buffer {
  if (!hasMirrorFile(relativePath)) {
    throw new Error(
      `Source file "${relativePath}" is not in "${getMirrorDirectory()}"; set DELTOS_SOURCES_DIRECTORY to the mirror directory`,
    );
  }
  return gunzipSync(readFileSync(join(getMirrorDirectory(), relativePath)));
}
