import { sql } from 'drizzle-orm';
import { requestLimits } from '../contract/requestLimits.js';
import type { Database } from '../database/connection.js';
import { records } from '../database/schema.js';
import { formatCursor, parseCursor } from './cursor.js';

type PageRow = { body_json: string; cursor: string; has_more: boolean };

async function readPage(database: Database, accountId: string, sinceCursor: number) {
  // With a constant limit, PostgreSQL sorts all remaining rows for each page of an account whose
  // size it underestimates. A limit from a subquery makes it read the cursor index in order.
  const { rows } = await database.execute<PageRow>(sql`
    select body::text as body_json, cursor, has_more
    from (
      select body, cursor,
        lead(cursor) over by_cursor is not null as has_more,
        sum(body_size) over by_cursor - body_size as preceding_size
      from ${records}
      where account_id = ${accountId} and cursor > ${sinceCursor}
      window by_cursor as (order by cursor rows unbounded preceding)
      order by cursor
      limit (select ${requestLimits.pullRecordCount}::integer)
    ) as page
    where preceding_size < ${requestLimits.pullByteCount}
    order by cursor`);
  return rows;
}

/**
 * Returns the JSON text of the `PullResponse` that follows `since`. The bodies are copied from
 * the database as text, which avoids parsing and serializing each of them.
 */
export async function pullRecords(database: Database, accountId: string, since = formatCursor(0)) {
  const rows = await readPage(database, accountId, parseCursor(since));
  const lastRow = rows.at(-1);
  const recordsJson = rows.map((row) => row.body_json).join(',');
  const nextSince = JSON.stringify(lastRow ? formatCursor(Number(lastRow.cursor)) : since);
  const hasMore = lastRow?.has_more ?? false;
  return `{"records":[${recordsJson}],"nextSince":${nextSince},"hasMore":${hasMore}}`;
}
