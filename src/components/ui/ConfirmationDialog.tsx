import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { answerConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Entrance } from './Entrance';

/** Displays the request of `requestConfirmation`. */
export function ConfirmationDialog() {
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  const cancel = () => answerConfirmation(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <Entrance style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {request.title}
          </AppText>
          <AppText isMuted style={styles.message}>
            {request.message}
          </AppText>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button label={request.cancelLabel ?? 'キャンセル'} variant="text" onPress={cancel} />
        </Entrance>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  center: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: sizes.button,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.header,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
});
