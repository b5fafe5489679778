import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase, generateDatabaseUrl } from '../dev/databases.js';
import { configSchema } from '../src/config.js';
import { startHttpServer } from '../src/http/httpServer.js';
import { requestSignIn } from './support/client.js';
import { CLIENT_ID, startIdentityProvider } from './support/identityProvider.js';

function spawnEntryPoint(file: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', file], { env: { PORT: '0', ...env } });
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);

  function stop() {
    child.kill('SIGTERM');
    return exitCode;
  }
  onTestFinished(async () => void (await stop()));

  /** Waits for the first output line that names the port. */
  async function waitForUrl() {
    for await (const line of createInterface(child.stdout)) {
      const port = line.match(/port\D+(\d+)/)?.[1];
      if (port) return `http://127.0.0.1:${port}`;
    }
    throw new Error(`${file} exited before it listened: ${await text(child.stderr)}`);
  }

  return { exitCode, stop, waitForUrl, readErrorOutput: () => text(child.stderr) };
}

describe('the production server', async () => {
  const database = await createTemporaryDatabase();
  const provider = await startIdentityProvider();
  afterAll(() => Promise.all([database.drop(), provider.stop()]));
  const env = {
    DATABASE_URL: database.url,
    OIDC_ISSUER: provider.issuer,
    OIDC_CLIENT_IDS: `other, ${CLIENT_ID}`,
  };

  test('refuses to start without its configuration', async () => {
    const server = spawnEntryPoint('src/main.ts', {});
    expect(await server.readErrorOutput()).toMatch(/DATABASE_URL.*OIDC_ISSUER.*OIDC_CLIENT_IDS/);
    expect(await server.exitCode).toBe(1);
  });

  test.for([
    ['DATABASE_URL', 'localhost'],
    ['OIDC_ISSUER', 'http://id.example.com'],
    ['OIDC_CLIENT_IDS', ''],
    ['PORT', 'eighty'],
  ] as const)('rejects %s=%s', ([name, value]) => {
    expect(configSchema.safeParse({ ...env, [name]: value }).error?.issues[0]?.path[0]).toBe(name);
  });

  test('accepts an ID token and no test login', async () => {
    const url = await spawnEntryPoint('src/main.ts', env).waitForUrl();
    await requestSignIn(url, await provider.createIdToken()).expect(200);
    await requestSignIn(url, 'any-credential').expect(401);
  });

  test('exits with 0 on SIGTERM', async () => {
    const server = spawnEntryPoint('src/main.ts', env);
    await server.waitForUrl();
    expect(await server.stop()).toBe(0);
  });
});

describe('the dev server', () => {
  function createMissingDatabaseUrl() {
    const databaseUrl = generateDatabaseUrl();
    onTestFinished(async () => void (await dropDatabase(databaseUrl)));
    return databaseUrl;
  }

  test('creates a missing database, also when two start at once', async () => {
    const env = { DATABASE_URL: createMissingDatabaseUrl() };
    const servers = [spawnEntryPoint('dev/main.ts', env), spawnEntryPoint('dev/main.ts', env)];
    for (const server of servers) await requestSignIn(await server.waitForUrl(), 'any').expect(200);
  });

  test('allows the browser preview', async () => {
    const url = await spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: createMissingDatabaseUrl(),
    }).waitForUrl();
    await supertest(url)
      .options('/sync/push')
      .set('Origin', 'http://localhost:8081')
      .expect('Access-Control-Allow-Origin', '*');
  });

  test('names DATABASE_URL in one line when PostgreSQL does not answer', async () => {
    const notPostgres = await startHttpServer(() => undefined, { port: 0, host: '127.0.0.1' });
    onTestFinished(notPostgres.close);
    const server = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: `postgres://postgres@127.0.0.1:${notPostgres.port}/tsutae`,
    });
    expect(await server.readErrorOutput()).toMatch(/^.*PostgreSQL.*DATABASE_URL.*\n$/);
    expect(await server.exitCode).toBe(1);
  });
});
