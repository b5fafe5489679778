import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { borderWidths, colors, radii, shadows, spacing } from '../../constants/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidths.thin,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  group: { gap: 0, paddingVertical: spacing.xxs },
  divider: { height: borderWidths.thin, backgroundColor: colors.border },
});
