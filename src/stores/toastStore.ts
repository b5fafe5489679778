import { create } from 'zustand';

interface ToastMessage {
  text: string;
  /** Adds the 「元に戻す」 button. */
  onUndo?: () => Promise<unknown>;
}

export const useToastStore = create<{ toast?: ToastMessage }>(() => ({}));

export const showToast = (text: string, onUndo?: ToastMessage['onUndo']) =>
  useToastStore.setState({ toast: { text, onUndo } });

export const hideToast = () => useToastStore.setState({ toast: undefined });
