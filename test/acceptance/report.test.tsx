import { screen, waitFor } from '@testing-library/react-native';
import { createSampleFamily, sampleChild, sampleParent } from '../../dev/sampleData/sampleFamily';
import type { Draft } from '../../src/domain/records';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createPhone, renderApp, TEST_TIME } from '../support/renderApp';

const pastReport: Draft = {
  entityType: 'report',
  id: 'past',
  profileId: sampleParent.id,
  from: '2026-12-01',
  to: '2026-12-31',
  sections: ['vitals'],
  questions: ['薬の量'],
  createdAt: '2027-01-01T00:00:00.000Z',
};

async function sharePastReport() {
  const app = await renderApp({ records: [sampleParent, pastReport], path: '/report/history' });
  await pressButton(/12月1日/);
  await pressButton('もう一度共有する');
  return app;
}

test('acceptance 11: the previewed PDF holds all five sections and reaches the share sheet', async () => {
  const { phone } = await renderApp({
    records: createSampleFamily(new Date(TEST_TIME), 30),
    path: '/report',
  });

  await pressControl('radio', '30日');
  await pressButton('プレビューを見る');
  const html = (await screen.findByTestId('pdf-preview')).props.children;
  await pressButton('PDFを作って共有する');

  const headings = ['日ごとの症状', '血圧', 'お薬', '食事', '通院'].map(
    (title) => `<h2>${title}</h2>`,
  );
  for (const content of ['2026年12月12日 〜 2027年1月10日', '<table>', '<svg', ...headings]) {
    expect(html).toContain(content);
  }
  expect(phone.pdfPrinter.printedHtml).toEqual([html]);
  expect(phone.shareSheet.sharedUris).toEqual([
    expect.stringMatching(/\/診察レポート_さくら_20261212-20270110\.pdf$/),
  ]);
});

test('three taps lead from the next-visit card to the share sheet', async () => {
  const { phone } = await renderApp({ records: createSampleFamily(new Date(TEST_TIME), 30) });

  await pressButton(/レポート/);
  await pressButton('プレビューを見る');
  await screen.findByTestId('pdf-preview');
  await pressButton('PDFを作って共有する');

  expect(phone.shareSheet.sharedUris).toHaveLength(1);
});

test('a past report without its file is generated from its options', async () => {
  const { phone } = await sharePastReport();

  expect(phone.pdfPrinter.printedHtml).toEqual([expect.stringContaining('薬の量')]);
});

test('deleting a report erases its file', async () => {
  const { phone } = await sharePastReport();
  expect(phone.fileStorage.files.size).toBe(1);

  await pressButton('このレポートを削除');

  expect(phone.fileStorage.files.size).toBe(0);
});

test('the PDFs of a profile that no longer exists are erased at launch', async () => {
  const phone = createPhone();
  await phone.fileStorage.writeBytes(
    'cache/reports/deleted-profile/report/a.pdf',
    new Uint8Array(),
  );

  await renderApp({ records: [sampleParent], phone });

  await waitFor(() => expect(phone.fileStorage.files.size).toBe(0));
});

test("a question stays out of another profile's report", async () => {
  await renderApp({ records: [sampleParent, sampleChild], path: '/report' });
  await pressButton('相談したいことを追加する');
  await fillField('相談したいこと 1', '薬の量');

  await pressButton(/記録する人を切り替える/);
  await pressControl('radio', /はると/);
  await pressButton('プレビューを見る');

  const html = (await screen.findByTestId('pdf-preview')).props.children;
  expect(html).toContain('はると さん');
  expect(html).not.toContain('薬の量');
});
