import { test as baseTest, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { acceptAnyCredential } from '../../dev/testLogin.js';
import { createApp, type AppDependencies } from '../../src/app.js';
import { connectDatabase, type Database } from '../../src/database/connection.js';
import { startHttpServer } from '../../src/http/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { signIn, type Client } from './client.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const silentLogger = createLogger('silent');

function createClock() {
  let time = Date.parse('2027-01-10T00:00:00.000Z');
  return {
    getCurrentTime: () => new Date(time),
    advance: (milliseconds: number) => (time += milliseconds),
  };
}

/** Serves the app on loopback until the current test ends, and returns its URL. */
export async function startApp(dependencies: Partial<AppDependencies> & { database: Database }) {
  const app = createApp({
    logger: silentLogger,
    verifyCredential: acceptAnyCredential,
    ...dependencies,
  });
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  onTestFinished(server.close);
  return `http://127.0.0.1:${server.port}`;
}

interface Fixtures {
  /** Created and dropped once per test file. */
  database: Database;
  clock: ReturnType<typeof createClock>;
  url: string;
  /** Signed in as a new account. */
  client: Client;
  otherClient: Client;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<Fixtures>({
  database: [
    async ({}, use) => {
      const { url, drop } = await createTemporaryDatabase();
      const database = connectDatabase(url, silentLogger);
      await use(database);
      await database.$client.end();
      await drop();
    },
    { scope: 'file' },
  ],
  clock: ({}, use) => use(createClock()),
  url: async ({ database, clock }, use) =>
    use(await startApp({ database, getCurrentTime: clock.getCurrentTime })),
  client: async ({ url }, use) => use(await signIn(url)),
  otherClient: async ({ url }, use) => use(await signIn(url)),
});
