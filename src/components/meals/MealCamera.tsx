import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SHUTTER_SIZE } from '../../constants/mealLayout';
import { colors, radii, sizes } from '../../constants/theme';
import { useRuntime } from '../../hooks/useRuntime';
import type { CameraHandle } from '../../services/device/camera';
import { ModalScreen } from '../layout/ModalScreen';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface MealCameraProps {
  isCapturing: boolean;
  onCapture(camera: CameraHandle): unknown;
  onClose(): void;
}

export function MealCamera({ isCapturing, onCapture, onClose }: MealCameraProps) {
  const { camera } = useRuntime();
  const cameraRef = useRef<CameraHandle>(null);
  const footer = (
    <>
      <AppText variant="secondary" isMuted align="center">
        写真に位置情報は残りません
      </AppText>
      <Touchable
        aria-label="シャッター"
        aria-busy={isCapturing}
        disabled={isCapturing}
        onPress={() => cameraRef.current && onCapture(cameraRef.current)}
        style={styles.shutter}
      >
        {isCapturing ? (
          <ActivityIndicator aria-hidden color={colors.onBrand} />
        ) : (
          <Icon name="camera" size={sizes.iconLarge} color={colors.onBrand} />
        )}
      </Touchable>
    </>
  );
  return (
    <ModalScreen title="食事を撮る" footer={footer} onClose={onClose}>
      <View style={styles.preview}>
        <camera.View ref={cameraRef} />
      </View>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.text },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
});
