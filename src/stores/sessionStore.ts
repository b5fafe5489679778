import { create } from 'zustand';

interface SessionState {
  /** Defined while the user is signed in. */
  session?: { accountId: string; token: string };
}

export const useSessionStore = create<SessionState>(() => ({}));
