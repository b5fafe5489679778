import { HttpStatusCode } from 'axios';
import type { ApiClient, PhotoLocator } from '../api/apiClient';
import { getResponseStatus } from '../api/failureKind';
import type { FileStorage } from '../device/fileStorage';
import type { RecordStore } from '../storage/recordStore';
import { getCachePath, getUnsentPath } from './photoPaths';
import { findMealsOfPhotos, listUnsentPhotos } from './unsentPhotos';

/** The statuses that concern one photo, so that the other photos can still be sent. */
const rejectionStatuses = new Set<number | undefined>([
  HttpStatusCode.BadRequest,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnsupportedMediaType,
]);

async function uploadPhoto(fileStorage: FileStorage, api: ApiClient, photo: PhotoLocator) {
  const unsentPath = getUnsentPath(photo);
  // Deleting the meal removes the file, which can happen before or during the request.
  if (!(await fileStorage.findUri(unsentPath))) return;
  await api.uploadPhoto(photo, await fileStorage.readBytes(unsentPath));
  if (await fileStorage.findUri(unsentPath))
    await fileStorage.move(unsentPath, getCachePath(photo));
}

/**
 * Uploads the unsent photos whose meal the server already has. The server erases a photo through
 * its meal, so one that arrived first would remain if the meal were deleted before its push.
 */
export async function uploadPhotos(
  { fileStorage, recordStore }: { fileStorage: FileStorage; recordStore: RecordStore },
  api: ApiClient,
) {
  const photos = await listUnsentPhotos(fileStorage);
  if (photos.length === 0) return;
  const mealsByKey = await findMealsOfPhotos(recordStore, photos);
  const unsyncedIds = new Set((await recordStore.readUnsyncedRecords()).map(({ id }) => id));

  for (const photo of photos) {
    const meal = mealsByKey.get(photo.key);
    if (!meal || unsyncedIds.has(meal.id)) continue;
    try {
      await uploadPhoto(fileStorage, api, photo);
    } catch (error) {
      if (!rejectionStatuses.has(getResponseStatus(error))) throw error;
    }
  }
}
