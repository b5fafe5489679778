import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../constants/theme';
import { toggleItem } from '../../domain/collections';
import { AppText } from './AppText';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  isChecked?: boolean;
  onPress(): void;
}

function Chip({ label, role, isChecked, onPress }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checked]}
    >
      <AppText
        variant="secondary"
        isBold={isChecked}
        color={isChecked ? colors.onBrand : colors.text}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
}

/** Selects one option. */
export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value> & { value: Value | undefined; onChange(value: Value): void }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Selects any number of options. */
export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
}: ChipsProps<Value> & { values: readonly Value[]; onChange(values: Value[]): void }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map(({ value, label: optionLabel }) => (
        <Chip
          key={optionLabel}
          role="checkbox"
          label={optionLabel}
          isChecked={values.includes(value)}
          onPress={() => onChange(toggleItem(values, value))}
        />
      ))}
    </View>
  );
}

/** Offers values that fill a field. */
export function SuggestionChips<Value>({
  label,
  options,
  onSelect,
}: ChipsProps<Value> & { onSelect(value: Value): void }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="button"
          label={option.label}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.lg - spacing.xxs,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: borderWidths.thin,
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.brand, borderColor: colors.brand },
});
