import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';

/** Gives chips the visible label that a text field has. The chips name themselves for screen readers. */
export function LabeledField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondary" isMuted>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
