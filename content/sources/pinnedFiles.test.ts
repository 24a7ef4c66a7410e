import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { listPinnedFiles, readPinnedFile, SourceUnavailableError } from './pinnedFiles';

/** The checksum is the SHA-256 test vector for "abc" from FIPS 180. */
const FILE = {
  repository: 'owner/name',
  commit: '0123456789012345678901234567890123456789',
  path: 'words.txt',
  sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
};

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'pinned-files-'));
  jest.replaceProperty(process, 'env', { ...process.env, DELTOS_SOURCES_DIRECTORY: directory });
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(directory, { recursive: true });
});

function writeMirrorFile(content) {
  mkdirSync(join(directory, 'owner/name'), { recursive: true });
  writeFileSync(join(directory, 'owner/name/words.txt.gz'), gzipSync(content));
}

const createFetch = (body, init) => jest.fn(async () => new Response(body, init));
const fetchOffline = () => Promise.reject(new TypeError('fetch failed'));
const fetchUntilAborted = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

async function readText(fetch) {
  const options = { fetch, cacheDirectory: join(directory, 'cache'), responseTimeoutMs: 1 };
  return String(await readPinnedFile(FILE, options));
}

it('reads the mirror without a download', async () => {
  writeMirrorFile('abc');

  await expect(readText(fetchOffline)).resolves.toBe('abc');
});

it('rejects a mirror file with another checksum', async () => {
  writeMirrorFile('abd');

  await expect(readText(fetchOffline)).rejects.toThrow(/words.txt.gz: expected SHA-256 ba7816bf/);
});

it('downloads a file that the mirror lacks', async () => {
  await expect(readText(createFetch('abc'))).resolves.toBe('abc');
});

it('requests the pinned commit', async () => {
  const fetch = createFetch('abc');

  await readText(fetch);

  expect(fetch.mock.calls[0][0]).toBe(
    'https://raw.githubusercontent.com/owner/name/0123456789012345678901234567890123456789/words.txt',
  );
});

it('reads an earlier download from the cache', async () => {
  await readText(createFetch('abc'));

  await expect(readText(fetchOffline)).resolves.toBe('abc');
});

it('rejects a download with another checksum', async () => {
  await expect(readText(createFetch('abd'))).rejects.toThrow('expected SHA-256');
});

it('does not cache a download with another checksum', async () => {
  await Promise.allSettled([readText(createFetch('abd'))]);

  await expect(readText(createFetch('abc'))).resolves.toBe('abc');
});

describe.each([
  ['fetch failed', fetchOffline],
  ['HTTP status 404', createFetch('', { status: 404 })],
  ['no response within 1 ms', fetchUntilAborted],
])('after "%s"', (reason, fetch) => {
  it('reports the source as unavailable', async () => {
    await expect(readText(fetch)).rejects.toBeInstanceOf(SourceUnavailableError);
  });

  it('names the reason in the error', async () => {
    await expect(readText(fetch)).rejects.toThrow(reason);
  });
});

it('lists the pinned files of one repository', () => {
  expect(listPinnedFiles('helmadik/LSJLogeion')).toHaveLength(85);
});
