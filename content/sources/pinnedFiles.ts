import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { writeFileAtomically } from '../build/files';
import { readTable } from '../lexicon/readTable';
import { getMirrorDirectory, hasMirrorFile, readMirrorFile } from './mirror';

const PINNED_FILE_SCHEMA = z.object({
  repository: z.string().regex(/^[\w-]+\/[\w.-]+$/, 'expected "owner/name"'),
  commit: z.string().regex(/^[0-9a-f]{40}$/, 'expected 40 hexadecimal digits'),
  path: z.string().min(1),
  sha256: z.string().regex(/^[0-9a-f]{64}$/, 'expected 64 hexadecimal digits'),
});

/** A file of a GitHub repository at a fixed commit. */
export type PinnedFile = z.infer<typeof PINNED_FILE_SCHEMA>;

interface DownloadOptions {
  fetch: (url: string, init: { signal: AbortSignal }) => Promise<Response>;
  cacheDirectory: string;
  /** Limits the wait for the response headers, not the transfer of the body. */
  responseTimeoutMs: number;
}

const DEFAULT_DOWNLOAD_OPTIONS: DownloadOptions = {
  fetch,
  cacheDirectory: '.cache/sources',
  responseTimeoutMs: 5_000,
};

/** A pinned file is in neither the mirror nor the cache, and its download failed. */
export class SourceUnavailableError extends Error {}

export function listPinnedFiles(repository: string): PinnedFile[] {
  const files = readTable('content/sources/pinnedFiles.tsv', PINNED_FILE_SCHEMA);
  return files.filter((file) => file.repository === repository);
}

/** Returns the verified bytes of `file` from the mirror, the download cache or GitHub. */
export async function readPinnedFile(
  file: PinnedFile,
  options: DownloadOptions = DEFAULT_DOWNLOAD_OPTIONS,
): Promise<Buffer> {
  const mirrorPath = `${file.repository}/${file.path}.gz`;
  if (hasMirrorFile(mirrorPath)) {
    return verifyChecksum(readMirrorFile(mirrorPath), file, join(getMirrorDirectory(), mirrorPath));
  }

  const cachePath = join(options.cacheDirectory, file.sha256);
  if (existsSync(cachePath)) {
    return verifyChecksum(readFileSync(cachePath), file, cachePath);
  }

  const url = `https://raw.githubusercontent.com/${file.repository}/${file.commit}/${file.path}`;
  const bytes = verifyChecksum(await downloadFile(url, options), file, url);
  writeFileAtomically(cachePath, bytes);
  return bytes;
}

async function downloadFile(url: string, options: DownloadOptions): Promise<Buffer> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`no response within ${options.responseTimeoutMs} ms`)),
    options.responseTimeoutMs,
  );
  try {
    const response = await options
      .fetch(url, { signal: controller.signal })
      .finally(() => clearTimeout(timer));
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new SourceUnavailableError(`Cannot download ${url} (${String(cause)})`, { cause });
  }
}

function verifyChecksum(bytes: Buffer, file: PinnedFile, origin: string): Buffer {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== file.sha256) {
    throw new Error(`${origin}: expected SHA-256 ${file.sha256}, found ${sha256}`);
  }
  return bytes;
}
