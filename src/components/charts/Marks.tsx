import { Path } from 'react-native-svg';
import { borderWidths, colors, tones } from '../../constants/theme';
import type { BarPattern, PointShape, SeriesStyle } from './chart';
import { getBoxPath, getHatchPath, getPointPath, getTrianglePath, type Box } from './markPaths';

export const INFUSION_COLOR = tones.medicine.color;
const INFUSION_MARK_SIZE = 8;

interface Point {
  x: number;
  y: number;
}

interface PointMarksProps {
  style: SeriesStyle<PointShape>;
  points: readonly Point[];
  radius: number;
}

export function PointMarks({ style: { mark, color }, points, radius }: PointMarksProps) {
  return (
    <Path
      testID="point-marks"
      d={points.map(({ x, y }) => getPointPath(mark, x, y, radius)).join('')}
      fill={mark === 'ring' ? colors.surface : color}
      stroke={color}
      strokeWidth={mark === 'ring' ? borderWidths.medium : borderWidths.thin}
    />
  );
}

interface BarMarksProps {
  style: SeriesStyle<BarPattern>;
  boxes: readonly Box[];
}

export function BarMarks({ style: { mark, color }, boxes }: BarMarksProps) {
  const path = boxes.map(getBoxPath).join('');
  if (mark === 'solid') return <Path d={path} fill={color} />;
  // A full stroke would fill a narrow bar, which would then look solid.
  const strokeWidth = Math.min(borderWidths.thin, ...boxes.map(({ width }) => width / 4));
  const hatchPath = mark === 'hatched' ? boxes.map(getHatchPath).join('') : '';
  return <Path d={path + hatchPath} fill="none" stroke={color} strokeWidth={strokeWidth} />;
}

/** Each of `points` is the tip of a mark. */
export function InfusionMarks({ points }: { points: readonly Point[] }) {
  const path = points.map(({ x, y }) => getTrianglePath(x, y, INFUSION_MARK_SIZE)).join('');
  return <Path d={path} fill={INFUSION_COLOR} />;
}
