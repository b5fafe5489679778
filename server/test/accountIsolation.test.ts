import { beforeEach, expect } from 'vitest';
import type { Client } from './support/client.js';
import { createJpeg, createTombstone, EARLIER, LATER, meal, profile } from './support/records.js';
import { test } from './support/testServer.js';

beforeEach<{ client: Client }>(async ({ client }) => {
  await client.push([profile, meal]);
  await client.uploadPhoto();
});

async function expectUnchanged(client: Client) {
  expect(await client.pullAll()).toEqual([profile, meal]);
  expect((await client.downloadPhoto()).body).toEqual(createJpeg());
}

test("a pull returns none of another account's records", async ({ otherClient }) => {
  expect(await otherClient.pullAll()).toEqual([]);
});

test("a stale push does not return another account's record", async ({ otherClient }) => {
  expect((await otherClient.push([{ ...meal, updatedAt: EARLIER }])).staleRecords).toEqual([]);
});

test("another account's photo is not found", async ({ otherClient }) => {
  await otherClient.downloadPhoto().expect(404);
});

test("a push does not overwrite another account's record", async ({ client, otherClient }) => {
  await otherClient.push([
    { ...meal, accountId: client.accountId, slot: 'dinner', updatedAt: LATER },
  ]);
  await expectUnchanged(client);
});

test("an upload does not overwrite another account's photo", async ({ client, otherClient }) => {
  await otherClient.uploadPhoto({ content: createJpeg(64, 1) }).expect(200);
  await expectUnchanged(client);
});

test.for([meal, profile])(
  "deleting a $entityType does not affect another account's",
  async (record, { client, otherClient }) => {
    await otherClient.push([record]);
    await otherClient.push([createTombstone(record)]);
    await expectUnchanged(client);
  },
);

test('deleting an account does not affect another', async ({ client, otherClient }) => {
  await otherClient.http.delete('/account').expect(204);
  await expectUnchanged(client);
});
