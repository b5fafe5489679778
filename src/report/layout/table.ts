import { getSum } from '../../domain/numbers';
import { joinLines, type Block } from './blocks';
import { markup, type Html } from './html';
import { CELL_PADDING, CONTENT_WIDTH, LINE_HEIGHT, ROW_SPACING } from './metrics';
import { wrapText } from './wrapText';

interface Column {
  label: string;
  /** Columns without a width share the rest of the page. */
  width?: number;
  /** Any of `right`, `bold`, `muted` and `shaded`. */
  className?: string;
}

/** Text, which the table wraps, or lines that already fit the column. */
type Cell = string | readonly (string | Html)[];

/** A taller row is split, so that long text continues on the next page. */
const MAX_ROW_LINE_COUNT = 8;

/** Returns one block per row, or more for a row of long text. */
export function createTable(
  columns: readonly Column[],
  rows: readonly (readonly Cell[])[],
): Block[] {
  const fixedWidths = columns.flatMap(({ width }) => width ?? []);
  const sharedWidth = (CONTENT_WIDTH - getSum(fixedWidths)) / (columns.length - fixedWidths.length);
  const widths = columns.map(({ width }) => width ?? sharedWidth);

  const headerHeight = LINE_HEIGHT + ROW_SPACING;
  const headerCells = columns.map(
    ({ label, className }, index) =>
      markup`<th class="${className}" style="width:${widths[index]}px">${label}</th>`,
  );
  const tableHeader = {
    height: headerHeight,
    html: markup`<thead><tr style="height:${headerHeight}px">${headerCells}</tr></thead>`,
  };

  return rows.flatMap((cells) => {
    const cellLines = cells.map((cell, index) =>
      typeof cell === 'string' ? wrapText(cell, (widths[index] ?? 0) - 2 * CELL_PADDING) : cell,
    );
    const lineCount = Math.max(...cellLines.map((lines) => lines.length));
    const parts: Block[] = [];
    for (let start = 0; start < lineCount; start += MAX_ROW_LINE_COUNT) {
      const end = Math.min(start + MAX_ROW_LINE_COUNT, lineCount);
      const height = (end - start) * LINE_HEIGHT + (end < lineCount ? 0 : ROW_SPACING);
      const content = cellLines.map(
        (lines, index) =>
          markup`<td class="${columns[index]?.className}">${joinLines(lines.slice(start, end))}</td>`,
      );
      const className = end < lineCount ? 'continued' : '';
      parts.push({
        height,
        tableHeader,
        html: markup`<tr class="${className}" style="height:${height}px">${content}</tr>`,
      });
    }
    return parts;
  });
}
