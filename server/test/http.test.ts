import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, onTestFinished } from 'vitest';
import { generateDatabaseUrl } from '../dev/databases.js';
import { connectDatabase } from '../src/database/connection.js';
import { startHttpServer } from '../src/http/httpServer.js';
import { createLogger } from '../src/logger.js';
import { requestSignIn, signIn } from './support/client.js';
import { expectError } from './support/errors.js';
import { createReadings, diaryNote } from './support/records.js';
import { silentLogger, startApp, test } from './support/testServer.js';

describe('health', () => {
  test('is ok while the database responds', async ({ url }) => {
    await supertest(url).get('/health').expect(200, { status: 'ok' });
  });

  test('is 503 without the database', async () => {
    const url = await startApp({ database: connectDatabase(generateDatabaseUrl(), silentLogger) });
    expectError(await supertest(url).get('/health'), 503, 'database');
  });

  test('recovers after the database closes a connection in a transaction', async ({
    url,
    database,
  }) => {
    const transaction = database.transaction((connection) =>
      connection.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    await expect(transaction).rejects.toThrow();
    await supertest(url).get('/health').expect(200);
  });
});

describe('responses', () => {
  test('to an unknown route use the error format', async ({ client }) => {
    await client.http
      .get('/unknown')
      .expect(404, { error: { code: 'not_found', message: 'No route for GET /unknown' } });
  });

  test('forbid caching', async ({ client }) => {
    await client.http.get('/sync/pull').expect('Cache-Control', 'no-store');
  });

  test('are compressed', async ({ client }) => {
    await client.push(createReadings(20));
    await client.http
      .get('/sync/pull')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });

  test('allow no cross-origin access', async ({ url }) => {
    const response = await supertest(url).get('/health').set('Origin', 'http://localhost:8081');
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('rate limits', () => {
  const rateLimits = { signInsPerAddress: 2, requestsPerAccount: 1 };

  test('reject excess sign-ins', async ({ database }) => {
    const url = await startApp({ database, rateLimits });
    await Promise.all([signIn(url), signIn(url)]);
    expectError(await requestSignIn(url, 'third'), 429, '2 per minute');
  });

  test('tell an account when to retry', async ({ database }) => {
    const client = await signIn(await startApp({ database, rateLimits }));
    await client.pull();
    await client.http.get('/sync/pull').expect(429).expect('Retry-After', /^\d+$/);
  });

  test('count each account separately', async ({ database }) => {
    const url = await startApp({ database, rateLimits });
    await (await signIn(url)).pull();
    await (await signIn(url)).http.get('/sync/pull').expect(200);
  });
});

describe('logs', () => {
  function captureLog() {
    const lines: string[] = [];
    return {
      logger: createLogger('info', { write: (line) => lines.push(line) }),
      readLog: () => lines.join(''),
    };
  }

  test('hold no credential, token or record', async ({ database }) => {
    const { logger, readLog } = captureLog();
    const client = await signIn(await startApp({ database, logger }), 'secret-credential');
    await client.push([diaryNote]);
    await expect.poll(readLog).toContain('/sync/push');
    for (const secret of ['secret-credential', client.token, diaryNote.text]) {
      expect(readLog()).not.toContain(secret);
    }
  });

  test('hold the cause of a failed query without its record', async ({ database }) => {
    await database.execute(sql`alter table records add constraint fails check (id <> 'failing')`);
    onTestFinished(
      async () => void (await database.execute(sql`alter table records drop constraint fails`)),
    );
    const { logger, readLog } = captureLog();
    const client = await signIn(await startApp({ database, logger }));
    expect((await client.push([{ ...diaryNote, id: 'failing' }])).status).toBe(500);
    await expect.poll(readLog).toContain('violates check constraint');
    expect(readLog()).not.toContain(diaryNote.text);
  });
});

test('shutdown lets a running request finish', async () => {
  let closed: Promise<void> | undefined;
  const server = await startHttpServer(
    (_request, response) => {
      closed = server.close();
      setTimeout(() => response.end('finished'), 100);
    },
    { port: 0, host: '127.0.0.1' },
  );
  const response = await fetch(`http://127.0.0.1:${server.port}`);
  expect(await response.text()).toBe('finished');
  await closed;
});
