import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { BarPattern, Series } from './chart';
import { BarMarks } from './Marks';
import type { Plot } from './plot';
import { stackBars } from './stackBars';

interface BarLayerProps {
  plot: Plot;
  series: readonly Series<BarPattern>[];
}

export const BarLayer = memo(function BarLayer({ plot, series }: BarLayerProps) {
  return (
    <Svg {...plot.canvas} style={styles.layer}>
      {stackBars(plot, series).map((bars, index) => (
        <BarMarks key={index} {...bars} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
