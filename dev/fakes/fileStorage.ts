import type { FileStorage } from '../../src/services/device/fileStorage';
import { toDataUri } from './dataUri';

export function createMemoryFileStorage() {
  const files = new Map<string, Uint8Array>();
  const listPaths = (directoryPath: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  async function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`No file exists at path "${path}"`);
    return bytes;
  }

  const fileStorage: FileStorage = {
    findUri: async (path) => {
      const bytes = files.get(path);
      return bytes && (path.endsWith('.jpg') ? toDataUri(bytes, 'image/jpeg') : `file:///${path}`);
    },
    readBytes,
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    move: async (sourcePath, targetPath) => {
      files.set(targetPath, await readBytes(sourcePath));
      files.delete(sourcePath);
    },
    listNames: async (directoryPath) => [
      ...new Set(
        listPaths(directoryPath).map((path) =>
          path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
        ),
      ),
    ],
    remove: async (path) =>
      [path, ...listPaths(path)].forEach((filePath) => files.delete(filePath)),
    removeAll: async () => files.clear(),
  };
  return { ...fileStorage, files };
}
