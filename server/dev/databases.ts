import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { runWithClient } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';

const DEFAULT_MAINTENANCE_URL = 'postgres://postgres@localhost:5432/postgres';
const INVALID_CATALOG_NAME = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

const getDatabaseName = (databaseUrl: string) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Connects to the `postgres` database of the server that `databaseUrl` names. */
const runWithMaintenanceClient = (
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<unknown>,
) => runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), operation);

const createDatabase = (databaseUrl: string) =>
  runWithMaintenanceClient(databaseUrl, async (client) => {
    const name = getDatabaseName(databaseUrl);
    // Another process may be creating the same database.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });

/** Migrates the database at `databaseUrl`, after creating it if it is missing. */
export async function prepareDatabase(databaseUrl: string) {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
}

/** Returns the URL of a database that does not exist yet, on the server of `DATABASE_URL`. */
export const generateDatabaseUrl = () =>
  replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_MAINTENANCE_URL,
    `tsutae_temporary_${randomBytes(8).toString('hex')}`,
  );

export const dropDatabase = (databaseUrl: string) =>
  runWithMaintenanceClient(databaseUrl, (client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
    ),
  );

export async function createTemporaryDatabase() {
  const url = generateDatabaseUrl();
  await prepareDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
