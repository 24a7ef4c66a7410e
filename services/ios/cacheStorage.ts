import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

/** The cache is excluded from device backups, which suits files that the app bundle can restore. */
export function createCacheStorage(directoryName: string): FileStorage {
  const directory = new Directory(Paths.cache, directoryName);
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    listFileNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    getByteCount(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : null;
    },
    computeMd5: async (fileName) => getFile(fileName).md5,
    getPath: (fileName) => decodeURIComponent(new URL(getFile(fileName).uri).pathname),
    createFile(fileName) {
      const file = getFile(fileName);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    renameFile: (fileName, newFileName) =>
      getFile(fileName).moveSync(getFile(newFileName), { overwrite: true }),
    deleteFile: (fileName) => getFile(fileName).delete(),
  };
}
