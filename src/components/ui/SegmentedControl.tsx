import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Colors for the navy header. */
  isOnBrand?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnBrand,
}: SegmentedControlProps<Value>) {
  const idleColor = isOnBrand ? colors.onBrand : colors.textSecondary;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, isOnBrand && styles.brandTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                align="center"
                maxScale={MAX_COMPACT_FONT_SCALE}
                isBold={isSelected}
                color={isSelected ? colors.brand : idleColor}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  brandTrack: { backgroundColor: colors.brandRaised },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.small },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
});
