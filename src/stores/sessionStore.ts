import { create } from 'zustand';
import type { Session } from '../services/account/session';

interface SessionState {
  /** Defined while the user is signed in. */
  session?: Session;
  /** The server refused the token. The account's records are still on the phone. */
  isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ isExpired: false }));
