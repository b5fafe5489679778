import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../domain/dates';
import { useIsNarrow } from '../../hooks/useFontScale';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { Touchable } from '../ui/Touchable';

const actions = [
  { label: '症状', icon: 'hand-back-right', tone: 'symptom', pathname: '/symptom-entry' },
  { label: 'お薬', icon: 'pill', tone: 'medicine', pathname: '/dose/record' },
  { label: '食事', icon: 'silverware-fork-knife', tone: 'meal', pathname: '/meal/edit' },
  { label: 'バイタル', icon: 'heart-pulse', tone: 'vital', pathname: '/vital-entry' },
  { label: '日記', icon: 'notebook-edit', tone: 'primary', pathname: '/diary-note' },
] as const;

export function QuickAdd({ date }: { date: LocalDate }) {
  const maxScale = useIsNarrow() ? 1 : MAX_COMPACT_FONT_SCALE;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, tone, pathname }) => (
        <Touchable
          key={label}
          aria-label={`${label}を記録`}
          onPress={() => router.push({ pathname, params: { date } })}
          style={styles.action}
        >
          <IconBadge isLarge icon={icon} tone={tone} />
          <AppText variant="caption" isBold maxScale={maxScale}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
