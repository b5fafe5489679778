import { colors } from '../../src/constants/theme';

/** All artwork is drawn on a square of this side, centered. */
const CANVAS_SIZE = 128;

const COVER = '<rect x="26" y="22" width="76" height="92" rx="14"/>';
const RINGS = 'M45 14v16M64 14v16M83 14v16';
const TREND_LINE = 'M38 68h11l7-17 12 32 7-15h15';
const TEXT_LINE = 'M40 98h30';

const drawLine = (path: string, color: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A ring notebook with a trend line, for a navy background. */
export const colorNotebook = [
  `<g fill="${colors.surface}">${COVER}</g>`,
  drawLine(RINGS, colors.brand, 12),
  drawLine(RINGS, colors.onBrandAccent, 6),
  drawLine(TREND_LINE, colors.primary, 6.5),
  drawLine(TEXT_LINE, colors.controlBorder, 5),
].join('');

/** Android tints this by its alpha channel, so the lines are cut out of the cover. */
export const monochromeNotebook = [
  `<mask id="cutouts"><g fill="white">${COVER}</g>`,
  drawLine(RINGS, 'black', 13),
  drawLine(RINGS, 'white', 7),
  drawLine(TREND_LINE, 'black', 8),
  drawLine(TEXT_LINE, 'black', 6),
  '</mask>',
  `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="white" mask="url(#cutouts)"/>`,
].join('');

/** Returns an SVG document in which the canvas of `artwork` takes `scale` of the side. */
export function createSvg(artwork: string, scale: number) {
  const side = CANVAS_SIZE / scale;
  const origin = (CANVAS_SIZE - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">${artwork}</svg>`;
}
