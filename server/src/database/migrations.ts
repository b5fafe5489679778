import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithClient } from './connection.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Applies the pending migrations. An advisory lock serializes processes that start together. */
export const migrateDatabase = (databaseUrl: string) =>
  runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('tsutae migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY });
  });
