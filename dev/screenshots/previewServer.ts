import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'sirv';

const EXPORT_DIRECTORY = path.resolve('dev/app/dist');

/** Exports the dev entry point for the browser. A development export keeps React's warnings. */
export function exportPreview() {
  const args = ['expo', 'export', '--platform', 'web', '--dev', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('npx', args, {
    cwd: 'dev/app',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

export async function servePreview() {
  const server = createServer(
    serveStatic(EXPORT_DIRECTORY, { single: true, ignores: false, dev: true, dotfiles: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
