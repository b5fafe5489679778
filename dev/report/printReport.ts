import { readFileSync } from 'node:fs';
import type { Browser, Page } from 'playwright-core';
import type { Draft } from '../../src/domain/records';
import { defaultReportContent, type ReportOptions } from '../../src/domain/reportOptions';
import { loadReportHtml } from '../../src/services/reports/reportFiles';
import { createRecordStore } from '../../src/services/storage/recordStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFakeClock } from '../fakes/system';

export interface ReportInput {
  /** One profile's records. */
  records: readonly Draft[];
  /** Every section and switch is on unless it is set here. */
  options: Pick<ReportOptions, 'from' | 'to'> & Partial<ReportOptions>;
  now: Date;
}

const FONT_ORIGIN = 'http://fonts.localhost';
const fontNames = { 400: '400Regular', 700: '700Bold' };

/** Builds the HTML as the app does, through the real store. */
export async function createReportHtml({ records, options, now }: ReportInput): Promise<string> {
  const clock = createFakeClock(now);
  const recordStore = createRecordStore(createMemoryStorage(), clock);
  await recordStore.saveRecords(records);
  const profiles = await recordStore.readAccountCollection('profile');
  const [profile] = profiles;
  if (!profile || profiles.length > 1)
    throw new Error(`records hold ${profiles.length} profiles, expected 1`);
  return loadReportHtml({ recordStore, clock }, profile, {
    ...defaultReportContent,
    includesNotes: true,
    ...options,
  });
}

/** Opens `html` in print media with the app's bundled font, which is served from disk. */
export async function openReportPage(browser: Browser, html: string): Promise<Page> {
  const page = await browser.newPage();
  await page.route(`${FONT_ORIGIN}/*`, (route) => {
    const name = new URL(route.request().url()).pathname.slice(1);
    const body = readFileSync(
      require.resolve(`@expo-google-fonts/noto-sans-jp/${name}/NotoSansJP_${name}.ttf`),
    );
    return route.fulfill({ body, headers: { 'access-control-allow-origin': '*' } });
  });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  const fontFaces = Object.entries(fontNames).map(
    ([weight, name]) =>
      `@font-face { font-family: "Noto Sans JP"; font-weight: ${weight}; src: url(${FONT_ORIGIN}/${name}) }`,
  );
  await page.addStyleTag({ content: fontFaces.join('\n') });
  await page.evaluate(
    'Promise.all([...document.fonts].map((font) => font.load())).then(() => null)',
  );
  return page;
}

export const printPdf = (page: Page) =>
  page.pdf({ preferCSSPageSize: true, printBackground: true });
