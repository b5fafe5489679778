import { colors } from '../../constants/theme';
import { AppModal } from '../ui/AppModal';
import { IconButton } from '../ui/IconButton';
import { StackScreen, type StackScreenProps } from './StackScreen';

interface ModalScreenProps extends Pick<StackScreenProps, 'title' | 'footer' | 'children'> {
  onClose(): void;
}

/** Covers a form, which keeps its unsaved input. It is open while it is mounted. */
export function ModalScreen({ onClose, ...screen }: ModalScreenProps) {
  return (
    <AppModal label={screen.title} onClose={onClose}>
      <StackScreen
        {...screen}
        isFixed
        isBackHidden
        headerRight={
          <IconButton icon="close" label="閉じる" color={colors.onBrand} onPress={onClose} />
        }
      />
    </AppModal>
  );
}
