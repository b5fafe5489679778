import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { fillField, pressButton, SCENE_TIME, type Scene } from '../scene';

const records = createSampleFamily(SCENE_TIME, 40);

export const scenes: Scene[] = [
  { name: 'vital-entry', records, path: '/vital-entry' },
  {
    name: 'vital-entry-invalid',
    records,
    path: '/vital-entry',
    act: async (page) => {
      await fillField(page, '上（最高）', '90');
      await fillField(page, '下（最低）', '120');
      await fillField(page, '脈拍', '64');
      await fillField(page, '体温', '36.5');
      await pressButton(page, /記録を保存/);
    },
  },
  { name: 'vital-edit', records, act: (page) => pressButton(page, /mmHg/) },
  { name: 'vital-list', records, path: '/vitals' },
  { name: 'vital-list-empty', records: [sampleParent], path: '/vitals' },
  { name: 'diary-note', records: [sampleParent], path: '/diary-note' },
  {
    name: 'diary-note-invalid',
    records: [sampleParent],
    path: '/diary-note',
    act: (page) => pressButton(page, /記録を保存/),
  },
];
