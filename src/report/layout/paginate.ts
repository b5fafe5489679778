import { createHeading, measureBlocks, type Block, type Section } from './blocks';
import { DETAIL_HEIGHT, HEADING_HEIGHT } from './metrics';

/** A section is split only if at least this much of it fits on the current page. */
const MIN_SPLIT_HEIGHT = DETAIL_HEIGHT / 3;

/** Distributes `sections` over pages. A continued section repeats its heading and table header. */
export function paginateSections(sections: readonly Section[]): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];
  let freeHeight = 0;

  function startPage() {
    page = [];
    pages.push(page);
    freeHeight = DETAIL_HEIGHT;
  }

  function measureNext({ height, tableHeader }: Block) {
    return tableHeader && tableHeader !== page.at(-1)?.tableHeader
      ? height + tableHeader.height
      : height;
  }

  function appendBlock(block: Block) {
    freeHeight -= measureNext(block);
    page.push(block);
  }

  for (const { title, note, blocks } of sections) {
    const openingHeight = Math.max(
      measureBlocks(blocks.slice(0, 1)),
      Math.min(measureBlocks(blocks), MIN_SPLIT_HEIGHT),
    );
    if (HEADING_HEIGHT + openingHeight > freeHeight) startPage();
    appendBlock(createHeading(title, note));
    for (const block of blocks) {
      if (measureNext(block) > freeHeight) {
        startPage();
        appendBlock(createHeading(`${title}（続き）`));
      }
      appendBlock(block);
    }
  }
  return pages;
}
