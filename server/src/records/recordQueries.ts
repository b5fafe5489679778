import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection.js';
import { records } from '../database/schema.js';
import type { RecordLocator } from './locator.js';
import type { SyncRecord } from './schemas.js';

export async function readRecords(
  transaction: Transaction,
  accountId: string,
  locators: RecordLocator[],
): Promise<SyncRecord[]> {
  const entityTypes = sql.param(locators.map((locator) => locator.entityType));
  const ids = sql.param(locators.map((locator) => locator.id));
  // `limit 1` keeps one primary key lookup per locator. A plain join may scan the whole account.
  const { rows } = await transaction.execute<{ body: SyncRecord }>(sql`
    select stored.body
    from unnest(${entityTypes}::text[], ${ids}::text[]) as locator (entity_type, id),
    lateral (
      select body from ${records}
      where account_id = ${accountId} and entity_type = locator.entity_type and id = locator.id
      limit 1
    ) as stored`);
  return rows.map((row) => row.body);
}

export async function readDeletedProfileIds(transaction: Transaction, accountId: string) {
  const rows = await transaction
    .select({ id: records.id })
    .from(records)
    .where(
      and(eq(records.accountId, accountId), eq(records.entityType, 'profile'), records.deleted),
    );
  return rows.map((row) => row.id);
}

/**
 * Stores `versions` under the cursors that follow `previousCursor`. The batch is one JSON
 * parameter, which PostgreSQL parses faster than a multi-row `values` list.
 */
export async function upsertRecords(
  transaction: Transaction,
  accountId: string,
  versions: SyncRecord[],
  previousCursor: number,
) {
  await transaction.execute(sql`
    insert into ${records}
      (account_id, entity_type, id, profile_id, photo_key, deleted, cursor, body_size, body)
    select ${accountId}, body->>'entityType', body->>'id', body->>'profileId',
      body->>'photoRemoteKey', (body->'deleted')::boolean, ${previousCursor}::bigint + ordinal,
      pg_column_size(body), body
    from jsonb_array_elements(${JSON.stringify(versions)}::jsonb)
      with ordinality as batch (body, ordinal)
    on conflict (account_id, entity_type, id) do update set
      photo_key = excluded.photo_key, deleted = excluded.deleted, cursor = excluded.cursor,
      body_size = excluded.body_size, body = excluded.body`);
}

export async function deleteProfileRecords(
  transaction: Transaction,
  accountId: string,
  profileIds: string[],
) {
  await transaction
    .delete(records)
    .where(and(eq(records.accountId, accountId), inArray(records.profileId, profileIds)));
}
