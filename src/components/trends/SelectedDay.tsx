import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { INFUSION_LABEL } from '../charts/ChartLegend';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { describeRow, type Trend, type TrendRow } from './trend';

interface SelectedDayProps {
  trend: Trend;
  row: TrendRow;
  onSelectDate(date: LocalDate | undefined): void;
  onOpenDate(date: LocalDate): void;
}

/** The values of the day that was touched on the chart. The arrows correct an imprecise touch. */
export function SelectedDay({ trend, row, onSelectDate, onOpenDate }: SelectedDayProps) {
  const index = trend.rows.indexOf(row);
  const previous = trend.rows[index - 1];
  const next = trend.rows[index + 1];
  const isInfusionDay = trend.chart.infusionDates?.includes(row.date);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="前の記録"
          isDisabled={!previous}
          onPress={() => onSelectDate(previous?.date)}
        />
        <View aria-live="polite" style={styles.values}>
          <AppText variant="secondary" isMuted align="center">
            {formatDay(row.date)}
            {isInfusionDay && `・${INFUSION_LABEL}`}
          </AppText>
          <AppText isBold align="center">
            {describeRow(trend.columns, row)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label="次の記録"
          isDisabled={!next}
          onPress={() => onSelectDate(next?.date)}
        />
      </View>
      <Button
        isCompact
        variant="outline"
        label="この日の記録を開く"
        onPress={() => onOpenDate(row.date)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  values: { flex: 1 },
  button: { marginHorizontal: spacing.md },
});
