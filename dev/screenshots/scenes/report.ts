import type { Page } from 'playwright-core';
import type { Draft } from '../../../src/domain/records';
import { reportSections } from '../../../src/domain/reportOptions';
import { PICKER_LABEL } from '../../fakes/pickerLabel';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { fillField, pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

const optionsScene = { records: createSampleFamily(SCENE_TIME, 70), path: '/report' };

const pastReports = [
  ['2026-11-07', '2026-12-12'],
  ['2026-10-03', '2026-11-07'],
].map(([from = '', to = '']): Draft => ({
  entityType: 'report',
  id: to,
  profileId: sampleParent.id,
  from,
  to,
  sections: reportSections,
  createdAt: `${to}T00:00:00.000Z`,
}));
const historyScene = { records: [sampleParent, ...pastReports], path: '/report/history' };

async function addQuestion(page: Page) {
  await pressButton(page, '相談したいことを追加する');
  await fillField(page, '相談したいこと 1', '点滴の前の数日、手足の痛みがつらい');
}

export const scenes: Scene[] = [
  { name: 'report-options', ...optionsScene },
  { name: 'report-options-question', ...optionsScene, act: addQuestion },
  { name: 'report-options-end', ...optionsScene, act: scrollToEnd },
  {
    name: 'report-options-too-long',
    ...optionsScene,
    act: async (page) => {
      await page.getByRole('radio', { name: '指定' }).click();
      await pressButton(page, /^開始日/);
      await fillField(page, PICKER_LABEL, '2026-05-01 00:00');
      await pressButton(page, '決定');
    },
  },
  {
    name: 'report-preview',
    ...optionsScene,
    act: async (page) => {
      await addQuestion(page);
      await pressButton(page, 'プレビューを見る');
      await page.frameLocator('iframe').getByRole('heading', { name: 'さくら さん' }).waitFor();
    },
  },
  { name: 'report-history', ...historyScene },
  {
    name: 'report-history-actions',
    ...historyScene,
    act: (page) => pressButton(page, /11月7日 〜/),
  },
  { name: 'report-history-empty', ...historyScene, records: [sampleParent] },
];
