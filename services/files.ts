export interface FileReader {
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Uint8Array;
  close(): void;
}

interface FileWriter {
  appendBytes(bytes: Uint8Array): void;
  close(): void;
}

/** One flat directory in the cache. The system may delete its files between launches. */
export interface FileStorage {
  listFileNames(): string[];
  /** Returns null if the file does not exist. */
  getByteCount(fileName: string): number | null;
  computeMd5(fileName: string): Promise<string | null>;
  /** Returns the path by which SQLite opens the file. */
  getPath(fileName: string): string;
  /** Creates an empty file, replacing any file of that name. */
  createFile(fileName: string): FileWriter;
  /** Replaces any file named `newFileName`. The replacement is not atomic. */
  renameFile(fileName: string, newFileName: string): void;
  deleteFile(fileName: string): void;
}

/** Describes the bundled content database. The content build writes it. */
export interface ContentManifest {
  contentVersion: number;
  byteCount: number;
  md5: string;
}

/** The read-only content assets inside the app bundle. */
export interface BundledContent {
  manifest: ContentManifest;
  openDatabaseFile(): Promise<FileReader>;
  openAudioPack(): Promise<FileReader>;
}
