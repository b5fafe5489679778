import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { lockAccount } from '../auth/accounts.js';
import type { Database, Transaction } from '../database/connection.js';
import { photos, records } from '../database/schema.js';
import { readDeletedProfileIds } from '../records/recordQueries.js';

/** How long a photo that was uploaded before its meal is kept without that meal. */
const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const isUnreferenced = sql`not exists (
  select from ${records}
  where ${records.accountId} = ${photos.accountId} and ${records.photoKey} = ${photos.key})`;

/** Keeps an existing photo with the same key, and discards a photo of a deleted profile. */
export const savePhoto = (database: Database, photo: typeof photos.$inferInsert) =>
  database.transaction(async (transaction) => {
    await lockAccount(transaction, photo.accountId);
    const deletedProfileIds = await readDeletedProfileIds(transaction, photo.accountId);
    if (deletedProfileIds.includes(photo.profileId)) return;
    await transaction.insert(photos).values(photo).onConflictDoNothing();
  });

export async function readPhoto(database: Database, accountId: string, key: string) {
  const [photo] = await database
    .select({ content: photos.content })
    .from(photos)
    .where(and(eq(photos.accountId, accountId), eq(photos.key, key)));
  return photo?.content;
}

export async function deleteProfilePhotos(
  transaction: Transaction,
  accountId: string,
  profileIds: string[],
) {
  await transaction
    .delete(photos)
    .where(and(eq(photos.accountId, accountId), inArray(photos.profileId, profileIds)));
}

/** Deletes those of `keys` that no meal refers to. */
export async function deleteUnreferencedPhotos(
  transaction: Transaction,
  accountId: string,
  keys: string[],
) {
  await transaction
    .delete(photos)
    .where(and(eq(photos.accountId, accountId), inArray(photos.key, keys), isUnreferenced));
}

/** Deletes the photos whose meal never arrived, lost a conflict or was deleted before the upload. */
export async function deleteOrphanedPhotos(database: Database, now: Date) {
  const cutoff = new Date(now.getTime() - ORPHAN_RETENTION_MS);
  await database.delete(photos).where(and(lte(photos.createdAt, cutoff), isUnreferenced));
}
