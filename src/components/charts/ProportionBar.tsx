import Svg from 'react-native-svg';
import { chartSizes } from '../../constants/chart';
import { borderWidths, spacing } from '../../constants/theme';
import { getSum } from '../../domain/numbers';
import type { BarPattern, SeriesStyle } from './chart';
import { BarMarks } from './Marks';

/** Keeps the strokes of the outer edges inside the canvas. */
const INSET = borderWidths.thin;
const GAP = spacing.xs;

interface ProportionBarProps {
  /** Each `count` is positive. */
  parts: readonly (SeriesStyle<BarPattern> & { count: number })[];
  width: number;
}

/** One horizontal bar, divided in proportion to the counts. The caller states them in text. */
export function ProportionBar({ parts, width }: ProportionBarProps) {
  const counts = parts.map(({ count }) => count);
  const unitWidth = (width - 2 * INSET - GAP * (parts.length - 1)) / getSum(counts);
  const height = chartSizes.proportionBar;
  return (
    <Svg width={width} height={height + 2 * INSET}>
      {parts.map(({ count, ...style }, index) => {
        const x = INSET + getSum(counts.slice(0, index)) * unitWidth + index * GAP;
        const box = { x, y: INSET, width: count * unitWidth, height };
        return <BarMarks key={index} style={style} boxes={[box]} />;
      })}
    </Svg>
  );
}
