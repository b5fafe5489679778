import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteAccount, resumeSession, signIn, signOut } from '../services/account/session';
import { getFailureKind } from '../services/api/failureKind';
import type { IdentityProvider } from '../services/device/identity';
import type { Runtime } from '../services/runtime';
import { countUnsyncedItems } from '../services/sync/syncSummary';
import { requestConfirmation } from '../stores/confirmationStore';
import { resetAccountStores } from '../stores/resetAccountStores';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { loadPreferences } from './usePreferences';
import { useRuntime } from './useRuntime';

const ERASURE_FAILURE_MESSAGE =
  'この端末のデータを消しきれませんでした。アプリを開き直してください';

/** Opens the store and resumes the cached session. It makes no request. */
export function useStartup() {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const sessionState = await resumeSession(runtime);
      await loadPreferences(runtime.recordStore);
      useSessionStore.setState(sessionState);
      return true;
    },
  });
}

/** Returns the paragraph that warns of the loss, or `''` when everything is synced. */
async function describeUnsyncedLoss(runtime: Runtime) {
  try {
    const count = await countUnsyncedItems(runtime);
    return count === 0
      ? ''
      : `同期していない記録や写真が${count}件あります。削除すると元には戻せません。\n\n`;
  } catch {
    // A corrupt value must not prevent the sign-out that removes it.
    return '同期していない記録は、削除すると元には戻せません。\n\n';
  }
}

async function confirmAccountSwitch(runtime: Runtime) {
  return requestConfirmation({
    title: '前回とは別のアカウントです',
    message: `${await describeUnsyncedLoss(runtime)}切り替えると、前のアカウントの記録・写真・アラームをこの端末から削除します。`,
    confirmLabel: '削除して切り替える',
    isDestructive: true,
  });
}

export function useSignIn() {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const credential = await provider.requestCredential();
      if (credential === undefined) return;
      const session = await signIn(runtime, credential, () => confirmAccountSwitch(runtime));
      if (!session) return;
      queryClient.removeQueries({ type: 'inactive' });
      resetAccountStores();
      await loadPreferences(runtime.recordStore);
      useSessionStore.setState({ session });
    },
  });
}

async function confirmSignOut(runtime: Runtime) {
  const lossWarning = await describeUnsyncedLoss(runtime);
  return requestConfirmation({
    title: 'サインアウトしますか？',
    message: `${lossWarning}この端末から、記録・写真・PDF・アラーム・カレンダーの予定を削除します。同期済みの記録は、もう一度サインインすると戻ります。`,
    confirmLabel: lossWarning ? '削除してサインアウト' : 'サインアウトする',
    isDestructive: lossWarning !== '',
  });
}

/** Returns the function that asks for confirmation and then signs out. */
export function useSignOut() {
  const runtime = useRuntime();
  const { mutate } = useMutation({
    mutationFn: async () => {
      if (await confirmSignOut(runtime)) await signOut(runtime, resetAccountStores);
    },
    onError: () => showToast(ERASURE_FAILURE_MESSAGE),
  });
  return () => mutate();
}

export function useDeleteAccount() {
  const runtime = useRuntime();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime, resetAccountStores),
    onSuccess: () => showToast('アカウントを削除しました'),
    onError: (error) => {
      const failure = getFailureKind(error);
      if (failure === 'device') showToast(ERASURE_FAILURE_MESSAGE);
      if (failure === 'unauthorized') {
        showToast('アカウントを削除するには、もう一度サインインしてください');
        expireSession(runtime);
      }
    },
  });

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: '本当に削除しますか？',
      message: 'ご家族の分を含むすべての記録が消え、元には戻せません。',
      confirmLabel: 'すべて削除する',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    requestDeletion: () => void confirmAndDelete(),
    isDeleting: deletion.isPending,
    hasFailed: deletion.isError,
  };
}

/** Returns to the sign-in screen and keeps the records, so that the same account can resume. */
export function expireSession({ tokenStorage }: Runtime) {
  if (!useSessionStore.getState().session) return;
  useSessionStore.setState({ session: undefined, isExpired: true });
  // A token that remains is refused again after the next start.
  tokenStorage.deleteToken().catch(() => undefined);
}
