import { linkAllCardsToContent } from '@/lib/cards/cardTable';
import type { Database } from '@/lib/database/database';
import { readDeviceState, writeDeviceState } from '@/lib/database/deviceState';
import type { BundledContent, FileStorage } from '@/services/files';

import { copyBundledContent, type ProgressListener } from './copyBundledContent';

interface ContentServices {
  bundledContent: BundledContent;
  contentFiles: FileStorage;
}

/**
 * Attaches the bundled content to `database`, installing it first if it is new, missing or
 * unreadable. Each step is skipped if it is already done, so an interrupted run resumes.
 */
export async function prepareContent(
  database: Database,
  { bundledContent, contentFiles }: ContentServices,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  const { contentVersion, md5, byteCount } = bundledContent.manifest;
  const fileName = `content-${contentVersion}-${md5}.db`;

  const isInstalled =
    contentFiles.getByteCount(fileName) === byteCount &&
    (await tryAttachContent(database, contentFiles.getPath(fileName)));
  if (!isInstalled) {
    await copyBundledContent(bundledContent, contentFiles, fileName, onProgress);
    await attachContent(database, contentFiles.getPath(fileName));
  }

  if ((await readDeviceState(database, 'contentFileName')) !== fileName) {
    await database.runInTransaction(async (transaction) => {
      await linkAllCardsToContent(transaction);
      await writeDeviceState(transaction, 'contentFileName', fileName);
    });
  }
  deleteOtherFiles(contentFiles, fileName);
}

/**
 * After `prepareContent` has failed, deletes what it copied and attaches the content to which the
 * cards are still linked. Returns false if there is none.
 */
export async function restorePreviousContent(
  database: Database,
  contentFiles: FileStorage,
): Promise<boolean> {
  const fileName = await readDeviceState(database, 'contentFileName');
  deleteOtherFiles(contentFiles, fileName);
  // ATTACH would create an empty file at a missing path.
  if (fileName === null || contentFiles.getByteCount(fileName) === null) return false;
  return tryAttachContent(database, contentFiles.getPath(fileName));
}

export function attachContent(database: Database, path: string): Promise<void> {
  return database.runExclusively(async (connection) => {
    const schemas = await connection.queryRows<{ name: string }>('PRAGMA database_list');
    if (schemas.some((schema) => schema.name === 'content')) {
      await connection.runScript('DETACH content');
    }
    await connection.runStatement('ATTACH ? AS content', [path]);
    // Throws unless the file is a content database.
    await connection.queryRows('SELECT content_version FROM content.content_meta');
    // No other connection opens the content, so SQLite need not lock and check it for each query.
    await connection.runScript('PRAGMA content.locking_mode = EXCLUSIVE');
    // In KiB. The default of 2 MB is less than Study reads from a history of several years.
    await connection.runScript(
      'PRAGMA main.cache_size = -16000; PRAGMA content.cache_size = -8000',
    );
  });
}

async function tryAttachContent(database: Database, path: string): Promise<boolean> {
  try {
    await attachContent(database, path);
    return true;
  } catch {
    return false;
  }
}

function deleteOtherFiles(contentFiles: FileStorage, retainedFileName: string | null): void {
  for (const fileName of contentFiles.listFileNames()) {
    if (fileName !== retainedFileName) contentFiles.deleteFile(fileName);
  }
}
