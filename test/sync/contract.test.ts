import { randomUUID } from 'node:crypto';
import { sampleParent } from '../../dev/sampleData/sampleFamily';
import { createTombstone, type Draft, type SyncRecord } from '../../src/domain/records';
import { createApiClient, requestSession, type ApiClient } from '../../src/services/api/apiClient';
import { createInvalidMeal, createMeal, createReading, JPEG_BYTES } from '../support/syncRecords';
import { describeWithEachServer } from '../support/testServers';

const EARLIER = '2027-01-10T00:00:00.000Z';
const LATER = '2027-01-10T00:00:01.000Z';
const photo = { profileId: sampleParent.id, key: 'photo-key' };

const toVersion = (draft: Draft, updatedAt = EARLIER) =>
  ({ ...draft, updatedAt, deleted: false }) as SyncRecord;
const withStatus = (status: number) => ({ response: { status } });

describeWithEachServer((server) => {
  let credential: string;
  let api: ApiClient;
  const signInAs = async (subject: string) =>
    createApiClient(server, (await requestSession(server, subject)).token);
  const pullAll = async () => (await api.pullRecords()).records;

  beforeEach(async () => {
    credential = randomUUID();
    api = await signInAs(credential);
  });

  test('the same credential signs in to the same account', async () => {
    const first = await requestSession(server, credential);
    const second = await requestSession(server, credential);

    expect(second.accountId).toBe(first.accountId);
  });

  test('a revoked token gets 401', async () => {
    await api.revokeSession();

    await expect(api.pullRecords()).rejects.toMatchObject(withStatus(401));
  });

  test('a pushed record is pulled unchanged', async () => {
    const reading = toVersion(createReading());
    await api.pushRecords([reading]);

    expect(await pullAll()).toEqual([reading]);
  });

  test('a pull from nextSince returns only later pushes, whatever their updatedAt', async () => {
    await api.pushRecords([toVersion(createReading(), LATER)]);
    const { nextSince } = await api.pullRecords();
    const offlineEdit = toVersion(createMeal(), EARLIER);
    await api.pushRecords([offlineEdit]);

    expect(await api.pullRecords(nextSince)).toMatchObject({
      records: [offlineEdit],
      hasMore: false,
    });
  });

  test('a later version replaces the stored one', async () => {
    const later = toVersion(createReading({ pulse: 70 }), LATER);
    await api.pushRecords([toVersion(createReading())]);
    await api.pushRecords([later]);

    expect(await pullAll()).toEqual([later]);
  });

  test.each([
    ['an earlier version', EARLIER],
    ['a different version with the same updatedAt', LATER],
  ])('%s is answered with the stored one', async (_, updatedAt) => {
    const stored = toVersion(createReading(), LATER);
    await api.pushRecords([stored]);

    const response = await api.pushRecords([toVersion(createReading({ pulse: 70 }), updatedAt)]);

    expect(response.staleRecords).toEqual([stored]);
  });

  test('an identical retry is acknowledged', async () => {
    const records = [toVersion(createReading())];
    await api.pushRecords(records);

    expect(await api.pushRecords(records)).toEqual({ staleRecords: [], invalidRecords: [] });
  });

  test.each([
    ['a NUL character', createInvalidMeal()],
    ['an unknown entity type', { ...createMeal(), entityType: 'unknown' } as unknown as Draft],
  ])('a record with %s is listed by index, and the rest is applied', async (_, invalid) => {
    const reading = toVersion(createReading());

    const response = await api.pushRecords([reading, toVersion(invalid)]);

    expect(response.invalidRecords).toMatchObject([{ index: 1, id: 'meal' }]);
    expect(await pullAll()).toEqual([reading]);
  });

  test("a profile's tombstone wins over a later version and erases the profile's records", async () => {
    const tombstone = createTombstone(sampleParent, EARLIER);
    await api.pushRecords([toVersion(sampleParent, LATER), toVersion(createReading())]);
    await api.pushRecords([tombstone]);

    expect(await pullAll()).toEqual([tombstone]);
  });

  test('a push for a deleted profile is acknowledged and discarded', async () => {
    await api.pushRecords([createTombstone(sampleParent, EARLIER)]);

    const response = await api.pushRecords([toVersion(createReading(), LATER)]);

    expect(response).toEqual({ staleRecords: [], invalidRecords: [] });
    expect(await pullAll()).toHaveLength(1);
  });

  test('a photo uploaded from a view of a larger buffer is downloaded unchanged', async () => {
    await api.uploadPhoto(photo, new Uint8Array([0, ...JPEG_BYTES, 0]).subarray(1, -1));

    expect(await api.downloadPhoto(photo.key)).toEqual(JPEG_BYTES);
  });

  test('a photo that is not a JPEG gets 415', async () => {
    await expect(api.uploadPhoto(photo, new Uint8Array(8))).rejects.toMatchObject(withStatus(415));
  });

  test('deleting a meal erases its photo', async () => {
    const meal = createMeal({ photoRemoteKey: photo.key });
    await api.pushRecords([toVersion(meal)]);
    await api.uploadPhoto(photo, JPEG_BYTES);
    await api.pushRecords([createTombstone(meal, LATER)]);

    await expect(api.downloadPhoto(photo.key)).rejects.toMatchObject(withStatus(404));
  });

  test('another account can read neither records nor photos', async () => {
    await api.pushRecords([toVersion(createReading())]);
    await api.uploadPhoto(photo, JPEG_BYTES);

    const otherApi = await signInAs(randomUUID());

    expect((await otherApi.pullRecords()).records).toEqual([]);
    await expect(otherApi.downloadPhoto(photo.key)).rejects.toMatchObject(withStatus(404));
  });

  test('deleting the account ends its other sessions', async () => {
    const otherPhoneApi = await signInAs(credential);
    await api.deleteAccount();

    await expect(otherPhoneApi.pullRecords()).rejects.toMatchObject(withStatus(401));
  });

  test('signing in after deleting the account starts without records', async () => {
    await api.pushRecords([toVersion(createReading())]);
    await api.deleteAccount();
    api = await signInAs(credential);

    expect(await pullAll()).toEqual([]);
  });
});
