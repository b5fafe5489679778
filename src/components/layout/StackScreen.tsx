import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, colors, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { goBack } from '../../hooks/useLeaveGuard';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ScreenBody, screenStyles } from './ScreenBody';

export interface StackScreenProps {
  title: string;
  /** Usually `ActiveProfileChip` or `ProfileSwitcher`. */
  headerRight?: ReactNode;
  isBackHidden?: boolean;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** For a list, camera or preview that fills the screen without `ScreenBody`. */
  isFixed?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  headerRight,
  isBackHidden,
  footer,
  isFixed,
  children,
}: StackScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // The header is inside this view, so no vertical offset applies. The footer's bottom inset
    // goes behind the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={screenStyles.screen}
    >
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={[screenStyles.column, styles.titleRow, !isBackHidden && styles.withBack]}>
          {!isBackHidden && (
            <IconButton icon="chevron-left" label="戻る" color={colors.onBrand} onPress={goBack} />
          )}
          <AppText
            role="heading"
            variant="heading"
            color={colors.onBrand}
            maxScale={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {headerRight && <View style={styles.headerRight}>{headerRight}</View>}
        </View>
      </View>
      {isFixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScreenBody bottomInset={footer ? 0 : insets.bottom}>{children}</ScreenBody>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={[screenStyles.column, styles.footerColumn]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, backgroundColor: colors.brand },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  withBack: { paddingLeft: spacing.xs },
  title: { flexShrink: 1 },
  headerRight: { flex: 1, minWidth: sizes.tile, flexDirection: 'row', justifyContent: 'flex-end' },
  fixed: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: borderWidths.thin,
  },
  footerColumn: { gap: spacing.sm },
});
