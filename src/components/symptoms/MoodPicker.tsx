import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { formatMood } from '../../domain/symptoms/symptomEntry';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const moodIcons = [
  'emoticon-cry-outline',
  'emoticon-sad-outline',
  'emoticon-neutral-outline',
  'emoticon-happy-outline',
  'emoticon-excited-outline',
] as const;

interface MoodPickerProps {
  mood: number | undefined;
  /** Receives `undefined` when the selected mood is pressed again. */
  onChange(mood: number | undefined): void;
}

export function MoodPicker({ mood, onChange }: MoodPickerProps) {
  return (
    <View role="radiogroup" aria-label="気分" style={styles.row}>
      {moodIcons.map((icon, index) => {
        const value = index + 1;
        const isChecked = value === mood;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-label={`気分 ${formatMood(value)}`}
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? undefined : value)}
            style={[styles.choice, isChecked && styles.checked]}
          >
            <Icon
              name={icon}
              size={sizes.iconLarge}
              color={isChecked ? colors.onBrand : colors.brand}
            />
            <AppText
              variant="caption"
              align="center"
              isBold={isChecked}
              color={isChecked ? colors.onBrand : colors.text}
            >
              {formatMood(value).replace('とても', 'とても\n')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.medium,
    borderRadius: radii.button,
  },
  checked: { backgroundColor: colors.brand, borderColor: colors.brand },
});
