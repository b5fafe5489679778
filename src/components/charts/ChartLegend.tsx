import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { chartSizes } from '../../constants/chart';
import { spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import type { Chart, SeriesStyle } from './chart';
import { BarMarks, INFUSION_COLOR, InfusionMarks, PointMarks } from './Marks';

export const INFUSION_LABEL = '点滴の日';

const SIZE = chartSizes.legendMark;
const CENTER = SIZE / 2;
const barBox = {
  x: spacing.xxs,
  y: spacing.xxs,
  width: SIZE - spacing.xs,
  height: SIZE - spacing.xs,
};

function Swatch({ children }: { children: ReactNode }) {
  return (
    <Svg width={SIZE} height={SIZE}>
      {children}
    </Svg>
  );
}

export function InfusionSwatch() {
  return (
    <Swatch>
      <InfusionMarks points={[{ x: CENTER, y: CENTER + spacing.xs }]} />
    </Swatch>
  );
}

export function LegendItem({ mark, color, label }: SeriesStyle) {
  return (
    <View style={styles.item}>
      <Swatch>
        {mark === 'dot' || mark === 'ring' || mark === 'diamond' ? (
          <PointMarks
            style={{ mark, color }}
            points={[{ x: CENTER, y: CENTER }]}
            radius={spacing.xs}
          />
        ) : (
          <BarMarks style={{ mark, color }} boxes={[barBox]} />
        )}
      </Swatch>
      <AppText variant="secondary" color={color}>
        {label}
      </AppText>
    </View>
  );
}

/** Names the labeled series that have values, the infusion marks and the unit of the value axis. */
export function ChartLegend({ chart, unit }: { chart: Chart; unit?: string }) {
  const series = chart.series.filter(({ label, values }) => label && values.length > 0);
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ mark, color, label }) => (
        <LegendItem key={label} mark={mark} color={color} label={label} />
      ))}
      {!!chart.infusionDates?.length && (
        <View style={styles.item}>
          <InfusionSwatch />
          <AppText variant="secondary" color={INFUSION_COLOR}>
            {INFUSION_LABEL}
          </AppText>
        </View>
      )}
      {!!unit && (
        <AppText variant="secondary" isMuted>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
