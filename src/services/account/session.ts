import pLimit from 'p-limit';
import { createApiClient, requestSession } from '../api/apiClient';
import type { Runtime } from '../runtime';
import { readPullProgress } from '../sync/pullChanges';
import { eraseLocalAccount, markAccountErased, openLocalAccount } from './localAccount';

export interface Session {
  accountId: string;
  /** False until the account's records have been pulled to this phone once. */
  isRestored: boolean;
}

/** A sign-in must not begin while the previous account is being erased. */
const serialize = pLimit(1);

const readSession = async ({ recordStore }: Runtime, accountId: string): Promise<Session> => ({
  accountId,
  isRestored: (await readPullProgress(recordStore)).completedAt !== undefined,
});

/** Does not wait for the server. A token that is not revoked expires there when idle. */
function revokeToken({ server }: Runtime, token: string) {
  createApiClient(server, token)
    .revokeSession()
    .catch(() => undefined);
}

/** Returns the cached session without a request. `isExpired`: records are stored, but no token. */
export async function resumeSession(runtime: Runtime) {
  const accountId = await openLocalAccount(runtime);
  if (accountId === undefined) return { session: undefined, isExpired: false };
  // A read fails while the keychain is locked. Sync reads the token again for each run.
  const isExpired = await runtime.tokenStorage.readToken().then(
    (token) => token === undefined,
    () => false,
  );
  return { session: isExpired ? undefined : await readSession(runtime, accountId), isExpired };
}

/**
 * `confirmSwitch` is asked before another account's records are erased from the phone. Returns
 * `undefined` when it declines.
 */
export const signIn = (
  runtime: Runtime,
  credential: string,
  confirmSwitch: () => Promise<boolean>,
) =>
  serialize(async () => {
    const storedAccountId = await openLocalAccount(runtime);
    const { accountId, token } = await requestSession(runtime.server, credential);
    if (storedAccountId !== undefined && storedAccountId !== accountId) {
      if (!(await confirmSwitch())) {
        revokeToken(runtime, token);
        return undefined;
      }
      await markAccountErased(runtime);
      await eraseLocalAccount(runtime);
    }
    await runtime.recordStore.setAccountId(accountId);
    await runtime.tokenStorage.writeToken(token);
    return readSession(runtime, accountId);
  });

/** Works offline. `onSignedOut` is called before the erasure, so that no screen shows it. */
export const signOut = (runtime: Runtime, onSignedOut: () => void) =>
  serialize(async () => {
    const token = await runtime.tokenStorage.readToken().catch(() => undefined);
    await markAccountErased(runtime);
    onSignedOut();
    if (token !== undefined) revokeToken(runtime, token);
    await eraseLocalAccount(runtime);
  });

/** Erases nothing on the phone unless the server confirms the deletion. */
export async function deleteAccount(runtime: Runtime, onSignedOut: () => void) {
  await runtime.apiTasks.runTask((api) => api.deleteAccount());
  await signOut(runtime, onSignedOut);
}
