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
 * Stores `versions` under the cursors that follow `previousCursor`. Each column is one array
 * parameter, which PostgreSQL parses faster than a multi-row `values` list.
 */
export async function upsertRecords(
  transaction: Transaction,
  accountId: string,
  versions: SyncRecord[],
  previousCursor: number,
) {
  const toColumn = (getValue: (record: SyncRecord) => unknown) => sql.param(versions.map(getValue));
  await transaction.execute(sql`
    insert into ${records}
      (account_id, entity_type, id, profile_id, photo_key, deleted, cursor, body_size, body)
    select ${accountId}, entity_type, id, profile_id, photo_key, deleted,
      ${previousCursor}::bigint + ordinal, octet_length(body::text), body
    from rows from (
      unnest(${toColumn((record) => record.entityType)}::text[]),
      unnest(${toColumn((record) => record.id)}::text[]),
      unnest(${toColumn((record) => ('profileId' in record ? record.profileId : null))}::text[]),
      unnest(${toColumn((record) => ('photoRemoteKey' in record ? record.photoRemoteKey : null))}::text[]),
      unnest(${toColumn((record) => record.deleted)}::boolean[]),
      json_array_elements(${JSON.stringify(versions)}::json)
    ) with ordinality as batch (entity_type, id, profile_id, photo_key, deleted, body, ordinal)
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
