import { useModalStore } from '../../stores/modalStore';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastHost } from './ToastHost';

/**
 * The toast and the confirmation dialog, in the topmost modal or else in the root layout. A modal
 * covers the root's toast, and iOS presents only one modal per view controller.
 */
export function Overlays({ modalId }: { modalId?: string }) {
  const isTopmost = useModalStore(({ modalIds }) => modalIds.at(-1) === modalId);
  if (!isTopmost) return null;
  return (
    <>
      <ToastHost />
      <ConfirmationDialog />
    </>
  );
}
