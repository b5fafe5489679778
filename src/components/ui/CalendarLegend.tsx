import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { DayMark } from './MonthCalendar';

export function CalendarLegend({ marks }: { marks: DayMark[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {marks.map(({ label, symbol }) => (
        <View key={label} style={styles.item}>
          {symbol}
          <AppText variant="caption" isMuted>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
