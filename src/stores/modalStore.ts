import { create } from 'zustand';
import { hideToast } from './toastStore';

/** The ids of the open `AppModal`s, topmost last. */
export const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Returns the function that unregisters the modal. */
export function registerModal(modalId: string) {
  // An earlier toast would cover the modal's controls with its undo button.
  hideToast();
  useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () =>
    useModalStore.setState(({ modalIds }) => ({
      modalIds: modalIds.filter((id) => id !== modalId),
    }));
}
