import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import type { MealInput } from '../../domain/meals/mealInput';
import { useMealPhoto } from '../../hooks/useMealPhoto';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { MealCamera } from './MealCamera';
import { MealPhoto } from './MealPhoto';

interface PhotoFieldProps {
  photo: MealInput['photo'];
  onChange(photo: MealInput['photo']): void;
}

export function PhotoField({ photo, onChange }: PhotoFieldProps) {
  const { systemSettings } = useRuntime();
  const source = useMealPhoto(onChange);

  function openCamera() {
    Keyboard.dismiss();
    return source.openCamera();
  }

  return (
    <Section title="写真" hint="写真だけでも保存できます">
      {photo !== undefined && (
        <View>
          <MealPhoto photo={photo} />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-can-outline"
              label="写真を外す"
              onPress={() => onChange(undefined)}
            />
          </View>
        </View>
      )}
      <FieldRow>
        <Button
          label={photo === undefined ? '撮影する' : '撮り直す'}
          icon="camera-outline"
          variant="outline"
          onPress={openCamera}
        />
        <Button
          label="写真を選ぶ"
          icon="image-outline"
          variant="outline"
          isBusy={source.selection.isRunning}
          onPress={source.selection.run}
        />
      </FieldRow>
      {source.isCameraDenied && (
        <Banner
          icon="camera-off-outline"
          tone="meal"
          message="カメラの使用が許可されていません。端末にある写真を選ぶか、写真なしで保存できます。"
          action={{ label: '設定を開く', onPress: systemSettings.openAppSettings }}
        />
      )}
      {source.isCameraOpen && (
        <MealCamera
          isCapturing={source.capture.isRunning}
          onCapture={source.capture.run}
          onClose={source.closeCamera}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
