import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import type { Database } from '../src/database/connection.js';
import { accounts, photos, records, sessions } from '../src/database/schema.js';
import { signIn } from './support/client.js';
import {
  createReadings,
  createTombstone,
  EARLIER,
  LATER,
  meal,
  profile,
  recordOfEachType,
  symptomType,
  vitalReading,
} from './support/records.js';
import { test } from './support/testServer.js';

const profileTombstone = createTombstone(profile);
const profileRecords = recordOfEachType.filter((record) => record !== symptomType);

const countRows = async (database: Database, accountId: string) => ({
  accounts: await database.$count(accounts, eq(accounts.id, accountId)),
  sessions: await database.$count(sessions, eq(sessions.accountId, accountId)),
  records: await database.$count(records, eq(records.accountId, accountId)),
  photos: await database.$count(photos, eq(photos.accountId, accountId)),
});

describe('deleting a profile', () => {
  test('leaves only its tombstone', async ({ client, database }) => {
    await client.push([...profileRecords, createTombstone({ ...meal, id: 'deleted-meal' })]);
    await client.uploadPhoto().expect(200);
    await client.push([profileTombstone]);
    expect(await client.pullAll()).toEqual([profileTombstone]);
    expect(await countRows(database, client.accountId)).toMatchObject({ records: 1, photos: 0 });
  });

  test("keeps the account's other data", async ({ client }) => {
    const otherRecords = [
      symptomType,
      { ...profile, id: 'child' },
      { ...meal, profileId: 'child' },
    ];
    await client.push([profile, ...otherRecords]);
    await client.uploadPhoto({ profileId: 'child' });
    await client.push([profileTombstone]);
    expect(await client.pullAll()).toEqual([...otherRecords, profileTombstone]);
    await client.downloadPhoto().expect(200);
  });

  test('wins over a later edit of the profile', async ({ client }) => {
    await client.push([profile]);
    expect((await client.push([createTombstone(profile, EARLIER)])).status).toBe(200);
    expect(await client.pullAll()).toEqual([createTombstone(profile, EARLIER)]);
  });

  test('acknowledges and discards later pushes', async ({ client }) => {
    await client.push([createTombstone(profile, EARLIER)]);
    const result = await client.push([{ ...profile, updatedAt: LATER }, vitalReading]);
    expect(result).toEqual({ status: 200, staleRecords: [], invalidRecords: [] });
    expect(await client.pullAll()).toEqual([createTombstone(profile, EARLIER)]);
  });

  test('discards its records on both sides of it in one batch', async ({ client }) => {
    await client.push([meal, profileTombstone, profile, vitalReading]);
    expect(await client.pullAll()).toEqual([profileTombstone]);
  });

  test('acknowledges and discards a later photo', async ({ client }) => {
    await client.push([profileTombstone]);
    await client.uploadPhoto().expect(200);
    await client.downloadPhoto().expect(404);
  });

  test('leaves nothing of concurrent writes', async ({ client, database }) => {
    await Promise.all([
      client.push(createReadings(200)),
      client.uploadPhoto(),
      client.push([profileTombstone]),
      client.push(createReadings(200, 'other')),
      client.uploadPhoto({ key: 'photo-2' }),
    ]);
    expect(await countRows(database, client.accountId)).toMatchObject({ records: 1, photos: 0 });
  });
});

describe('deleting an account', () => {
  const NO_ROWS = { accounts: 0, sessions: 0, records: 0, photos: 0 };

  test('leaves no row', async ({ client, database }) => {
    await client.push(recordOfEachType);
    await client.uploadPhoto().expect(200);
    await client.http.delete('/account').expect(204);
    expect(await countRows(database, client.accountId)).toEqual(NO_ROWS);
  });

  test("revokes the other phone's session", async ({ url }) => {
    const [first, second] = await Promise.all([signIn(url, 'family'), signIn(url, 'family')]);
    await first.http.delete('/account');
    await second.http.get('/sync/pull').expect(401);
  });

  test('lets the subject sign in to a new account', async ({ url }) => {
    const deleted = await signIn(url, 'returning');
    await deleted.http.delete('/account');
    expect((await signIn(url, 'returning')).accountId).not.toBe(deleted.accountId);
  });

  test('leaves nothing of concurrent writes and fails none with 500', async ({
    client,
    database,
  }) => {
    const responses = await Promise.all([
      client.push(createReadings(500)),
      client.uploadPhoto(),
      client.http.delete('/account'),
      client.push(createReadings(500, 'other')),
    ]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await countRows(database, client.accountId)).toEqual(NO_ROWS);
  });
});
