import { useEffect, useId, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { registerModal } from '../../stores/modalStore';
import { Overlays } from './Overlays';

interface AppModalProps {
  label: string;
  /** Called for the Android back button. */
  onClose(): void;
  children: ReactNode;
}

/** A transparent, edge-to-edge modal that is open while it is mounted. */
export function AppModal({ label, onClose, children }: AppModalProps) {
  const modalId = useId();
  useEffect(() => registerModal(modalId), [modalId]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <Overlays modalId={modalId} />
    </Modal>
  );
}
