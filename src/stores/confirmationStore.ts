import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request?: Confirmation & { resolve(isConfirmed: boolean): void };
}

export const useConfirmationStore = create<ConfirmationState>(() => ({}));

/** Shows the confirmation dialog. Resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean) {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: undefined });
  request?.resolve(isConfirmed);
}
