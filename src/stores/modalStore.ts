import { create } from 'zustand';

/** The ids of the open `AppModal`s, topmost last. */
export const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Returns the function that unregisters the modal. */
export function registerModal(modalId: string) {
  useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () =>
    useModalStore.setState(({ modalIds }) => ({
      modalIds: modalIds.filter((id) => id !== modalId),
    }));
}
