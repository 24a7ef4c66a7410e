import type { BundledContent, FileReader, FileStorage } from '@/services/files';

const TEMPORARY_FILE_NAME = 'content.partial';
const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** Receives the copied fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Copies the bundled database to `fileName`. That name appears only once the copy is verified. */
export async function copyBundledContent(
  bundledContent: BundledContent,
  storage: FileStorage,
  fileName: string,
  onProgress: ProgressListener,
): Promise<void> {
  const { byteCount, md5: expectedMd5 } = bundledContent.manifest;
  onProgress(0);
  const reader = await bundledContent.openDatabaseFile();
  try {
    await writeTemporaryFile(reader, byteCount, storage, onProgress);
  } finally {
    reader.close();
  }

  const md5 = await storage.computeMd5(TEMPORARY_FILE_NAME);
  if (md5 !== expectedMd5) {
    throw new Error(`${TEMPORARY_FILE_NAME} has md5 ${md5}, expected ${expectedMd5}`);
  }
  storage.renameFile(TEMPORARY_FILE_NAME, fileName);
}

async function writeTemporaryFile(
  reader: FileReader,
  byteCount: number,
  storage: FileStorage,
  onProgress: ProgressListener,
): Promise<void> {
  const writer = storage.createFile(TEMPORARY_FILE_NAME);
  try {
    for (let byteOffset = 0; byteOffset < byteCount; byteOffset += CHUNK_BYTE_COUNT) {
      writer.appendBytes(reader.readBytes(byteOffset, CHUNK_BYTE_COUNT));
      onProgress(Math.min(1, (byteOffset + CHUNK_BYTE_COUNT) / byteCount));
      // Reads and writes are synchronous, so the progress bar renders only if the loop yields.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  } finally {
    writer.close();
  }
}
