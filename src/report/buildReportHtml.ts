import type { ReportOptions } from '../domain/reportOptions';
import { formatName, formatPeriod } from './format';
import { renderBlocks } from './layout/blocks';
import { markup } from './layout/html';
import { PAGE_WIDTH } from './layout/metrics';
import { paginateSections } from './layout/paginate';
import { stylesheet } from './layout/stylesheet';
import { getReportData, type ReportRecords } from './reportData';
import { createAppendixSections } from './sections/appendices';
import { createMealSections } from './sections/meals';
import { createMedicineSections } from './sections/medicines';
import { createSymptomSections } from './sections/symptoms';
import { createVisitSections } from './sections/visits';
import { createVitalSections } from './sections/vitals';
import { createSummaryPage } from './summary/summaryPage';

const DISCLAIMER = '本人・家族による記録です。医師の判断に代わるものではありません。';

const sectionBuilders = [
  createSymptomSections,
  createVitalSections,
  createMedicineSections,
  createMealSections,
  createVisitSections,
  createAppendixSections,
];

/** Returns the report as a static HTML document of A4 pages with inline SVG. */
export function buildReportHtml(records: ReportRecords, options: ReportOptions, now: Date): string {
  const data = getReportData(records, options, now);
  const sections = sectionBuilders.flatMap((createSections) => createSections(data));
  // Without any record, the summary already says so for each section.
  const detailPages = sections.every((section) => section.isEmpty)
    ? []
    : paginateSections(sections);
  const pages = [createSummaryPage(data), ...detailPages];
  const runningHeader = markup`<header class="running"><b>${formatName(data.profile)}</b><span>${formatPeriod(data.range)}</span></header>`;

  const body = pages.map((blocks, index) => {
    const footer = markup`<footer><span>${DISCLAIMER}</span><span>つたえ手帳　${index + 1} / ${pages.length}</span></footer>`;
    return markup`<section class="page">${index > 0 && runningHeader}<main>${renderBlocks(blocks)}</main>${footer}</section>`;
  });
  const head = markup`<meta charset="utf-8"><meta name="viewport" content="width=${PAGE_WIDTH}"><title>診察レポート</title><style>${stylesheet}</style>`;
  return markup`<!doctype html><html lang="ja"><head>${head}</head><body>${body}</body></html>`
    .source;
}
