import { useMutation, useQuery } from '@tanstack/react-query';
import { create } from 'axios';
import { useSessionStore } from '../stores/sessionStore';
import type { IdentityProvider } from '../services/device/identity';
import type { components } from '../types/api';
import { loadPreferences } from './usePreferences';
import { useRuntime } from './useRuntime';

/** Opens the store and resumes the cached session. It makes no request. */
export function useStartup() {
  const { recordStore, tokenStorage } = useRuntime();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const accountId = await recordStore.open();
      const token = await tokenStorage.readToken();
      await loadPreferences(recordStore);
      if (accountId && token) useSessionStore.setState({ session: { accountId, token } });
      return true;
    },
  });
}

export function useSignIn() {
  const { recordStore, server, tokenStorage } = useRuntime();
  return useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const credential = await provider.requestCredential();
      if (credential === undefined) return;
      const { data: session } = await create({ ...server, timeout: 10_000 }).post<
        components['schemas']['SignInResponse']
      >('/auth/signin', { credential });
      await recordStore.setAccountId(session.accountId);
      await tokenStorage.writeToken(session.token);
      useSessionStore.setState({ session });
    },
  });
}
