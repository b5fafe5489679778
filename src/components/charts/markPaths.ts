import type { PointShape } from './chart';

// The marks of a series are joined into one SVG path, because each SVG element is a native view.

const DIAMOND_SCALE = 1.3;
const HATCH_SPACING = 4;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function getPointPath(shape: PointShape, x: number, y: number, radius: number): string {
  if (shape === 'diamond') {
    const size = radius * DIAMOND_SCALE;
    return `M${x} ${y - size}l${size} ${size}l${-size} ${size}l${-size} ${-size}Z`;
  }
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** A triangle that points down at (`x`, `y`). */
export const getTrianglePath = (x: number, y: number, size: number) =>
  `M${x} ${y}l${-size / 2} ${-size}h${size}Z`;

export const getBoxPath = ({ x, y, width, height }: Box) =>
  `M${x} ${y}h${width}v${height}h${-width}Z`;

/** Lines that rise to the right at 45 degrees, cut at the edges of the box. */
export function getHatchPath({ x, y, width, height }: Box): string {
  let path = '';
  for (let offset = HATCH_SPACING; offset < width + height; offset += HATCH_SPACING) {
    const start = Math.max(0, offset - height);
    const end = Math.min(width, offset);
    path += `M${x + start} ${y + offset - start}L${x + end} ${y + offset - end}`;
  }
  return path;
}
