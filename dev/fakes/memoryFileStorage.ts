import { md5 } from 'js-md5';
import type { Database, SqlJsStatic } from 'sql.js';

import { sumValues } from '@/lib/math/sumValues';
import type { FileReader, FileStorage } from '@/services/files';

export interface MemoryFileStorage extends FileStorage {
  readFile(fileName: string): Uint8Array<ArrayBuffer>;
}

export function createMemoryFileStorage(sqlJs: SqlJsStatic): MemoryFileStorage {
  const chunksByFileName = new Map<string, Uint8Array[]>();

  function getChunks(fileName: string): Uint8Array[] {
    const chunks = chunksByFileName.get(fileName);
    if (!chunks) throw new Error(`fileName "${fileName}" does not exist`);
    return chunks;
  }

  function readFile(fileName: string): Uint8Array<ArrayBuffer> {
    const chunks = getChunks(fileName);
    const bytes = new Uint8Array(countBytes(chunks));
    let byteOffset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, byteOffset);
      byteOffset += chunk.length;
    }
    return bytes;
  }

  return {
    readFile,
    listFileNames: () => [...chunksByFileName.keys()],
    getByteCount: (fileName) =>
      chunksByFileName.has(fileName) ? countBytes(getChunks(fileName)) : null,
    computeMd5: async (fileName) => md5(readFile(fileName)),
    // Opening the bytes as a database is the only way to put a file in the file system of sql.js.
    getPath: (fileName) => getDatabasePath(new sqlJs.Database(readFile(fileName))),
    createFile(fileName) {
      const chunks: Uint8Array[] = [];
      chunksByFileName.set(fileName, chunks);
      return { appendBytes: (bytes) => chunks.push(bytes), close: () => undefined };
    },
    renameFile(fileName, newFileName) {
      chunksByFileName.set(newFileName, getChunks(fileName));
      chunksByFileName.delete(fileName);
    },
    deleteFile: (fileName) => chunksByFileName.delete(fileName),
  };
}

/** Returns the path by which another sql.js connection can reach `database`. */
export function getDatabasePath(database: Database): string {
  return (database as Database & { filename: string }).filename;
}

export function createMemoryFileReader(bytes: Uint8Array): FileReader {
  return {
    readBytes: (byteOffset, byteCount) => bytes.subarray(byteOffset, byteOffset + byteCount),
    close: () => undefined,
  };
}

function countBytes(chunks: Uint8Array[]): number {
  return sumValues(chunks.map((chunk) => chunk.length));
}
