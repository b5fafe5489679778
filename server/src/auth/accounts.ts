import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection.js';
import { accounts } from '../database/schema.js';
import { ApiError } from '../http/errors.js';

/** Returns the id of the subject's account, which the first sign-in creates. */
export async function upsertAccount(transaction: Transaction, authSubject: string) {
  const [account] = await transaction
    .insert(accounts)
    .values({ authSubject })
    .onConflictDoUpdate({ target: accounts.authSubject, set: { authSubject } })
    .returning({ id: accounts.id });
  assert(account);
  return account.id;
}

/**
 * Locks the account's row until `transaction` ends. Every write of records or photos takes this
 * lock first, so an account's cursors are committed in increasing order.
 */
export async function lockAccount(transaction: Transaction, accountId: string) {
  const [account] = await transaction
    .select({ lastCursor: accounts.lastCursor })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw new ApiError('unauthorized', 'The account has been deleted');
  return account;
}

export async function updateLastCursor(
  transaction: Transaction,
  accountId: string,
  lastCursor: number,
) {
  await transaction.update(accounts).set({ lastCursor }).where(eq(accounts.id, accountId));
}

/** The foreign keys cascade the deletion to the account's sessions, records and photos. */
export async function deleteAccount(database: Database, accountId: string) {
  await database.delete(accounts).where(eq(accounts.id, accountId));
}
