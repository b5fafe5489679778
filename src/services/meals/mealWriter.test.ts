import { createMemoryFileStorage } from '../../../dev/fakes/fileStorage';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createFakeClock } from '../../../dev/fakes/system';
import { createSampleMeal } from '../../../dev/sampleData/meals';
import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { readPhotoBytes } from '../photos/photoFiles';
import { readMealDay } from '../queries/meals';
import type { Runtime } from '../runtime';
import { createRecordStore } from '../storage/recordStore';
import { prepareMealUndo, saveMeal } from './mealWriter';

const DATE = '2027-01-10';
const draft = createSampleMeal(DATE, '07:30', 'breakfast', ['ごはん']);
const photoBytes = Uint8Array.of(1, 2, 3);

const offlineApiTasks = {
  runTask: () => Promise.reject(new Error('Network Error')),
} as unknown as Runtime['apiTasks'];

async function createFixture() {
  let idCount = 0;
  const runtime = {
    recordStore: createRecordStore(
      createMemoryStorage(),
      createFakeClock(`${DATE}T09:41:00+09:00`),
    ),
    fileStorage: createMemoryFileStorage(),
    apiTasks: offlineApiTasks,
    createId: () => `key-${++idCount}`,
  };
  await runtime.recordStore.saveRecords([sampleParent]);
  const readMeals = async () =>
    (await readMealDay(runtime.recordStore, draft.profileId, DATE)).meals;

  async function readMeal() {
    const [meal] = await readMeals();
    if (!meal) throw new Error(`No meal exists on ${DATE}`);
    return meal;
  }

  async function readMealPhoto() {
    const { profileId, photoRemoteKey = '' } = await readMeal();
    return readPhotoBytes(runtime, { profileId, key: photoRemoteKey });
  }

  return { runtime, readMeals, readMeal, readMealPhoto };
}

test('a saved meal names the file of its photo', async () => {
  const { runtime, readMealPhoto } = await createFixture();
  await saveMeal(runtime, draft, photoBytes);
  expect(await readMealPhoto()).toEqual(photoBytes);
});

test('no meal is saved when its photo cannot be written', async () => {
  const { runtime, readMeals } = await createFixture();
  jest.spyOn(runtime.fileStorage, 'writeBytes').mockRejectedValue(new Error('Disk full'));
  await expect(saveMeal(runtime, draft, photoBytes)).rejects.toThrow('Disk full');
  expect(await readMeals()).toEqual([]);
});

test('undoing a deletion restores the erased photo under a new key', async () => {
  const { runtime, readMeal, readMealPhoto } = await createFixture();
  await saveMeal(runtime, draft, photoBytes);
  const meal = await readMeal();
  const undo = await prepareMealUndo(runtime, meal);
  await runtime.recordStore.deleteRecords([meal]);
  await runtime.fileStorage.removeAll();

  await undo();

  expect((await readMeal()).photoRemoteKey).not.toBe(meal.photoRemoteKey);
  expect(await readMealPhoto()).toEqual(photoBytes);
});

test('undo keeps the key of a photo that cannot be downloaded', async () => {
  const { runtime, readMeal } = await createFixture();
  await saveMeal(runtime, { ...draft, photoRemoteKey: 'remote-only' });
  const meal = await readMeal();
  const undo = await prepareMealUndo(runtime, meal);
  await runtime.recordStore.deleteRecords([meal]);

  await undo();

  expect((await readMeal()).photoRemoteKey).toBe('remote-only');
});
