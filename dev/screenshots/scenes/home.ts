import { toLocalDate } from '../../../src/domain/dates';
import { getRecordTimes } from '../../../src/domain/records';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { pressButton, SCENE_TIME, type Scene } from '../scene';

const family = createSampleFamily(SCENE_TIME);

export const scenes: Scene[] = [
  { name: 'home', records: family },
  {
    name: 'home-morning',
    records: family.filter((record) =>
      getRecordTimes(record).every((time) => toLocalDate(time) < '2027-01-10'),
    ),
  },
  {
    name: 'home-crash',
    records: [sampleParent],
    prepare: (fakes) => fakes.keyValueStorage.values.set('metadata', '{'),
  },
  {
    name: 'home-notifications-off',
    records: family,
    prepare: (fakes) => fakes.notificationScheduler.setPermission('undetermined'),
  },
  { name: 'home-empty', records: [sampleParent] },
  { name: 'home-calendar', records: family, act: (page) => pressButton(page, /カレンダーを開く/) },
  {
    name: 'home-past-day',
    records: family,
    act: (page) => page.getByRole('tab', { name: /1月5日/ }).click(),
  },
  {
    name: 'home-symptom-free',
    records: [sampleParent],
    act: (page) => pressButton(page, '症状なし'),
  },
  {
    name: 'home-profile-switcher',
    records: family,
    act: (page) => pressButton(page, /記録する人を切り替える/),
  },
  {
    name: 'home-read-error',
    records: family,
    prepare: (fakes) =>
      fakes.keyValueStorage.values.set('records/sample-sakura/vitalReading/2027-01', '{'),
  },
  {
    name: 'home-long-name',
    records: [
      {
        ...sampleParent,
        displayName: '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末雲来末風来末食う',
      },
    ],
  },
];
