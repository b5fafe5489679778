import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { SyncRecord } from '../records/schemas.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  authSubject: text('auth_subject').notNull().unique(),
  /** The greatest `records.cursor` allocated for this account. */
  lastCursor: bigint('last_cursor', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

const createAccountIdColumn = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: createAccountIdColumn(),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
);

export const records = pgTable(
  'records',
  {
    accountId: createAccountIdColumn(),
    entityType: text('entity_type').$type<SyncRecord['entityType']>().notNull(),
    id: text('id').notNull(),
    profileId: text('profile_id'),
    photoKey: text('photo_key'),
    deleted: boolean('deleted').notNull(),
    /** When the server stored this version, in microseconds since the Unix epoch. */
    cursor: bigint('cursor', { mode: 'number' }).notNull(),
    /** Uncompressed size of `body` in bytes, which bounds the size of a pull page. */
    bodySize: integer('body_size').notNull(),
    /** `json` is stored as text, which a pull copies. `jsonb` would be serialized for each row. */
    body: json('body').$type<SyncRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.entityType, table.id] }),
    uniqueIndex('records_cursor_index').on(table.accountId, table.cursor),
    index('records_photo_key_index')
      .on(table.accountId, table.photoKey)
      .where(isNotNull(table.photoKey)),
  ],
);

export const photos = pgTable(
  'photos',
  {
    accountId: createAccountIdColumn(),
    key: text('key').notNull(),
    profileId: text('profile_id').notNull(),
    content: bytea('content').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);
