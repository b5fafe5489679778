import { createStandInServer, type StandInServer } from '../../../dev/fakes/standInServer';
import { sampleParent } from '../../../dev/sampleData/sampleFamily';
import { createSyncPhone, flushPromises, type SyncPhone } from '../../../test/support/syncPhone';
import { createReading, JPEG_BYTES, readReadings } from '../../../test/support/syncRecords';
import type { Draft, Visit } from '../../domain/records';
import { createApiClient } from '../api/apiClient';
import { setCalendarEnabled } from '../calendar/calendarSync';
import { getPhotoUri, storeUnsentPhoto } from '../photos/photoFiles';
import { deleteAccount, resumeSession, signIn, signOut } from './session';

const photo = { profileId: sampleParent.id, key: 'photo-key' };
const visit: Draft<Visit> = {
  entityType: 'visit',
  id: 'visit',
  profileId: sampleParent.id,
  facility: '中央病院',
  startAt: '2027-02-01T01:00:00.000Z',
  visitType: 'consultation',
  status: 'planned',
};
const emptyDevice = { token: undefined, keyCount: 0, fileCount: 0, alarmCount: 0, eventCount: 0 };
const ignoreSignOut = () => undefined;

let server: StandInServer;
let phone: SyncPhone;

const readDeviceState = async () => ({
  token: await phone.tokenStorage.readToken(),
  keyCount: phone.keyValueStorage.values.size,
  fileCount: phone.fileStorage.files.size,
  alarmCount: (await phone.notificationScheduler.listPending()).length,
  eventCount: phone.calendar.events.size,
});

beforeEach(async () => {
  server = createStandInServer();
  phone = await createSyncPhone(server);
  await phone.recordStore.saveRecords([sampleParent, visit]);
  await phone.sync();
  await phone.recordStore.saveRecords([createReading()]);
  await storeUnsentPhoto(phone, { ...photo, key: 'unsent-key' }, JPEG_BYTES);
  await phone.calendar.requestPermission();
  await setCalendarEnabled(phone, visit, true);
  await phone.notificationScheduler.schedule('alarm', new Date(visit.startAt), {
    title: '通院',
    body: '',
    hasDoseActions: false,
    data: {},
  });
});

describe('resumeSession', () => {
  test('resumes a restored session without a request', async () => {
    phone.connection.requests.length = 0;

    expect((await resumeSession(phone.restart())).session).toMatchObject({ isRestored: true });
    expect(phone.connection.requests).toEqual([]);
  });

  test('stays signed in when the token cannot be read', async () => {
    jest.spyOn(phone.tokenStorage, 'readToken').mockRejectedValue(new Error('Keychain is locked'));

    expect((await resumeSession(phone.restart())).session).toBeDefined();
  });

  test('deletes the token that survived a reinstall', async () => {
    phone.keyValueStorage.values.clear();

    expect(await resumeSession(phone.restart())).toEqual({ session: undefined, isExpired: false });
    expect(await phone.tokenStorage.readToken()).toBeUndefined();
  });

  test('cancels the notifications that remain without an account', async () => {
    phone.keyValueStorage.values.clear();

    await resumeSession(phone.restart());

    expect(await phone.notificationScheduler.listPending()).toEqual([]);
  });

  test('reports an expired session when records are stored without a token', async () => {
    await phone.tokenStorage.deleteToken();

    expect(await resumeSession(phone.restart())).toEqual({ session: undefined, isExpired: true });
  });
});

describe('signIn after a 401', () => {
  beforeEach(() => phone.tokenStorage.deleteToken());

  test('the same account keeps its unsynced records without a warning', async () => {
    const confirmSwitch = jest.fn();

    await signIn(phone, 'test-user', confirmSwitch);

    expect(confirmSwitch).not.toHaveBeenCalled();
    expect(await phone.recordStore.readUnsyncedRecords()).toHaveLength(1);
  });

  test('declining the switch to another account changes nothing', async () => {
    const stateBefore = await readDeviceState();

    expect(await signIn(phone, 'other-user', async () => false)).toBeUndefined();
    expect(await readDeviceState()).toEqual(stateBefore);
  });

  test("another account receives none of the previous account's records", async () => {
    await signIn(phone, 'other-user', async () => true);
    await phone.sync();

    expect(server.getAccount('other-user').listRecords()).toEqual([]);
    expect(await readDeviceState()).toMatchObject({ fileCount: 0, alarmCount: 0, eventCount: 0 });
  });
});

describe('signOut', () => {
  test('removes the token, records, files, alarms and calendar events while offline', async () => {
    expect(await readDeviceState()).toMatchObject({ fileCount: 1, alarmCount: 1, eventCount: 1 });
    phone.connection.setFault('unreachable');

    await signOut(phone, ignoreSignOut);

    expect(await readDeviceState()).toEqual(emptyDevice);
  });

  test('revokes the token on the server', async () => {
    const api = createApiClient(server, (await phone.tokenStorage.readToken()) ?? '');

    await signOut(phone, ignoreSignOut);

    await expect(api.pullRecords()).rejects.toMatchObject({ response: { status: 401 } });
  });

  test.each([
    ['sync', (syncPhone: SyncPhone) => syncPhone.sync()],
    ['photo download', (syncPhone: SyncPhone) => getPhotoUri(syncPhone, photo)],
  ])('a %s in flight writes nothing afterwards', async (_, startTask) => {
    server.getAccount().savePhoto(photo.key, photo.profileId, JPEG_BYTES);
    phone.connection.setResponseDelay(50);
    const task = startTask(phone).catch(() => undefined);
    await flushPromises();

    await signOut(phone, ignoreSignOut);
    await task;

    expect(await readDeviceState()).toEqual(emptyDevice);
  });

  test('erases the records even when the calendar refuses a deletion', async () => {
    jest.spyOn(phone.calendar, 'deleteEvent').mockRejectedValue(new Error('Calendar is read-only'));

    await expect(signOut(phone, ignoreSignOut)).rejects.toThrow('read-only');

    expect(await readDeviceState()).toEqual({ ...emptyDevice, eventCount: 1 });
  });

  test.each([1, 2, 4, 6])(
    'the next start completes an erasure that crashed after %i writes',
    async (writeCount) => {
      phone.keyValueStorage.crashAfter(writeCount);
      await expect(signOut(phone, ignoreSignOut)).rejects.toThrow('crash');
      phone.keyValueStorage.recover();

      expect((await resumeSession(phone.restart())).session).toBeUndefined();
      expect(await readDeviceState()).toEqual(emptyDevice);
    },
  );
});

describe('deleteAccount', () => {
  test('erases the server and the phone', async () => {
    await deleteAccount(phone, ignoreSignOut);

    expect(server.getAccount().listRecords()).toEqual([]);
    expect(await readDeviceState()).toEqual(emptyDevice);
  });

  test('erases nothing when the server is unreachable', async () => {
    const stateBefore = await readDeviceState();
    phone.connection.setFault('unreachable');

    await expect(deleteAccount(phone, ignoreSignOut)).rejects.toThrow('Network Error');

    expect(await readDeviceState()).toEqual(stateBefore);
    expect(await readReadings(phone.recordStore)).toHaveLength(1);
  });
});
