import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Longer than a load balancer's usual 60 s, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface ListenAddress {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to every interface. */
  host?: string;
}

export async function startHttpServer(listener: RequestListener, address: ListenAddress) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(address), 'listening');

  /** Refuses new connections and gives running requests `SHUTDOWN_TIMEOUT_MS` to finish. */
  async function close() {
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}

export const waitForShutdownSignal = () =>
  new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
