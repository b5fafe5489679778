import { expect } from 'vitest';
import { signIn, type Client } from './support/client.js';
import { expectError } from './support/errors.js';
import { createReadings, diaryNote, LATER, vitalReading } from './support/records.js';
import { DAY_MS, startApp, test } from './support/testServer.js';

async function pushInBatches(client: Client, records: unknown[], batchSize = 1000) {
  for (let start = 0; start < records.length; start += batchSize) {
    expect((await client.push(records.slice(start, start + batchSize))).status).toBe(200);
  }
}

test('an empty account has one empty page', async ({ client }) => {
  expect(await client.pull()).toEqual({
    records: [],
    nextSince: '1970-01-01T00:00:00.000000Z',
    hasMore: false,
  });
});

test('returns only what was stored after since', async ({ client }) => {
  await client.push([vitalReading]);
  const { nextSince } = await client.pull();
  await client.push([diaryNote]);
  expect(await client.pullAll(nextSince)).toEqual([diaryNote]);
});

test('an up-to-date pull keeps its cursor', async ({ client }) => {
  await client.push([vitalReading]);
  const { nextSince } = await client.pull();
  expect(await client.pull(nextSince)).toEqual({ records: [], nextSince, hasMore: false });
});

test('since may have millisecond precision', async ({ client, clock }) => {
  await client.push([vitalReading]);
  clock.advance(1);
  await client.push([diaryNote]);
  expect(await client.pullAll(clock.getCurrentTime().toISOString())).toEqual([diaryNote]);
});

test('an old offline edit pushed today is returned', async ({ client }) => {
  await client.push([vitalReading]);
  const { nextSince } = await client.pull();
  const oldNote = { ...diaryNote, updatedAt: '2020-01-01T00:00:00.000Z' };
  await client.push([oldNote]);
  expect(await client.pullAll(nextSince)).toEqual([oldNote]);
});

test("a push after the server's clock moved back is returned", async ({ client, clock }) => {
  await client.push([vitalReading]);
  const { nextSince } = await client.pull();
  clock.advance(-DAY_MS);
  await client.push([diaryNote]);
  expect(await client.pullAll(nextSince)).toEqual([diaryNote]);
});

test('exactly 5,000 records fit one page', async ({ client }) => {
  await pushInBatches(client, createReadings(5000));
  const { records, hasMore } = await client.pull();
  expect([records.length, hasMore]).toEqual([5000, false]);
});

test('pages that split a batch return each record once', async ({ client }) => {
  const readings = createReadings(5300);
  await pushInBatches(client, readings, 900);
  const firstPage = await client.pull();
  expect([firstPage.records.length, firstPage.hasMore]).toEqual([5000, true]);
  expect([...firstPage.records, ...(await client.pullAll(firstPage.nextSince))]).toEqual(readings);
});

test('long records make shorter pages', async ({ client }) => {
  const text = 'あ'.repeat(1000);
  await pushInBatches(
    client,
    Array.from({ length: 2000 }, (_, index) => ({ ...diaryNote, id: `note-${index}`, text })),
  );
  expect(Buffer.byteLength(JSON.stringify(await client.pull()))).toBeLessThan(3.1 * 1024 * 1024);
  expect(await client.pullAll()).toHaveLength(2000);
});

test('concurrent pushes to two servers during a paged pull lose nothing', async ({
  url,
  database,
}) => {
  const reader = await signIn(url, 'family');
  const writers = [reader, await signIn(await startApp({ database }), 'family')];
  const initialReadings = createReadings(6000);
  await pushInBatches(reader, initialReadings);
  const edits = initialReadings
    .slice(4800, 5200)
    .map((reading) => ({ ...reading, updatedAt: LATER }));
  const additions = createReadings(400, 'added');

  const pulledById = new Map<string, unknown>();
  let since: string | undefined;
  async function pullPage() {
    const page = await reader.pull(since);
    page.records.forEach((record) => pulledById.set(record.id, record));
    since = page.nextSince;
  }

  let runningWriterCount = writers.length;
  const pushes = writers.map((writer, index) =>
    pushInBatches(writer, index === 0 ? edits : additions, 10).finally(() => runningWriterCount--),
  );
  while (runningWriterCount > 0) await pullPage();
  await Promise.all(pushes);
  await pullPage();

  const expected = [...initialReadings, ...edits, ...additions];
  expect(Object.fromEntries(pulledById)).toEqual(
    Object.fromEntries(expected.map((record) => [record.id, record])),
  );
});

test.for(['yesterday', '2027-13-01T00:00:00Z', '1700000000'])(
  'rejects since=%s',
  async (since, { client }) => {
    expectError(await client.http.get('/sync/pull').query({ since }), 400, 'since:');
  },
);

test.for(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'])(
  'accepts since=%s',
  async (since, { client }) => {
    expect(await client.pullAll(since)).toEqual([]);
  },
);
