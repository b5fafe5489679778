import { fork } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface TemporaryServer {
  /** The base URL, on loopback. */
  url: string;
  /** Resolves when the process has exited and its database is dropped. */
  stop(): Promise<void>;
}

/**
 * Starts the dev server as a child process with an empty database, created on the PostgreSQL
 * server of `DATABASE_URL` (default: localhost). Any credential signs in.
 */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const child = fork('dev/temporaryServer.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('error', reject);
    child.once('exit', (code) =>
      reject(
        new Error(
          `The server exited with code ${code}. Check DATABASE_URL and run \`npm ci --prefix server\`.`,
        ),
      ),
    );
  });

  async function stop() {
    child.stdin?.end();
    await exitCode;
  }

  return { url, stop };
}
