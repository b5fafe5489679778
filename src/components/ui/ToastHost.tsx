import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { hideToast, showToast, useToastStore } from '../../stores/toastStore';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Touchable } from './Touchable';

/** Displays the message of `showToast` above the tab bar. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const undo = useAction(async () => {
    await toast?.onUndo?.();
    showToast('元に戻しました');
  }, '元に戻せませんでした');

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.onUndo ? durations.toastWithAction : durations.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { bottom: insets.bottom + sizes.toastOffset }]}>
      <Entrance style={[styles.toast, !toast.onUndo && styles.passive]}>
        <AppText variant="secondary" color={colors.onBrand} style={styles.text}>
          {toast.text}
        </AppText>
        {toast.onUndo && (
          <Touchable onPress={() => undo.run()}>
            <AppText variant="secondary" isBold color={colors.onBrandAccent}>
              元に戻す
            </AppText>
          </Touchable>
        )}
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.content,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: spacing.md },
});
