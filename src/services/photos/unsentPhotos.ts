import { groupBy } from '../../domain/collections';
import type { Meal } from '../../domain/records';
import type { PhotoLocator } from '../api/apiClient';
import type { FileStorage } from '../device/fileStorage';
import type { RecordStore } from '../storage/recordStore';
import { PHOTO_EXTENSION, UNSENT_DIRECTORY } from './photoPaths';

export async function listUnsentPhotos(fileStorage: FileStorage): Promise<PhotoLocator[]> {
  const photos: PhotoLocator[] = [];
  for (const profileId of await fileStorage.listNames(UNSENT_DIRECTORY)) {
    for (const fileName of await fileStorage.listNames(`${UNSENT_DIRECTORY}/${profileId}`)) {
      photos.push({ profileId, key: fileName.slice(0, -PHOTO_EXTENSION.length) });
    }
  }
  return photos;
}

/** Returns the meal of each photo that has one, by key. It reads from the newest month back. */
export async function findMealsOfPhotos(store: RecordStore, photos: readonly PhotoLocator[]) {
  const mealsByKey = new Map<string, Meal>();
  for (const [profileId, profilePhotos] of groupBy(photos, (photo) => photo.profileId)) {
    const missingKeys = new Set(profilePhotos.map(({ key }) => key));
    let cursor: string | undefined;
    do {
      const page = await store.readPage('meal', profileId, { minCount: 1, cursor });
      for (const meal of page.records) {
        const key = meal.photoRemoteKey;
        if (key !== undefined && missingKeys.delete(key)) mealsByKey.set(key, meal);
      }
      cursor = page.nextCursor;
    } while (cursor !== undefined && missingKeys.size > 0);
  }
  return mealsByKey;
}
