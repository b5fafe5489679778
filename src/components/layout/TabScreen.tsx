import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useIsNarrow } from '../../hooks/useFontScale';
import { useToastStore } from '../../stores/toastStore';
import { ProfileSwitcher } from '../profiles/ProfileSwitcher';
import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { ScreenBody, screenStyles } from './ScreenBody';

interface TabScreenProps {
  title: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  /** Shown inside the navy header, under the title. */
  headerContent?: ReactNode;
  floatingAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** For a list that scrolls by itself, without `ScreenBody`. */
  isFixed?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  titleAction,
  headerContent,
  floatingAction,
  isFixed,
  children,
}: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const hasToast = useToastStore((state) => state.toast !== undefined);
  const heading = (
    <AppText
      role="heading"
      variant={useIsNarrow() ? 'heading' : 'title'}
      color={colors.onBrand}
      maxScale={MAX_COMPACT_FONT_SCALE}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  return (
    <View style={screenStyles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <View style={[screenStyles.column, styles.headerColumn]}>
          <View style={styles.titleRow}>
            {titleAction ? (
              <Touchable
                aria-label={`${title} ${titleAction.label}`}
                onPress={titleAction.onPress}
                style={styles.titleButton}
              >
                {heading}
                <Icon name="menu-down" color={colors.onBrand} />
              </Touchable>
            ) : (
              heading
            )}
            <View style={styles.actions}>
              <ProfileSwitcher />
              <IconButton
                icon="cog-outline"
                label="設定"
                color={colors.onBrand}
                onPress={() => router.push('/settings')}
              />
            </View>
          </View>
          {headerContent}
        </View>
      </View>
      {isFixed ? (
        children
      ) : (
        <ScreenBody bottomInset={floatingAction && sizes.button + spacing.md}>
          {children}
        </ScreenBody>
      )}
      {floatingAction && (
        <Button
          icon="plus"
          style={[styles.floating, hasToast && styles.aboveToast]}
          {...floatingAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.md,
    backgroundColor: colors.brand,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  headerColumn: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
  titleButton: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  aboveToast: { bottom: sizes.toastOffset + spacing.md },
  floating: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
