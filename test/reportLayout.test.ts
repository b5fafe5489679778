import { PDFDocument } from 'pdf-lib';
import type { Browser, Page } from 'playwright-core';
import { launchChromium } from '../dev/chromium/launchChromium';
import { createReportHtml, openReportPage, printPdf } from '../dev/report/printReport';
import { createReportCases } from '../dev/report/reportCases';

const cases = createReportCases(new Date('2027-01-10T09:41+09:00'));

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** Returns the text of each element whose content exceeds its box. Runs in the browser. */
function findOverflows(elements: Element[]) {
  return elements
    .filter(
      (element) =>
        element.scrollHeight > element.clientHeight + 1 ||
        element.scrollWidth > element.clientWidth + 1,
    )
    .map((element) => `${element.tagName}: ${element.textContent?.slice(0, 60)}`);
}

describe.each(Object.entries(cases))('the printed report of %s', (_name, input) => {
  let page: Page;
  beforeAll(async () => {
    page = await openReportPage(browser, await createReportHtml(input));
  });
  afterAll(() => page.close());

  test('has no page, block or cell that overflows', async () => {
    // A month label in the grid's header is wider than its day by design.
    const boxes = page.locator('.page, main, .running, .block, .figure, td, th:not(.day)');
    expect(await boxes.evaluateAll(findOverflows)).toEqual([]);
  });

  test('has the page count that its footers state', async () => {
    const pageCount = (await PDFDocument.load(new Uint8Array(await printPdf(page)))).getPageCount();
    const expected = Array.from(
      { length: pageCount },
      (_, index) => `つたえ手帳　${index + 1} / ${pageCount}`,
    );
    expect(await page.locator('footer span:last-child').allTextContents()).toEqual(expected);
  });
});
