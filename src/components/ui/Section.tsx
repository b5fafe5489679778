import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" isBold style={styles.text}>
          {title}
        </AppText>
        {!!hint && (
          <AppText variant="secondary" isMuted style={styles.text}>
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
