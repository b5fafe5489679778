import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { colors, sizes, spacing, type Tone } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Limits `subtitle` when it previews text that opening the row shows in full. */
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  titleColor?: string;
  /** Precedes the icon. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron. It is part of the row's touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, or under it in a narrow window. */
  action?: ReactNode;
  onPress?: () => unknown;
  accessibility?: Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'>;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone = 'neutral', value, trailing, action, onPress } = props;
  const isNarrow = useIsNarrow();
  const hasChevron = onPress && !trailing && !action;
  const content = (
    <>
      {props.leading}
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText isBold color={props.titleColor}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" isMuted numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText variant="secondary" isMuted align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={sizes.iconMedium} color={colors.textSecondary} />
      )}
    </>
  );
  const row = onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...props.accessibility}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
  if (!action) return row;

  return (
    <View style={!isNarrow && styles.rowWithAction}>
      <View style={!isNarrow && styles.texts}>{row}</View>
      <View style={isNarrow && styles.stackedAction}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md - spacing.xxs,
  },
  rowWithAction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedAction: { paddingBottom: spacing.md },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
