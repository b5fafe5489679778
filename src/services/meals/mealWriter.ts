import type { Draft, Meal } from '../../domain/records';
import { readPhotoBytes, storeUnsentPhoto } from '../photos/photoFiles';
import type { Runtime } from '../runtime';

type MealRuntime = Pick<Runtime, 'recordStore' | 'fileStorage' | 'apiTasks' | 'createId'>;

/** Saves `meal`. With `photoBytes`, it stores them under a new key, which replaces the meal's. */
export async function saveMeal(runtime: MealRuntime, meal: Draft<Meal>, photoBytes?: Uint8Array) {
  let { photoRemoteKey } = meal;
  if (photoBytes) {
    photoRemoteKey = runtime.createId();
    await storeUnsentPhoto(runtime, { profileId: meal.profileId, key: photoRemoteKey }, photoBytes);
  }
  await runtime.recordStore.saveRecords([{ ...meal, photoRemoteKey }]);
}

/**
 * Returns the function that restores `meal` with its photo. Call this before deleting the meal or
 * replacing its photo, because either erases the photo on the phone and on the server.
 */
export async function prepareMealUndo(runtime: MealRuntime, meal: Meal) {
  const { profileId, photoRemoteKey: key } = meal;
  // The read fails when only the unreachable server has the photo. The change cannot be pushed
  // either then, so the old key remains valid.
  const photoBytes =
    key === undefined
      ? undefined
      : await readPhotoBytes(runtime, { profileId, key }).catch(() => undefined);
  return () => saveMeal(runtime, meal, photoBytes);
}
