import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { expect } from 'vitest';
import { deleteExpiredRows } from '../src/cleanup.js';
import { sessions } from '../src/database/schema.js';
import { requestSignIn, signIn } from './support/client.js';
import { expectError } from './support/errors.js';
import { DAY_MS, test } from './support/testServer.js';

test('concurrent first sign-ins create one account', async ({ url }) => {
  const clients = await Promise.all(Array.from({ length: 8 }, () => signIn(url, 'concurrent')));
  expect(new Set(clients.map((client) => client.accountId)).size).toBe(1);
});

test.for([undefined, '', 42, 'a\0b'])('rejects the credential %j', async (credential, { url }) => {
  expectError(await requestSignIn(url, credential), 400, 'credential');
});

test('the database does not hold the token', async ({ client, database }) => {
  const rows = await database
    .select()
    .from(sessions)
    .where(eq(sessions.accountId, client.accountId));
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(client.token);
});

test.for([
  ['post', '/auth/signout'],
  ['delete', '/account'],
  ['post', '/sync/push'],
  ['get', '/sync/pull'],
  ['post', '/photos'],
  ['get', '/photos/photo-1'],
] as const)('%s %s requires a token', async ([method, path], { url }) => {
  expectError(await supertest(url)[method](path), 401, 'Authorization');
});

test('rejects an unknown token', async ({ url }) => {
  const response = await supertest(url).get('/sync/pull').auth('unknown', { type: 'bearer' });
  expectError(response, 401, 'unknown');
});

test('sign-out revokes the token', async ({ client }) => {
  await client.http.post('/auth/signout').expect(204);
  expectError(await client.http.get('/sync/pull'), 401, 'revoked');
});

test("sign-out keeps the account's other session", async ({ url }) => {
  const [first, second] = await Promise.all([signIn(url, 'family'), signIn(url, 'family')]);
  await first.http.post('/auth/signout').expect(204);
  await second.http.get('/sync/pull').expect(200);
});

test('a session expires after 90 idle days', async ({ client, clock }) => {
  clock.advance(90 * DAY_MS);
  expectError(await client.http.get('/sync/pull'), 401, 'expired');
});

test('a request restarts the idle timeout', async ({ client, clock }) => {
  clock.advance(89 * DAY_MS);
  await client.pull();
  clock.advance(89 * DAY_MS);
  await client.http.get('/sync/pull').expect(200);
});

test('cleanup deletes only expired sessions', async ({ client, url, clock, database }) => {
  clock.advance(90 * DAY_MS);
  const recentClient = await signIn(url);
  await deleteExpiredRows(database, clock.getCurrentTime());
  const accountIds = (await database.select().from(sessions)).map((row) => row.accountId);
  expect(accountIds).toContain(recentClient.accountId);
  expect(accountIds).not.toContain(client.accountId);
});
