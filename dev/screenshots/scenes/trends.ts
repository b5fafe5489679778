import type { Page } from 'playwright-core';
import type { Draft } from '../../../src/domain/records';
import { createManySymptoms } from '../../sampleData/manySymptoms';
import { createSampleFamily, sampleParent } from '../../sampleData/sampleFamily';
import { PARENT_ID, toSampleTime } from '../../sampleData/samplePeriod';
import { pressButton, SCENE_TIME, scrollToEnd, type Scene } from '../scene';

const BATCH_DELAY_MS = 400;
const MAX_SCROLL_COUNT = 30;

const family = createSampleFamily(SCENE_TIME);
const getPath = (tab: string) => `/trends?tab=${tab}`;

const owner = { profileId: PARENT_ID, id: 'only' };
const morning = toSampleTime('2027-01-10', '07:00');
const firstRecords: Draft[] = [
  sampleParent,
  {
    ...owner,
    entityType: 'symptomEntry',
    occurredAt: morning,
    items: [{ symptomTypeId: 'limb_pain', severity: 6 }],
  },
  { ...owner, entityType: 'vitalReading', at: morning, systolic: 126, diastolic: 80 },
  { ...owner, entityType: 'meal', at: morning, slot: 'breakfast', items: [], note: 'トースト' },
];
const daytimeReadings = ['2027-01-03', '2027-01-09'].map((date): Draft => ({
  ...owner,
  entityType: 'vitalReading',
  id: date,
  at: toSampleTime(date, '14:00'),
  systolic: 148,
  diastolic: 92,
}));

const photoMeals = ['2026-12-23', '2027-01-04', '2027-01-08'].map((date): Draft => ({
  ...owner,
  entityType: 'meal',
  id: date,
  at: toSampleTime(date, '15:00'),
  slot: 'snack',
  items: [],
  note: 'いただきもの',
}));

const selectPeriod = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** The list mounts its cards as it scrolls, so `title` may not exist at first. */
async function scrollToCard(page: Page, title: string) {
  const heading = page.getByRole('heading', { name: title, exact: true });
  for (let count = 0; count < MAX_SCROLL_COUNT && (await heading.count()) === 0; count++) {
    await scrollToEnd(page);
    await page.waitForTimeout(BATCH_DELAY_MS);
  }
  await heading.evaluate((element) => {
    element.style.scrollMarginTop = '36px';
    element.scrollIntoView();
  });
}

const createCardScene = (name: string, tab: string, title: string, records = family): Scene => ({
  name: `trends-${name}`,
  records,
  path: getPath(tab),
  act: (page) => scrollToCard(page, title),
});

const tabScenes = ['symptoms', 'vitals', 'meals', 'medicines'].flatMap((tab): Scene[] => [
  { name: `trends-${tab}`, records: family, path: getPath(tab) },
  ...['7', '90'].map((dayCount) => ({
    name: `trends-${tab}-${dayCount}-days`,
    records: family,
    path: getPath(tab),
    act: (page: Page) => selectPeriod(page, `${dayCount}日`),
  })),
  { name: `trends-${tab}-empty`, records: [sampleParent], path: getPath(tab) },
]);

export const scenes: Scene[] = [
  ...tabScenes,
  ...['symptoms', 'vitals', 'meals'].map((tab) => ({
    name: `trends-${tab}-one-record`,
    records: firstRecords,
    path: getPath(tab),
  })),
  createCardScene('mood', 'symptoms', '気分'),
  createCardScene('pressure-daytime', 'vitals', '血圧', [...family, ...daytimeReadings]),
  createCardScene('pulse', 'vitals', '脈拍'),
  createCardScene('weight', 'vitals', '体重'),
  createCardScene('partial-meals', 'meals', 'エネルギー', [...family, ...photoMeals]),
  createCardScene('salt', 'meals', '食塩相当量'),
  createCardScene('infusions', 'medicines', '点滴'),
  createCardScene('as-needed', 'medicines', 'つらいときのお薬'),
  createCardScene('per-medicine', 'medicines', 'お薬ごとの回数'),
  createCardScene('twenty-symptoms', 'symptoms', '朝起きたときの手のこわばりと指先の冷たさ', [
    sampleParent,
    ...createManySymptoms(SCENE_TIME),
  ]),
  {
    name: 'trends-selected-day',
    records: family,
    path: '/trends',
    act: async (page) => {
      await scrollToCard(page, '手足の痛み');
      await page.getByRole('img', { name: /^手足の痛みのグラフ/ }).click();
    },
  },
  {
    name: 'trends-full-table',
    records: family,
    path: '/trends',
    act: (page) => pressButton(page, '手足の痛みの表をすべて見る'),
  },
  {
    name: 'trends-read-error',
    records: family,
    path: getPath('vitals'),
    prepare: (fakes) =>
      fakes.keyValueStorage.values.set('records/sample-sakura/vitalReading/2027-01', '{'),
  },
];
