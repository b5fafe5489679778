import type { Page } from 'playwright-core';
import type { Draft } from '../../../src/domain/records';
import { sampleParent } from '../../sampleData/sampleFamily';
import { pressButton, scrollToEnd, type Scene } from '../scene';

const entryScene = { records: [sampleParent], path: '/symptom-entry' };
const customTypes: Draft[] = [
  { entityType: 'symptomType', id: 'a', code: 'a', builtIn: false, labelJa: '目のかすみ' },
  {
    entityType: 'symptomType',
    id: 'b',
    code: 'b',
    builtIn: false,
    labelJa: '手のしびれ',
    archived: true,
  },
];

const selectSymptom = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

async function rateSymptom(page: Page, name: string, severity: number) {
  await selectSymptom(page, name);
  await page.getByRole('radio', { name: `${name}の強さ ${severity}` }).click();
}

export const scenes: Scene[] = [
  { name: 'symptom-entry', ...entryScene, act: (page) => rateSymptom(page, '手足の痛み', 6) },
  {
    name: 'symptom-entry-crisis',
    ...entryScene,
    act: (page) => rateSymptom(page, '痛みの発作', 8),
  },
  { name: 'symptom-entry-end', ...entryScene, act: scrollToEnd },
  {
    name: 'symptom-entry-invalid',
    ...entryScene,
    act: (page) => selectSymptom(page, '手足の痛み').then(() => pressButton(page, /記録を保存/)),
  },
  {
    name: 'symptom-entry-leave',
    ...entryScene,
    act: (page) => selectSymptom(page, '手足の痛み').then(() => pressButton(page, '戻る')),
  },
  {
    name: 'symptom-entry-add-type',
    ...entryScene,
    act: (page) => pressButton(page, 'ほかの症状を追加'),
  },
  { name: 'symptom-entry-not-found', ...entryScene, path: '/symptom-entry?id=missing' },
  { name: 'symptom-types', records: [sampleParent, ...customTypes], path: '/symptom-types' },
  { name: 'symptom-types-empty', records: [sampleParent], path: '/symptom-types' },
];
