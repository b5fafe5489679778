import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, sizes, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { formatDay, formatShortDay } from '../../domain/dateFormat';
import type { LocalDate } from '../../domain/dates';
import { useFontScale, useIsNarrow } from '../../hooks/useFontScale';
import { INFUSION_LABEL, InfusionSwatch } from '../charts/ChartLegend';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { describeRow, NO_VALUE, type Trend, type TrendRow } from './trend';

const MAX_NARROW_COLUMN_COUNT = 2;

interface TrendTableProps {
  trend: Trend;
  /** The default is every row. */
  maxRowCount?: number;
  onOpenDate(date: LocalDate): void;
}

/** The days of a trend, newest first. When the columns do not fit, values go under their date. */
export function TrendTable({ trend, maxRowCount, onOpenDate }: TrendTableProps) {
  const hasLargeText = useFontScale() > MAX_COMPACT_FONT_SCALE;
  const isNarrow = useIsNarrow();
  const isStacked = hasLargeText || (isNarrow && trend.columns.length > MAX_NARROW_COLUMN_COUNT);
  const rows = [...trend.rows].reverse().slice(0, maxRowCount);
  return (
    <View>
      {!isStacked && (
        <View aria-hidden style={styles.header}>
          {['日付', ...trend.columns].map((column, index) => (
            <AppText
              key={column}
              variant="caption"
              isMuted
              style={index === 0 ? styles.dateCell : styles.cell}
            >
              {column}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <DayRow
          key={row.date}
          trend={trend}
          row={row}
          isStacked={isStacked}
          onOpenDate={onOpenDate}
        />
      ))}
    </View>
  );
}

interface DayRowProps extends Pick<TrendTableProps, 'trend' | 'onOpenDate'> {
  row: TrendRow;
  isStacked: boolean;
}

function DayRow({ trend, row, isStacked, onOpenDate }: DayRowProps) {
  const isInfusionDay = trend.chart.infusionDates?.includes(row.date);
  const description = describeRow(trend.columns, row);
  const dateLabel = (
    <View style={[styles.date, !isStacked && styles.dateCell]}>
      <AppText variant="secondary">{formatShortDay(row.date)}</AppText>
      {isInfusionDay && <InfusionSwatch />}
    </View>
  );
  return (
    <Touchable
      aria-label={`${formatDay(row.date)} ${description}${isInfusionDay ? `・${INFUSION_LABEL}` : ''}`}
      accessibilityHint="この日の記録を開きます"
      onPress={() => onOpenDate(row.date)}
      style={styles.row}
    >
      {isStacked ? (
        <View style={styles.cell}>
          {dateLabel}
          <AppText variant="secondary" isBold>
            {description}
          </AppText>
        </View>
      ) : (
        <>
          {dateLabel}
          {row.cells.map((cell, index) => (
            <AppText
              key={index}
              variant="secondary"
              isBold={!!cell}
              isMuted={!cell}
              style={styles.cell}
            >
              {cell ?? NO_VALUE}
            </AppText>
          ))}
        </>
      )}
      <Icon name="chevron-right" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingRight: sizes.iconSmall + spacing.xs,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopColor: colors.border,
    borderTopWidth: borderWidths.thin,
  },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  dateCell: { width: '31%' },
  cell: { flex: 1 },
});
