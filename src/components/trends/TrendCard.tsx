import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, spacing } from '../../constants/theme';
import type { LocalDate } from '../../domain/dates';
import { useOpenDate } from '../../hooks/useTrends';
import { countPlottedDays } from '../charts/chart';
import { ChartLegend } from '../charts/ChartLegend';
import { DayChart } from '../charts/DayChart';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { Sheet } from '../ui/Sheet';
import { FigureRow } from './FigureRow';
import { NotEnoughData, type EntryLink } from './NotEnoughData';
import { SelectedDay } from './SelectedDay';
import { describeChart, type Trend } from './trend';
import { TrendTable } from './TrendTable';
import { useCardWidth } from './useCardWidth';

const MIN_PLOTTED_DAY_COUNT = 2;
const PREVIEW_ROW_COUNT = 3;

interface TrendCardProps {
  trend: Trend;
  /** Without it, the card does not ask for more records. */
  entry?: EntryLink;
}

export function TrendCard({ trend, entry }: TrendCardProps) {
  const { chart } = trend;
  const plottedDayCount = countPlottedDays(chart);
  return (
    <Card>
      <CardHeading icon={trend.icon} tone={trend.tone} title={trend.title}>
        {plottedDayCount > 0 && <ChartLegend chart={chart} unit={trend.unit} />}
      </CardHeading>
      {plottedDayCount > 0 && (
        <>
          <FigureRow figures={trend.figures} />
          <SelectableChart trend={trend} />
        </>
      )}
      {entry && plottedDayCount < MIN_PLOTTED_DAY_COUNT && <NotEnoughData entry={entry} />}
      {trend.rows.length > 0 && (
        <>
          {!!trend.note && (
            <AppText variant="caption" isMuted>
              {trend.note}
            </AppText>
          )}
          <TablePreview trend={trend} />
        </>
      )}
    </Card>
  );
}

function SelectableChart({ trend }: { trend: Trend }) {
  const openDate = useOpenDate();
  const width = useCardWidth();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const row = trend.rows.find(({ date }) => date === selectedDate);
  return (
    <>
      <DayChart
        chart={trend.chart}
        width={width}
        summary={describeChart(trend)}
        selectableDates={trend.rows.map(({ date }) => date)}
        selectedDate={row?.date}
        onSelectDate={(date) => setSelectedDate(date === selectedDate ? undefined : date)}
      />
      {row && (
        <SelectedDay trend={trend} row={row} onSelectDate={setSelectedDate} onOpenDate={openDate} />
      )}
    </>
  );
}

function TablePreview({ trend }: { trend: Trend }) {
  const openDate = useOpenDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDateFromSheet(date: LocalDate) {
    setIsSheetOpen(false);
    openDate(date);
  }

  return (
    <View style={styles.preview}>
      <TrendTable trend={trend} maxRowCount={PREVIEW_ROW_COUNT} onOpenDate={openDate} />
      {trend.rows.length > PREVIEW_ROW_COUNT && (
        <View style={styles.footer}>
          <Button
            isCompact
            variant="text"
            label="すべて見る"
            accessibilityLabel={`${trend.title}の表をすべて見る`}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet
          title={`${trend.title}（${trend.rows.length}日分）`}
          onClose={() => setIsSheetOpen(false)}
        >
          <Card>
            <TrendTable trend={trend} onOpenDate={openDateFromSheet} />
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: -spacing.md },
  footer: { borderTopColor: colors.border, borderTopWidth: borderWidths.thin },
});
