/** A relative path. The system may purge `cache/`. It keeps `document/`, and iCloud backs that up. */
export type FilePath = `${'cache' | 'document'}/${string}`;

export interface FileStorage {
  /** Returns a URI for displaying or sharing the file, or `undefined` when it is missing. */
  findUri(path: FilePath): Promise<string | undefined>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Creates missing directories and replaces an existing file. */
  writeBytes(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Creates missing directories and replaces an existing file. */
  move(sourcePath: FilePath, targetPath: FilePath): Promise<void>;
  /** Returns the names of the directory's entries, and `[]` when it is missing. */
  listNames(directoryPath: FilePath): Promise<string[]>;
  /** Removes a file, or a directory with its content. Succeeds when `path` is missing. */
  remove(path: FilePath): Promise<void>;
  /** Removes every photo, PDF and temporary file of the app, and clears the image caches. */
  removeAll(): Promise<void>;
}
