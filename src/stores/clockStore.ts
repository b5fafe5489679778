import { create } from 'zustand';

/** The time that screens display. `useClockUpdates` advances it. */
export const useClockStore = create<{ now: Date }>(() => ({ now: new Date(0) }));
