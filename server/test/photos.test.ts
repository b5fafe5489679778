import { describe, expect } from 'vitest';
import { deleteExpiredRows } from '../src/cleanup.js';
import type { PhotoResponse } from '../src/contract/messages.js';
import { expectError } from './support/errors.js';
import { createJpeg, createTombstone, EARLIER, LATER, meal } from './support/records.js';
import { DAY_MS, test } from './support/testServer.js';

const MAX_BYTE_COUNT = 2 * 1024 * 1024;

describe('upload', () => {
  test('returns the given key', async ({ client }) => {
    await client.uploadPhoto({ key: 'given' }).expect(200, { photoRemoteKey: 'given' });
  });

  test('generates a key when none is given', async ({ client }) => {
    const response = await client.http
      .post('/photos?profileId=parent')
      .type('image/jpeg')
      .send(createJpeg());
    await client.downloadPhoto((response.body as PhotoResponse).photoRemoteKey).expect(200);
  });

  test('stores 2 MB unchanged', async ({ client }) => {
    const content = createJpeg(MAX_BYTE_COUNT, 7);
    await client.uploadPhoto({ content });
    const response = await client.downloadPhoto().expect('Content-Type', 'image/jpeg');
    expect(content.equals(response.body as Buffer)).toBe(true);
  });

  test('repeated keeps the first photo', async ({ client }) => {
    await client.uploadPhoto();
    await client.uploadPhoto({ content: createJpeg(64, 1) }).expect(200);
    expect((await client.downloadPhoto()).body).toEqual(createJpeg());
  });

  test('over 2 MB is rejected', async ({ client }) => {
    expectError(
      await client.uploadPhoto({ content: createJpeg(MAX_BYTE_COUNT + 1) }),
      413,
      '2097152 bytes',
    );
  });

  test.for(['', 'GIF89a'])('of the bytes %j is rejected', async (bytes, { client }) => {
    expect((await client.uploadPhoto({ content: Buffer.from(bytes) })).status).toBe(415);
    await client.downloadPhoto().expect(404);
  });

  test('of another media type is rejected', async ({ client }) => {
    const response = await client.http
      .post('/photos?profileId=parent')
      .type('image/png')
      .send(createJpeg());
    expectError(response, 415, 'image/jpeg');
  });

  test('without profileId is rejected', async ({ client }) => {
    expectError(
      await client.http.post('/photos').type('image/jpeg').send(createJpeg()),
      400,
      'profileId:',
    );
  });

  test('with NUL in the key is rejected', async ({ client }) => {
    expectError(await client.uploadPhoto({ key: 'a\0' }), 400, 'NUL');
  });
});

describe('download', () => {
  test('of an unknown key gets 404', async ({ client }) => {
    expectError(await client.downloadPhoto('unknown'), 404, 'unknown');
  });

  test.for(['%00', '%E3%81'])('of the key %s gets 400', async (key, { client }) => {
    await client.http.get(`/photos/${key}`).expect(400);
  });
});

describe('a photo is erased', () => {
  test.for([
    ['deleted', createTombstone(meal)],
    ['given another photo', { ...meal, photoRemoteKey: 'photo-2', updatedAt: LATER }],
    ['saved without a photo', { ...meal, photoRemoteKey: undefined, updatedAt: LATER }],
  ] as const)('when its meal is %s', async ([, edit], { client }) => {
    await client.push([meal]);
    await client.uploadPhoto().expect(200);
    await client.push([edit]);
    await client.downloadPhoto().expect(404);
  });

  test('by cleanup after 30 days without a meal', async ({ client, clock, database }) => {
    await client.uploadPhoto().expect(200);
    clock.advance(30 * DAY_MS);
    await deleteExpiredRows(database, clock.getCurrentTime());
    await client.downloadPhoto().expect(404);
  });
});

describe('a photo is kept', () => {
  test('when its meal arrives 29 days after it', async ({ client, clock, database }) => {
    await client.uploadPhoto();
    clock.advance(29 * DAY_MS);
    await deleteExpiredRows(database, clock.getCurrentTime());
    await client.push([meal]);
    await client.downloadPhoto().expect(200);
  });

  test.for([
    ['its meal is edited', { ...meal, note: 'おかわり', updatedAt: LATER }],
    ['the deletion of its meal is stale', createTombstone(meal, EARLIER)],
  ] as const)('when %s', async ([, edit], { client }) => {
    await client.push([meal]);
    await client.uploadPhoto();
    await client.push([edit]);
    await client.downloadPhoto().expect(200);
  });

  test('while another meal refers to it', async ({ client }) => {
    await client.push([meal, { ...meal, id: 'meal-2' }]);
    await client.uploadPhoto();
    await client.push([createTombstone(meal)]);
    await client.downloadPhoto().expect(200);
  });

  test('by cleanup while its meal exists', async ({ client, clock, database }) => {
    await client.push([meal]);
    await client.uploadPhoto();
    clock.advance(60 * DAY_MS);
    await deleteExpiredRows(database, clock.getCurrentTime());
    await client.downloadPhoto().expect(200);
  });
});
