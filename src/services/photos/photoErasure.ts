import type { SyncRecord } from '../../domain/records';
import type { PhotoLocator } from '../api/apiClient';
import type { FileStorage } from '../device/fileStorage';
import type { Runtime } from '../runtime';
import { getRecordKey } from '../storage/storageKeys';
import { CACHE_DIRECTORY, getCachePath, getUnsentPath, UNSENT_DIRECTORY } from './photoPaths';
import { findMealsOfPhotos, listUnsentPhotos } from './unsentPhotos';

type PhotoRuntime = Pick<Runtime, 'fileStorage' | 'recordStore'>;

const listPhotos = (records: readonly SyncRecord[]): PhotoLocator[] =>
  records.flatMap((record) =>
    record.entityType === 'meal' && !record.deleted && record.photoRemoteKey !== undefined
      ? [{ profileId: record.profileId, key: record.photoRemoteKey }]
      : [],
  );

async function eraseDeletedProfilePhotos(fileStorage: FileStorage, records: readonly SyncRecord[]) {
  for (const { entityType, deleted, id } of records) {
    if (entityType !== 'profile' || !deleted) continue;
    await fileStorage.remove(`${UNSENT_DIRECTORY}/${id}`);
    await fileStorage.remove(`${CACHE_DIRECTORY}/${id}`);
  }
}

async function eraseReplacedPhotos(
  fileStorage: FileStorage,
  changedRecords: readonly SyncRecord[],
  replacedRecords: readonly SyncRecord[],
) {
  const currentKeys = new Set(listPhotos(changedRecords).map(({ key }) => key));
  for (const photo of listPhotos(replacedRecords).filter(({ key }) => !currentKeys.has(key))) {
    await fileStorage.remove(getUnsentPath(photo));
    await fileStorage.remove(getCachePath(photo));
  }
}

/**
 * Erases the photos that a crash or a failed save left without a meal. It runs only at start: later,
 * such a photo may belong to a meal that is being saved.
 */
async function eraseOrphanedPhotos({ fileStorage, recordStore }: PhotoRuntime) {
  const photos = await listUnsentPhotos(fileStorage);
  const mealsByKey = await findMealsOfPhotos(recordStore, photos);
  for (const photo of photos.filter(({ key }) => !mealsByKey.has(key))) {
    await fileStorage.remove(getUnsentPath(photo));
  }
  const profileKey = getRecordKey({ entityType: 'profile' });
  await eraseDeletedProfilePhotos(fileStorage, await recordStore.readStoredRecords([profileKey]));
}

/** Erases each photo whose meal or profile drops it, on any phone. Returns the function that stops. */
export function startPhotoErasure(runtime: PhotoRuntime) {
  const { fileStorage, recordStore } = runtime;
  // A file that remains is removed at the next start, by the system's cache purge or at sign-out.
  const ignoreFailure = () => undefined;
  eraseOrphanedPhotos(runtime).catch(ignoreFailure);
  return recordStore.subscribe((changedRecords, replacedRecords) => {
    eraseReplacedPhotos(fileStorage, changedRecords, replacedRecords).catch(ignoreFailure);
    eraseDeletedProfilePhotos(fileStorage, changedRecords).catch(ignoreFailure);
  });
}
