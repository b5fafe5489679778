import { createStandInServer, type StandInServer } from '../../../dev/fakes/standInServer';
import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { createSyncPhone, flushPromises, type SyncPhone } from '../../../test/support/syncPhone';
import { createMeal, JPEG_BYTES } from '../../../test/support/syncRecords';
import type { Meal } from '../../domain/records';
import { readSyncSummary } from '../sync/syncSummary';
import { startPhotoErasure } from './photoErasure';
import { getPhotoUri, readPhotoBytes, storeUnsentPhoto } from './photoFiles';
import { getCachePath, getUnsentPath } from './photoPaths';

const photo = { profileId: sampleParent.id, key: 'first-key' };
const otherPhoto = { profileId: sampleParent.id, key: 'second-key' };

let server: StandInServer;
let phone: SyncPhone;

const listUploadedKeys = () => [...server.getAccount().photos.keys()];

async function listFiles() {
  await flushPromises();
  return [...phone.fileStorage.files.keys()];
}

async function saveMealWithPhoto(locator = photo, fields: Partial<Meal> = {}, bytes = JPEG_BYTES) {
  await storeUnsentPhoto(phone, locator, bytes);
  await phone.recordStore.saveRecords([createMeal({ photoRemoteKey: locator.key, ...fields })]);
}

beforeEach(async () => {
  server = createStandInServer();
  phone = await createSyncPhone(server);
  await phone.recordStore.saveRecords([sampleParent]);
  startPhotoErasure(phone);
  await flushPromises();
});

describe('upload', () => {
  test('moves the photo from the document directory to the cache', async () => {
    await saveMealWithPhoto();
    await phone.sync();

    expect(listUploadedKeys()).toEqual([photo.key]);
    expect(await listFiles()).toEqual([getCachePath(photo)]);
  });

  test('finds the meal of a photo in an earlier month', async () => {
    await saveMealWithPhoto(photo, {
      id: 'old',
      at: '2026-03-01T00:00:00.000Z',
      partitionMonth: '2026-03',
    });
    await phone.recordStore.saveRecords([createMeal()]);
    await phone.sync();

    expect(listUploadedKeys()).toEqual([photo.key]);
  });

  test('keeps a photo pending when its request fails', async () => {
    await saveMealWithPhoto();
    phone.connection.setFault('unreachable', 2);

    await expect(phone.sync()).rejects.toThrow();

    expect((await readSyncSummary(phone)).pendingCount).toBe(1);
  });

  test('continues after a photo that the server rejects', async () => {
    await saveMealWithPhoto(photo, { id: 'rejected' }, new Uint8Array(8));
    await saveMealWithPhoto(otherPhoto);
    await phone.sync();

    expect(listUploadedKeys()).toEqual([otherPhoto.key]);
  });

  test('neither sends nor erases a photo whose meal is not saved yet', async () => {
    await storeUnsentPhoto(phone, photo, JPEG_BYTES);
    await phone.sync();

    expect(listUploadedKeys()).toEqual([]);
    expect(await listFiles()).toEqual([getUnsentPath(photo)]);
  });
});

describe('download', () => {
  beforeEach(async () => {
    await saveMealWithPhoto();
    await phone.sync();
    await phone.fileStorage.remove(getCachePath(photo));
    phone.connection.requests.length = 0;
  });

  test('requests a purged photo once', async () => {
    await getPhotoUri(phone, photo);
    await getPhotoUri(phone, photo);

    expect(phone.connection.requests).toEqual([`GET /photos/${photo.key}`]);
  });

  test('rejects while the server is unreachable', async () => {
    phone.connection.setFault('unreachable');

    await expect(readPhotoBytes(phone, photo)).rejects.toThrow('Network Error');
  });
});

describe('erasure', () => {
  beforeEach(() => saveMealWithPhoto());

  test('deleting a meal erases its photo', async () => {
    await phone.recordStore.deleteRecords([createMeal()]);

    expect(await listFiles()).toEqual([]);
  });

  test('replacing a photo erases the old one', async () => {
    await phone.sync();
    await saveMealWithPhoto(otherPhoto);

    expect(await listFiles()).toEqual([getUnsentPath(otherPhoto)]);
  });

  test('editing a meal keeps its photo', async () => {
    await phone.recordStore.saveRecords([createMeal({ photoRemoteKey: photo.key, note: '昼' })]);

    expect(await listFiles()).toEqual([getUnsentPath(photo)]);
  });

  test.each([
    ['meal', createMeal()],
    ['profile', sampleParent],
  ])('a %s deleted on another phone loses its photo on this one', async (_, locator) => {
    await phone.sync();
    const otherPhone = await createSyncPhone(server);
    await otherPhone.sync();
    await otherPhone.recordStore.deleteRecords([locator]);
    await otherPhone.sync();

    await phone.sync();

    expect(await listFiles()).toEqual([]);
  });

  test('the next start erases only the unsent photo whose meal was never saved', async () => {
    await storeUnsentPhoto(phone, otherPhoto, JPEG_BYTES);

    startPhotoErasure(phone.restart());

    expect(await listFiles()).toEqual([getUnsentPath(photo)]);
  });
});
