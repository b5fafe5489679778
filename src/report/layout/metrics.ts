// All lengths are CSS pixels, at 96 per inch. Neither platform's printer repeats table headers or
// numbers pages, so every element has a known height and pages are filled in code.

/** A4 is 793.7 wide. A wider page would be scaled down. */
export const PAGE_WIDTH = 793;
/** A4 is 1,123 high. The difference is spare height for the platforms' print scaling. */
export const PAGE_HEIGHT = 1100;
export const CONTENT_WIDTH = 698;
export const PAGE_MARGIN = (PAGE_WIDTH - CONTENT_WIDTH) / 2;

export const PAGE_TOP = 42;
export const RUNNING_HEADER_HEIGHT = 28;
export const FOOTER_HEIGHT = 48;
export const SUMMARY_HEIGHT = PAGE_HEIGHT - PAGE_TOP - FOOTER_HEIGHT;
export const DETAIL_HEIGHT = SUMMARY_HEIGHT - RUNNING_HEADER_HEIGHT;

/** 9 pt */
export const BODY_FONT_SIZE = 12;
/** 7.5 pt */
export const AXIS_FONT_SIZE = 10;
export const LINE_HEIGHT = 18;
export const HEADING_HEIGHT = 40;
export const CELL_PADDING = 7;
/** A row's vertical padding and rule. */
export const ROW_SPACING = 7;

export const inks = {
  text: '#1C2530',
  muted: '#4A5563',
  navy: '#22364F',
  accent: '#1F7A5A',
  treatment: '#1B62B5',
  stem: '#8794A6',
  rule: '#D5DAE1',
  fill: '#F1F3F6',
} as const;
