import { getAdapter } from 'axios';
import { createStandInServer } from '../../dev/fakes/standInServer';
import { startTemporaryServer } from '../../dev/server/startTemporaryServer';
import type { TestServer } from './syncPhone';

/** Runs the tests of `defineTests` against the stand-in, then against the real server. */
export function describeWithEachServer(defineTests: (server: TestServer) => void) {
  describe('stand-in server', () => defineTests({ adapter: createStandInServer().adapter }));

  describe('real server and PostgreSQL', () => {
    const server: TestServer = { adapter: getAdapter('http') };
    let stopServer: (() => Promise<void>) | undefined;
    beforeAll(async () => {
      const { url, stop } = await startTemporaryServer();
      server.baseURL = url;
      stopServer = stop;
    });
    afterAll(() => stopServer?.());
    defineTests(server);
  });
}
