import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { createReportHtml, openReportPage, printPdf } from '../report/printReport';
import { createReportCases } from '../report/reportCases';
import { SCENE_TIME } from './scene';

/** Saves the PDF and a picture of each page for the cases whose `pdf-<name>` matches `filter`. */
export async function captureReports(browser: Browser, filter: RegExp, outputDirectory: string) {
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, input] of Object.entries(createReportCases(SCENE_TIME))) {
    if (!filter.test(`pdf-${name}`)) continue;
    const page = await openReportPage(browser, await createReportHtml(input));
    const pdfFile = path.join(outputDirectory, `${name}.pdf`);
    writeFileSync(pdfFile, await printPdf(page));
    for (const [index, sheet] of (await page.locator('.page').all()).entries()) {
      await sheet.screenshot({ path: path.join(outputDirectory, `${name}-${index + 1}.png`) });
    }
    await page.close();
    console.log(pdfFile);
  }
}
