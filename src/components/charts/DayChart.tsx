import { useMemo } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../constants/theme';
import type { LocalDate } from '../../domain/dates';
import { useFontScale } from '../../hooks/useFontScale';
import { useTextStyle } from '../ui/AppText';
import { BarLayer } from './BarLayer';
import type { Chart } from './chart';
import { axisTextOptions, ChartAxes } from './ChartAxes';
import { LineLayer } from './LineLayer';
import { createPlot, findNearestDate, type Plot } from './plot';

interface DayChartProps {
  chart: Chart;
  width: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  /** A touch anywhere on the chart selects the nearest of these. */
  selectableDates: readonly LocalDate[];
  selectedDate: LocalDate | undefined;
  onSelectDate(date: LocalDate | undefined): void;
}

/** A line or bar chart of daily values. The whole range fits `width`. */
export function DayChart(props: DayChartProps) {
  const { chart, width, summary, selectableDates, selectedDate, onSelectDate } = props;
  const fontScale = useFontScale(axisTextOptions.maxScale);
  const labelHeight = useTextStyle(axisTextOptions).lineHeight;
  const plot = useMemo(() => createPlot(chart, width, fontScale), [chart, width, fontScale]);

  const selectNearestDate = ({ nativeEvent }: GestureResponderEvent) =>
    onSelectDate(findNearestDate(plot, selectableDates, nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A touch that scrolls the list is terminated, and is never released.
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestDate}
      style={{ width, height: plot.canvas.height + labelHeight }}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        {selectedDate && <DayCursor plot={plot} date={selectedDate} />}
        <ChartAxes plot={plot} infusionDates={chart.infusionDates} />
        {chart.kind === 'line' ? (
          <LineLayer plot={plot} axis={chart.axis} series={chart.series} />
        ) : (
          <BarLayer plot={plot} series={chart.series} />
        )}
      </View>
    </View>
  );
}

function DayCursor({ plot, date }: { plot: Plot; date: LocalDate }) {
  const width = Math.max(plot.dayWidth, sizes.dot) + spacing.xs;
  const left = plot.getX(date) - width / 2;
  return <View style={[styles.cursor, { left, width, height: plot.canvas.height }]} />;
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must therefore be the chart itself.
  drawing: { pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    backgroundColor: colors.control,
    borderColor: colors.inputBorder,
    borderWidth: borderWidths.thin,
    borderRadius: radii.small,
  },
});
