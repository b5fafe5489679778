import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { addDays, countDays } from '../../src/domain/dates';
import { parseReportRange } from '../../src/domain/reportOptions';
import { recordLimits } from '../../src/types/recordLimits';
import { launchChromium } from '../chromium/launchChromium';
import { createReportHtml, openReportPage, printPdf } from '../report/printReport';
import { readRecordsFile } from '../report/recordsFile';

const USAGE =
  'Usage: report:render --records-file FILE --from YYYY-MM-DD --to YYYY-MM-DD --output-file FILE.pdf';

function parseDateOption(name: string, text: string) {
  const date = text.normalize('NFKC').trim();
  if (Number.isNaN(Date.parse(date)) || addDays(date, 0) !== date)
    throw new Error(`--${name} is "${text}", expected a date as YYYY-MM-DD`);
  return date;
}

function parseOptions() {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { 'records-file': option, from: option, to: option, 'output-file': option },
  });
  const { 'records-file': recordsFile, 'output-file': outputFile, from, to } = values;
  if (!recordsFile || !outputFile || !from || !to) throw new Error(USAGE);

  const range = { from: parseDateOption('from', from), to: parseDateOption('to', to) };
  if (parseReportRange(range).error) {
    throw new Error(
      `--from ${from} to --to ${to} spans ${countDays(range)} days, expected 1 to ${recordLimits.reportDayCount}`,
    );
  }
  return { recordsFile, outputFile, range };
}

async function renderReport() {
  const { recordsFile, outputFile, range } = parseOptions();
  const html = await createReportHtml({
    records: readRecordsFile(recordsFile),
    options: range,
    now: new Date(),
  });
  const browser = await launchChromium();
  try {
    writeFileSync(outputFile, await printPdf(await openReportPage(browser, html)));
  } finally {
    await browser.close();
  }
}

renderReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
