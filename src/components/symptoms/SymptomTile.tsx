import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing, tones } from '../../constants/theme';
import type { Symptom } from '../../domain/symptoms/symptomTypes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface SymptomTileProps {
  symptom: Symptom;
  isChecked: boolean;
  onPress(): void;
}

export function SymptomTile({ symptom, isChecked, onPress }: SymptomTileProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={symptom.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checked]}
    >
      <Icon
        name={symptom.icon}
        size={sizes.iconLarge}
        color={isChecked ? tones.symptom.color : colors.brand}
      />
      <AppText variant="secondary" isBold={isChecked} align="center">
        {symptom.label.replace('がつらい', 'が\nつらい')}
      </AppText>
      {isChecked && (
        <View style={styles.mark}>
          <Icon name="check-circle" size={sizes.iconMedium} color={tones.symptom.color} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.tile,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.medium,
    borderRadius: radii.button,
  },
  checked: { backgroundColor: tones.symptom.tint, borderColor: tones.symptom.color },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
