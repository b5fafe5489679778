import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { Scanner } from '../../hooks/useScanner';
import { screenStyles } from '../layout/ScreenBody';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { openManualEntry } from './OtherAddMethods';
import { ScanStatus } from './ScanStatus';

/** The instructions, status and controls under the viewfinder. */
export function CameraPanel({ scanner }: { scanner: Scanner }) {
  const insets = useSafeAreaInsets();
  const { session, isReading } = scanner;
  const secondary = { isCompact: true, variant: 'text', isDisabled: isReading } as const;
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
      <ScrollView style={styles.status} contentContainerStyle={[screenStyles.column, styles.texts]}>
        {!session.progress && !session.failure && (
          <View>
            <AppText isBold align="center">
              QRコードを枠に合わせてください
            </AppText>
            <AppText variant="secondary" isMuted align="center">
              明細書の「お薬手帳用」のコードです
            </AppText>
          </View>
        )}
        <ScanStatus scanner={scanner} />
      </ScrollView>
      <View style={[screenStyles.column, styles.controls]}>
        <Button
          icon="camera"
          label="撮影して読み取る"
          isDisabled={isReading}
          onPress={scanner.takePicture}
        />
        <View style={styles.alternatives}>
          <Button
            {...secondary}
            icon="image-outline"
            label="写真から"
            accessibilityLabel="写真から読み取る"
            onPress={scanner.pickPicture}
          />
          <Button {...secondary} icon="pencil-outline" label="手入力" onPress={openManualEntry} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '70%', backgroundColor: colors.surface },
  status: { flexGrow: 0 },
  texts: { gap: spacing.sm, paddingVertical: spacing.md },
  controls: { gap: spacing.xs },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
