import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FilePath, FileStorage } from '../fileStorage';

/** Libraries keep fonts and other state in the same two base directories. */
const APP_DIRECTORY = 'tsutae';

/** The cache directories in which Expo modules create pictures and PDFs. */
const TEMPORARY_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

/** Resolved on each use, because the absolute path of an iOS container changes on update. */
function toUri(path: FilePath) {
  const [base, ...segments] = path.split('/');
  return Paths.join(base === 'cache' ? Paths.cache : Paths.document, APP_DIRECTORY, ...segments);
}

/** Returns the file at `path` after creating its directory. */
function prepareFile(path: FilePath) {
  const file = new File(toUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Removes a file, or a directory with its content. Succeeds when `uri` is missing. */
export function removeUri(uri: string) {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

export const moveUri = (sourceUri: string, targetPath: FilePath) =>
  new File(sourceUri).move(prepareFile(targetPath), { overwrite: true });

export const fileStorage: FileStorage = {
  async findUri(path) {
    const file = new File(toUri(path));
    return file.exists ? file.uri : undefined;
  },
  readBytes: async (path) => new File(toUri(path)).bytes(),
  writeBytes: async (path, bytes) => prepareFile(path).write(bytes),
  move: async (sourcePath, targetPath) => moveUri(toUri(sourcePath), targetPath),
  async listNames(directoryPath) {
    const directory = new Directory(toUri(directoryPath));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  remove: async (path) => removeUri(toUri(path)),
  async removeAll() {
    removeUri(Paths.join(Paths.document, APP_DIRECTORY));
    for (const name of [APP_DIRECTORY, ...TEMPORARY_DIRECTORIES]) {
      removeUri(Paths.join(Paths.cache, name));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
