import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { color: colors.onBrand, backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { color: colors.primary, backgroundColor: colors.surface, borderColor: colors.primary },
  text: {
    color: colors.primary,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
  danger: { color: colors.onBrand, backgroundColor: colors.error, borderColor: colors.error },
  dangerText: {
    color: colors.error,
    backgroundColor: colors.transparent,
    borderColor: colors.transparent,
  },
};

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** A 44-point pill for rows and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { color, ...surface } = variants[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, surface, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={sizes.iconMedium} />}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        isBold
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: borderWidths.medium,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
