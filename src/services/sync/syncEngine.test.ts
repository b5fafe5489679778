import { createStandInServer, type StandInServer } from '../../../dev/fakes/standInServer';
import { createSyncPhone, type SyncPhone } from '../../../test/support/syncPhone';
import { createReading } from '../../../test/support/syncRecords';

let server: StandInServer;
let phone: SyncPhone;

const advanceTime = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);
const getFailure = () => phone.syncEngine.status.getState().failure;

/** Returns the number of requests that are sent within `milliseconds`. */
async function countRequestsWithin(milliseconds: number) {
  phone.connection.requests.length = 0;
  await advanceTime(milliseconds);
  return phone.connection.requests.length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createStandInServer();
  phone = await createSyncPhone(server);
  phone.syncEngine.start();
  await advanceTime(0);
});
afterEach(async () => {
  await phone.syncEngine.stop();
  jest.useRealTimers();
});

test('start pulls once', async () => {
  await advanceTime(3_600_000);

  expect(phone.connection.requests).toEqual(['GET /sync/pull']);
});

test('consecutive writes share one run', async () => {
  phone.connection.requests.length = 0;
  await phone.recordStore.saveRecords([createReading({ id: 'first' })]);
  await phone.recordStore.saveRecords([createReading({ id: 'second' })]);

  await advanceTime(60_000);

  expect(phone.connection.requests).toEqual(['POST /sync/push', 'GET /sync/pull']);
});

test('requests made during a run wait for it and share the next run', async () => {
  phone.connection.setResponseDelay(1000);
  void phone.syncEngine.requestSync();
  await advanceTime(0);
  void phone.syncEngine.requestSync();
  void phone.syncEngine.requestSync();

  expect(await countRequestsWithin(999)).toBe(0);
  expect(await countRequestsWithin(60_000)).toBe(1);
});

test('a write during a run is pushed by the next run', async () => {
  phone.connection.setResponseDelay(2000);
  void phone.syncEngine.requestSync();
  await advanceTime(100);
  await phone.recordStore.saveRecords([createReading()]);

  await advanceTime(10_000);

  expect(await phone.recordStore.readUnsyncedRecords()).toEqual([]);
});

test('after a 5xx the retry delay doubles from 5 s up to 5 minutes', async () => {
  phone.connection.setFault('serverError');
  await phone.syncEngine.requestSync();

  for (const seconds of [5, 10, 20, 40, 80, 160, 300, 300]) {
    expect(await countRequestsWithin(seconds * 1000 - 1)).toBe(0);
    expect(await countRequestsWithin(1)).toBe(1);
  }
});

test('a success resets the retry delay', async () => {
  phone.connection.setFault('serverError');
  await phone.syncEngine.requestSync();
  await advanceTime(35_000);
  phone.connection.setFault(undefined);
  await phone.syncEngine.requestSync();

  phone.connection.setFault('serverError');
  await phone.syncEngine.requestSync();

  expect(await countRequestsWithin(5000)).toBe(1);
});

test('a response that takes longer than 10 s is a network failure', async () => {
  phone.connection.setResponseDelay(60_000);
  void phone.syncEngine.requestSync();

  await advanceTime(9999);
  expect(getFailure()).toBeUndefined();
  await advanceTime(1);
  expect(getFailure()).toBe('network');
});

test('a 401 is reported and not retried', async () => {
  server.expireSessions();
  await phone.syncEngine.requestSync();

  expect(getFailure()).toBe('unauthorized');
  expect(await countRequestsWithin(3_600_000)).toBe(0);
});

test('a token read error is a device failure, not a refused session', async () => {
  jest
    .spyOn(phone.tokenStorage, 'readToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));

  await phone.syncEngine.requestSync();

  expect(getFailure()).toBe('device');
});

test('stop leaves no timer, even during a request', async () => {
  phone.connection.setResponseDelay(5000);
  void phone.syncEngine.requestSync();
  await advanceTime(100);

  await phone.syncEngine.stop();

  expect(jest.getTimerCount()).toBe(0);
});
