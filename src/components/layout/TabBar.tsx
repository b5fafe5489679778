import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const tabs = [
  { name: 'index', label: 'ホーム', icon: 'home-variant' },
  { name: 'medicines', label: 'お薬', icon: 'pill' },
  { name: 'meals', label: '食事', icon: 'silverware-fork-knife' },
  { name: 'visits', label: '通院', icon: 'hospital-building' },
  { name: 'trends', label: 'ふりかえり', icon: 'chart-line' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const maxScale = useIsNarrow() ? 1 : MAX_COMPACT_FONT_SCALE;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="メニュー" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={`${label}タブ`}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={icon} color={color} />
              <AppText variant="caption" isBold={isSelected} color={color} maxScale={maxScale}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: borderWidths.thin,
  },
  tabs: { width: '100%', maxWidth: sizes.content, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
});
