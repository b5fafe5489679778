import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Right-aligned. It moves under the title when both do not fit. */
  children?: ReactNode;
}

export function CardHeading({ icon, tone, title, children }: CardHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <IconBadge icon={icon} tone={tone} />
        <AppText role="heading" isBold style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, flexShrink: 1 },
  title: { flexShrink: 1 },
});
