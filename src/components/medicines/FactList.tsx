import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';

type Fact = [label: string, value: string | undefined];

/** Labelled values. A fact without a value is left out. */
export function FactList({ facts }: { facts: Fact[] }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.list}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={!isNarrow && styles.row}>
            <AppText variant="secondary" isMuted style={styles.label}>
              {label}
            </AppText>
            <AppText style={!isNarrow && styles.value}>{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  label: { minWidth: sizes.tile },
  value: { flex: 1 },
});
