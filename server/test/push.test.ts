import { describe, expect } from 'vitest';
import { expectError } from './support/errors.js';
import {
  createReadings,
  createTombstone,
  diaryNote,
  EARLIER,
  LATER,
  recordOfEachType,
  vitalReading,
} from './support/records.js';
import { test } from './support/testServer.js';

const ACKNOWLEDGED = { status: 200, staleRecords: [], invalidRecords: [] };
const newerReading = { ...vitalReading, systolic: 140, updatedAt: LATER };
const olderReading = { ...vitalReading, systolic: 110, updatedAt: EARLIER };

test('stores a record of each type', async ({ client }) => {
  expect(await client.push(recordOfEachType)).toEqual(ACKNOWLEDGED);
  expect(await client.pullAll()).toEqual(recordOfEachType);
});

test('accepts an empty batch', async ({ client }) => {
  expect(await client.push([])).toEqual(ACKNOWLEDGED);
});

test('keeps quotes, backslashes and emoji in ids and texts', async ({ client }) => {
  const text = `{"a",'b'} \\u0000 \\ \n 👨‍👩‍👧 NULL`;
  const edited = { ...diaryNote, id: text, text, updatedAt: LATER };
  await client.push([edited]);
  expect((await client.push([{ ...diaryNote, id: text }])).staleRecords).toEqual([edited]);
});

test('records of two types may share an id', async ({ client }) => {
  const records = [vitalReading, { ...diaryNote, id: vitalReading.id }];
  await client.push(records);
  expect(await client.pullAll()).toEqual(records);
});

describe('conflicts', () => {
  test('a later version replaces the stored one', async ({ client }) => {
    await client.push([vitalReading]);
    expect(await client.push([newerReading])).toEqual(ACKNOWLEDGED);
    expect(await client.pullAll()).toEqual([newerReading]);
  });

  test('an earlier version gets 409 with the stored one', async ({ client }) => {
    await client.push([vitalReading]);
    expect(await client.push([olderReading])).toEqual({
      status: 409,
      staleRecords: [vitalReading],
      invalidRecords: [],
    });
  });

  test('a different version with the same time is stale', async ({ client }) => {
    await client.push([vitalReading]);
    expect((await client.push([{ ...vitalReading, pulse: 70 }])).staleRecords).toEqual([
      vitalReading,
    ]);
  });

  test('a retry is acknowledged and changes nothing', async ({ client }) => {
    await client.push(recordOfEachType);
    const { nextSince } = await client.pull();
    expect(await client.push(recordOfEachType)).toEqual(ACKNOWLEDGED);
    expect(await client.pullAll(nextSince)).toEqual([]);
  });

  test('the other records of a 409 are applied', async ({ client }) => {
    await client.push([vitalReading]);
    await client.push([olderReading, diaryNote]);
    expect(await client.pullAll()).toEqual([vitalReading, diaryNote]);
  });

  test('a tombstone replaces the content', async ({ client }) => {
    await client.push([diaryNote]);
    await client.push([{ ...diaryNote, deleted: true, updatedAt: LATER }]);
    expect(await client.pullAll()).toEqual([createTombstone(diaryNote)]);
  });

  test('a later version restores a deleted record', async ({ client }) => {
    await client.push([createTombstone(diaryNote, EARLIER)]);
    await client.push([diaryNote]);
    expect(await client.pullAll()).toEqual([diaryNote]);
  });

  test('the latest of duplicates in one batch is stored', async ({ client }) => {
    await client.push([olderReading, newerReading, vitalReading]);
    expect(await client.pullAll()).toEqual([newerReading]);
  });

  test('identical duplicates in one batch are acknowledged', async ({ client }) => {
    expect(await client.push([vitalReading, vitalReading])).toEqual(ACKNOWLEDGED);
  });

  test('the latest of concurrent versions is stored', async ({ client }) => {
    await Promise.all(
      [newerReading, vitalReading, olderReading].map((record) => client.push([record])),
    );
    expect(await client.pullAll()).toEqual([newerReading]);
  });
});

describe('invalid records', () => {
  test('are listed with their index and cause', async ({ client }) => {
    const { invalidRecords } = await client.push([
      diaryNote,
      { ...diaryNote, id: 'bad', text: '\0' },
      7,
    ]);
    expect(invalidRecords).toEqual([
      {
        index: 1,
        id: 'bad',
        entityType: 'diaryNote',
        cause: 'text: Invalid string: contains a NUL character or an unpaired surrogate',
      },
      { index: 2, cause: 'Invalid input: expected an object' },
    ]);
  });

  test('do not block the valid ones', async ({ client }) => {
    expect((await client.push([{ entityType: 'invoice' }, diaryNote])).status).toBe(200);
    expect(await client.pullAll()).toEqual([diaryNote]);
  });

  test.for([
    ['profileId', 'child'],
    ['partitionMonth', '2026-12'],
  ] as const)('include one whose %s changed', async ([field, value], { client }) => {
    await client.push([vitalReading]);
    const { invalidRecords } = await client.push([{ ...newerReading, [field]: value }]);
    expect(invalidRecords[0]?.cause).toContain(`${field}:`);
    expect(await client.pullAll()).toEqual([vitalReading]);
  });

  test('include one with a million items', async ({ client }) => {
    const record = {
      ...diaryNote,
      entityType: 'meal',
      slot: 'lunch',
      items: Array(1_000_000).fill(0),
    };
    expect((await client.push([record])).invalidRecords[0]?.cause).toContain('items');
  });

  test('include a deeply nested array', async ({ client }) => {
    const body = `{"records":[{"items":${'['.repeat(100_000)}${']'.repeat(100_000)}}]}`;
    const response = await client.http.post('/sync/push').type('json').send(body);
    expect(response.body).toMatchObject({ invalidRecords: [{ index: 0 }] });
  });
});

describe('the request as a whole', () => {
  test('may hold 1,000 records', async ({ client }) => {
    expect(await client.push(createReadings(1000))).toEqual(ACKNOWLEDGED);
  });

  test('with 1,001 records is rejected and stores nothing', async ({ client }) => {
    const response = await client.http.post('/sync/push').send({ records: createReadings(1001) });
    expectError(response, 400, '1000');
    expect(await client.pullAll()).toEqual([]);
  });

  test('over 10 MB is rejected', async ({ client }) => {
    const response = await client.http
      .post('/sync/push')
      .send({ records: ['x'.repeat(10 * 1024 * 1024)] });
    expectError(response, 413, '10485760 bytes');
  });

  test('with malformed JSON is rejected', async ({ client }) => {
    expectError(
      await client.http.post('/sync/push').type('json').send('{"records":['),
      400,
      'JSON',
    );
  });

  test('without a records array is rejected', async ({ client }) => {
    expectError(await client.http.post('/sync/push').send({ records: {} }), 400, 'records:');
  });

  test('with another media type is rejected', async ({ client }) => {
    expectError(
      await client.http.post('/sync/push').type('text').send('{}'),
      415,
      'application/json',
    );
  });

  test('with corrupt compression is rejected', async ({ client }) => {
    const response = await client.http
      .post('/sync/push')
      .set('Content-Encoding', 'gzip')
      .send({ records: [] });
    expectError(response, 400, 'header');
  });
});
