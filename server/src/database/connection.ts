import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = ReturnType<typeof connectDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function connectDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it for an idle
  // connection, and the client for a connection that a transaction holds.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool);
}

/** Runs `operation` on a connection of its own, outside any pool. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
