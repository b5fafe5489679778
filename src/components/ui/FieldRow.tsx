import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';

/** Lays out fields in equal columns, or in one column when the window is narrow. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      {Children.map(
        children,
        (field) => field && <View style={!isNarrow && styles.column}>{field}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
