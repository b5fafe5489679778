import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg from 'react-native-svg';
import { chartSizes } from '../../constants/chart';
import type { ValueAxis } from '../../domain/statistics/axis';
import type { PointShape, Series } from './chart';
import { PointMarks } from './Marks';
import type { Plot } from './plot';

/** `LineChart` draws its top value this far above `yAxisExtraHeight`. */
const LIBRARY_TOP_OFFSET = 1;

const getPointRadius = (pointCount: number) =>
  pointCount > 45 ? 1.75 : pointCount > 10 ? 2.75 : 4;

interface LineLayerProps {
  plot: Plot;
  axis: ValueAxis;
  series: readonly Series<PointShape>[];
}

/** Straight segments between the values of each series, with a mark on each value. */
export const LineLayer = memo(function LineLayer({ plot, axis, series }: LineLayerProps) {
  const radius = getPointRadius(Math.max(...series.map(({ values }) => values.length)));
  // LineChart invents a value for an item without one, so only recorded days are passed.
  const lines = series.map(({ color, values }) => ({
    color,
    data: values.map((item) => ({ x: plot.getValueX(item), value: item.value - axis.min })),
  }));
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <LineChart
          // LineChart 1.4 does not redraw its paths when only `dataSet` changes.
          key={JSON.stringify(lines)}
          // It mounts a label for every item of the first set, so that set is empty.
          dataSet={[{ data: [] }, ...lines]}
          xOffset={0}
          xScale={1}
          spacing={0}
          initialSpacing={0}
          endSpacing={plot.canvas.width}
          width={plot.canvas.width}
          maxValue={axis.max - axis.min}
          height={plot.bottom - plot.top}
          yAxisExtraHeight={plot.top + LIBRARY_TOP_OFFSET}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          thickness={chartSizes.lineWidth}
          // It runs its entrance timers on the JavaScript thread even without `isAnimated`.
          animationDuration={0}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      </View>
      <Svg {...plot.canvas} style={styles.marks}>
        {series.map(({ values, ...style }, index) => (
          <PointMarks
            key={index}
            style={style}
            radius={radius}
            points={values.map((item) => ({ x: plot.getValueX(item), y: plot.getY(item.value) }))}
          />
        ))}
      </Svg>
    </>
  );
});

const styles = StyleSheet.create({ marks: { position: 'absolute', zIndex: 1 } });
