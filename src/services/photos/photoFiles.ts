import type { PhotoLocator } from '../api/apiClient';
import type { FilePath } from '../device/fileStorage';
import type { Runtime } from '../runtime';
import { getCachePath, getUnsentPath } from './photoPaths';

type PhotoRuntime = Pick<Runtime, 'fileStorage' | 'apiTasks'>;

/** Call this before saving the meal that names `photo.key`. Sync then uploads the JPEG `bytes`. */
export const storeUnsentPhoto = (
  { fileStorage }: Pick<Runtime, 'fileStorage'>,
  photo: PhotoLocator,
  bytes: Uint8Array,
) => fileStorage.writeBytes(getUnsentPath(photo), bytes);

/** Returns the path of the photo's file, after downloading it if the phone has none. */
async function ensurePhotoFile(
  { fileStorage, apiTasks }: PhotoRuntime,
  photo: PhotoLocator,
): Promise<FilePath> {
  const cachePath = getCachePath(photo);
  // An upload moves the file from the first path to the second, so this order cannot miss it.
  for (const path of [getUnsentPath(photo), cachePath]) {
    if (await fileStorage.findUri(path)) return path;
  }
  await apiTasks.runTask(async (api) =>
    fileStorage.writeBytes(cachePath, await api.downloadPhoto(photo.key)),
  );
  return cachePath;
}

/** Rejects when the photo is not on the phone and cannot be downloaded. */
export const readPhotoBytes = async (runtime: PhotoRuntime, photo: PhotoLocator) =>
  runtime.fileStorage.readBytes(await ensurePhotoFile(runtime, photo));

/** Rejects when the photo is not on the phone and cannot be downloaded. */
export async function getPhotoUri(runtime: PhotoRuntime, photo: PhotoLocator): Promise<string> {
  const path = await ensurePhotoFile(runtime, photo);
  const uri = await runtime.fileStorage.findUri(path);
  if (uri === undefined) throw new Error(`No file exists at path "${path}"`);
  return uri;
}
