import { readDeviceState } from '@/lib/database/deviceState';
import type { SqlReader } from '@/services/database';
import type { BundledContent, FileStorage } from '@/services/files';
import type { Services } from '@/services/services';

type AudioServices = Pick<Services, 'bundledContent' | 'audioFiles' | 'audioPlayer'>;

const AUDIO_KEY_PATTERN = /^(\d+)-(\d+)$/;
const TEMPORARY_FILE_NAME = 'clip.partial';

/**
 * Plays the clip at `audioKey` ("<byteOffset>-<byteCount>") of the audio pack, copying it to the
 * cache first if it is not there. Rejects if the clip is missing or cannot be played.
 */
export async function playAudioClip(
  reader: SqlReader,
  { bundledContent, audioFiles, audioPlayer }: AudioServices,
  audioKey: string,
): Promise<void> {
  const { md5 } = bundledContent.manifest;
  // After a failed rebuild the previous database is attached, and its keys address another pack.
  const contentFileName = await readDeviceState(reader, 'contentFileName');
  if (!contentFileName?.includes(md5)) {
    throw new Error(`contentFileName "${contentFileName}" is not the bundled content, md5 ${md5}`);
  }

  const fileName = `${md5}-${audioKey}.mp3`;
  if (audioFiles.getByteCount(fileName) === null) {
    const bytes = await readClipBytes(bundledContent, audioKey);
    deleteStaleFiles(audioFiles, md5);
    writeClipFile(audioFiles, fileName, bytes);
  }
  await audioPlayer.playFile(fileName);
}

async function readClipBytes(content: BundledContent, audioKey: string): Promise<Uint8Array> {
  const match = AUDIO_KEY_PATTERN.exec(audioKey);
  if (!match) throw new Error(`audioKey "${audioKey}" is not "<byteOffset>-<byteCount>"`);
  const byteOffset = Number(match[1]);
  const byteCount = Number(match[2]);

  const pack = await content.openAudioPack();
  try {
    const bytes = pack.readBytes(byteOffset, byteCount);
    if (bytes.length !== byteCount) {
      throw new Error(`audioKey "${audioKey}": read ${bytes.length} bytes, expected ${byteCount}`);
    }
    return bytes;
  } finally {
    pack.close();
  }
}

/** Deletes the clips of earlier content, and the remains of an interrupted write. */
function deleteStaleFiles(audioFiles: FileStorage, contentMd5: string): void {
  for (const fileName of audioFiles.listFileNames()) {
    if (!fileName.startsWith(contentMd5)) audioFiles.deleteFile(fileName);
  }
}

/** The file receives `fileName` only once it is complete. */
function writeClipFile(audioFiles: FileStorage, fileName: string, bytes: Uint8Array): void {
  const writer = audioFiles.createFile(TEMPORARY_FILE_NAME);
  try {
    writer.appendBytes(bytes);
  } finally {
    writer.close();
  }
  audioFiles.renameFile(TEMPORARY_FILE_NAME, fileName);
}
