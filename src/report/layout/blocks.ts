import { getSum } from '../../domain/numbers';
import { markup, type Html, type HtmlChild } from './html';
import { CONTENT_WIDTH, HEADING_HEIGHT, LINE_HEIGHT } from './metrics';
import { wrapText } from './wrapText';

/** An element of known height that is never split across pages. */
export interface Block {
  height: number;
  html: Html;
  /** For a table row: the header that precedes the table's first row on each page. */
  tableHeader?: Block;
}

export interface Section {
  title: string;
  /** One line beside the title. */
  note?: string;
  blocks: Block[];
  isEmpty?: boolean;
}

const PARAGRAPH_SPACING = 6;

export const createBlock = (className: string, height: number, content: HtmlChild): Block => ({
  height,
  html: markup`<div class="block ${className}" style="height:${height}px">${content}</div>`,
});

export const joinLines = (lines: readonly HtmlChild[]): HtmlChild =>
  lines.map((line, index) => (index === 0 ? line : markup`<br>${line}`));

export const createLines = (lines: readonly string[], className = '') =>
  createBlock(
    `paragraph ${className}`,
    lines.length * LINE_HEIGHT + PARAGRAPH_SPACING,
    joinLines(lines),
  );

export const createParagraph = (text: string, className = '') =>
  createLines(wrapText(text, CONTENT_WIDTH), className);

export const createHeading = (title: string, note?: string) =>
  createBlock('heading', HEADING_HEIGHT, markup`<h2>${title}</h2><span>${note}</span>`);

export const createEmptySection = (title: string): Section => ({
  title,
  isEmpty: true,
  blocks: [createBlock('empty', 2 * LINE_HEIGHT, 'この期間の記録はありません')],
});

/** Returns the height of `blocks` on one page, including their table headers. */
export const measureBlocks = (blocks: readonly Block[]) =>
  getSum(
    blocks.map(({ height, tableHeader }, index) =>
      tableHeader && tableHeader !== blocks[index - 1]?.tableHeader
        ? height + tableHeader.height
        : height,
    ),
  );

/** Renders `blocks`, and wraps each run of rows in a table under its header. */
export const renderBlocks = (blocks: readonly Block[]): HtmlChild =>
  blocks.map(({ html, tableHeader }, index) => {
    if (!tableHeader) return html;
    const isFirstRow = tableHeader !== blocks[index - 1]?.tableHeader;
    const isLastRow = tableHeader !== blocks[index + 1]?.tableHeader;
    return [
      isFirstRow && markup`<table>${tableHeader.html}<tbody>`,
      html,
      isLastRow && markup`</tbody></table>`,
    ];
  });
