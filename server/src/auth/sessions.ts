import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { SignInResponse } from '../contract/messages.js';
import type { Database } from '../database/connection.js';
import { sessions } from '../database/schema.js';
import { upsertAccount } from './accounts.js';

export type Session = typeof sessions.$inferSelect;

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
/** `lastUsedAt` is written at most this often, so that most pulls write nothing. */
const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');
const getIdleCutoff = (now: Date) => new Date(now.getTime() - IDLE_TIMEOUT_MS);

export const createSession = (database: Database, authSubject: string, now: Date) =>
  database.transaction(async (transaction): Promise<SignInResponse> => {
    const accountId = await upsertAccount(transaction, authSubject);
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await transaction
      .insert(sessions)
      .values({ tokenHash: hashToken(token), accountId, lastUsedAt: now });
    return { token, accountId };
  });

/** Returns the token's session and restarts its idle timeout. An expired session is not found. */
export async function resumeSession(database: Database, token: string, now: Date) {
  const hasToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(hasToken, gt(sessions.lastUsedAt, getIdleCutoff(now))));
  if (session && now.getTime() - session.lastUsedAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await database.update(sessions).set({ lastUsedAt: now }).where(hasToken);
  }
  return session;
}

export async function deleteSession(database: Database, { tokenHash }: Session) {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Database, now: Date) {
  await database.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(now)));
}
