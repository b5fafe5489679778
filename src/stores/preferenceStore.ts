import { create } from 'zustand';
import type { FontSize } from '../constants/typography';

export interface Preferences {
  fontSize: FontSize;
  activeProfileId?: string;
}

export const usePreferenceStore = create<Preferences>(() => ({ fontSize: 'standard' }));
